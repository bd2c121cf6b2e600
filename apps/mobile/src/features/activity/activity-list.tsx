import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import {
  Button,
  EmptyState,
  ErrorState,
  getErrorMessage,
  ListSkeleton,
  Notice,
  ScrollColumn,
  spacing,
} from '../../ui';
import { ActivityFilters, type ActivitySelection } from './activity-filters';
import { groupEntriesByDay, listEntries } from './activity-pages';
import { GroupedEntryList } from './grouped-entry-list';
import { useActivityQuery, type ActivityQuery } from './use-activity-query';

interface ActivityListProps {
  /** Without it, the list has the activity of all accessible nodes. */
  nodeId?: string;
  initialDeviceName?: string;
  emptyMessage: string;
}

interface FilteredListProps {
  query: ActivityQuery;
  emptyMessage: string;
  onClearFilters: () => void;
}

export function ActivityList({ nodeId, initialDeviceName, emptyMessage }: ActivityListProps) {
  const [selection, setSelection] = useState<ActivitySelection>({
    nodeId,
    deviceName: initialDeviceName,
  });
  // The server refuses a filter for a node that the user has lost.
  const isNodeMissing = useNodeStore(
    ({ nodesById }) => selection.nodeId !== undefined && !nodesById.has(selection.nodeId),
  );
  const query = isNodeMissing ? { ...selection, nodeId, deviceName: undefined } : selection;
  return (
    <>
      <ActivityFilters scopeNodeId={nodeId} selection={query} onChange={setSelection} />
      <FilteredList
        key={JSON.stringify(query)}
        {...{ query, emptyMessage }}
        onClearFilters={() => setSelection({ nodeId })}
      />
    </>
  );
}

function FilteredList({ query, emptyMessage, onClearFilters }: FilteredListProps) {
  const {
    data,
    dataUpdatedAt,
    error,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useActivityQuery(query);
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
    if ((query.deviceName ?? query.actorUserId ?? query.kind) !== undefined) {
      return (
        <EmptyState
          icon="history"
          title={t('activity.filters.emptyTitle')}
          message={t('activity.filters.emptyMessage')}
          action={
            <Button variant="tonal" label={t('activity.filters.clear')} onPress={onClearFilters} />
          }
        />
      );
    }
    return <EmptyState icon="history" title={t('activity.empty.title')} message={emptyMessage} />;
  }

  if (sections.length === 0) return <ScrollColumn>{renderPlaceholder()}</ScrollColumn>;

  return (
    <GroupedEntryList
      sections={sections}
      hasNextPage={hasNextPage}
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
