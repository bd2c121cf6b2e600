import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import {
  Button,
  CardList,
  EmptyState,
  ErrorState,
  getErrorMessage,
  ListSkeleton,
  Notice,
  ScrollColumn,
  spacing,
} from '../../ui';
import { groupEntriesByDay, listEntries } from './activity-pages';
import { ActivityRow } from './activity-row';
import { useActivityQuery } from './use-activity-query';

interface ActivityListProps {
  /** Without it, the list has the activity of all accessible nodes. */
  nodeId?: string;
  emptyMessage: string;
}

export function ActivityList({ nodeId, emptyMessage }: ActivityListProps) {
  const {
    data,
    dataUpdatedAt,
    error,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useActivityQuery(nodeId);
  const directory = useNodeStore((state) => state.directory);
  const sections = useMemo(() => {
    // The entries of a node disappear together with the access to it.
    const nodeIds = new Set(directory.map(({ id }) => id));
    const entries = listEntries(data?.pages ?? []).filter((entry) => nodeIds.has(entry.nodeId));
    return groupEntriesByDay(entries, dataUpdatedAt);
  }, [data, dataUpdatedAt, directory]);

  // All loaded entries may belong to a removed node, which leaves no list to reach the end of.
  const needsNextPage = sections.length === 0 && hasNextPage && !isFetching && error === null;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  function retryRequest() {
    void (isFetchNextPageError ? fetchNextPage() : refetch());
  }

  function renderPlaceholder() {
    if (error) {
      return (
        <ErrorState
          title={t('activity.loadFailed')}
          message={getErrorMessage(error)}
          isRetrying={isFetching}
          onRetry={retryRequest}
        />
      );
    }
    if (!data || hasNextPage) return <ListSkeleton />;
    return <EmptyState icon="history" title={t('activity.empty.title')} message={emptyMessage} />;
  }

  if (sections.length === 0) return <ScrollColumn>{renderPlaceholder()}</ScrollColumn>;

  return (
    <CardList
      isAnchored
      sections={sections}
      renderItem={(entry) => <ActivityRow entry={entry} />}
      onEndReached={loadNextPage}
      footer={
        <View style={styles.footer}>
          <Notice tone="error" message={error && getErrorMessage(error)} />
          {(error !== null || hasNextPage) && (
            <Button
              variant="text"
              label={error ? t('common.retry') : t('activity.showOlder')}
              isLoading={isFetching}
              onPress={error ? retryRequest : loadNextPage}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingBottom: spacing.md } });
