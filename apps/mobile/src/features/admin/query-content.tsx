import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  ErrorState,
  formatTime,
  getErrorMessage,
  IconButton,
  ListSkeleton,
  Notice,
  Text,
} from '../../ui';
import type { Paging } from './admin-queries';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  paging?: Paging;
  children: (data: Data) => ReactNode;
}

export function Pager({ pageNumber, showPreviousPage, showNextPage }: Paging) {
  if (!showPreviousPage && !showNextPage) return null;
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('admin.previousPage')}
        isRepeatable
        disabled={!showPreviousPage}
        onPress={() => showPreviousPage?.()}
      />
      <Text variant="bodyMedium" color="onSurfaceVariant" aria-live="polite">
        {t('admin.page', { pageNumber })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('admin.nextPage')}
        isRepeatable
        disabled={!showNextPage}
        onPress={() => showNextPage?.()}
      />
    </View>
  );
}

/** Shows the data of `query`, its loading or error state, or that its data is out of date. */
export function QueryContent<Data>({ query, paging, children }: QueryContentProps<Data>) {
  const { data, dataUpdatedAt, error, isFetching, refetch } = query;
  if (data === undefined) {
    if (error === null) return <ListSkeleton />;
    return (
      <ErrorState
        title={t('admin.loadFailed')}
        message={getErrorMessage(error)}
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="error"
          title={t('admin.outdated', { time: formatTime(dataUpdatedAt) })}
          message={getErrorMessage(error)}
        />
      )}
      {children(data)}
      {paging && <Pager {...paging} />}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
