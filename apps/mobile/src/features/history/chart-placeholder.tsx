import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  Button,
  getErrorMessage,
  Icon,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
} from '../../ui';
import { CHART_HEIGHT } from './chart-layout';

/** All states have the height of the chart with its footer, so the card does not jump. */
const CONTENT_HEIGHT = CHART_HEIGHT + sizes.touchTarget - spacing.sm;

/** Returns true once each enabled query has its data. */
export function areQueriesLoaded(queries: UseQueryResult[]): boolean {
  return queries.every(({ data, isEnabled }) => data !== undefined || !isEnabled);
}

export function LoadingChart({ queries }: { queries: UseQueryResult[] }) {
  const failedQueries = queries.filter(({ data, error }) => error !== null && data === undefined);
  const error = failedQueries[0]?.error;
  if (!error) {
    return (
      <SkeletonGroup>
        <Skeleton height={CONTENT_HEIGHT} borderRadius={radii.field} />
      </SkeletonGroup>
    );
  }
  return (
    <View style={styles.message}>
      <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
        {t('history.loadFailed', { reason: getErrorMessage(error) })}
      </Text>
      <Button
        variant="tonal"
        size="small"
        label={t('common.retry')}
        onPress={() => failedQueries.forEach(({ refetch }) => void refetch())}
      />
    </View>
  );
}

export function EmptyChart({ message }: { message: string }) {
  return (
    <View style={styles.message}>
      <Icon name="chart-line" />
      <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: CONTENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
