import { matchesActivityFilter, type ActivityEntry, type ActivityFilter } from '@sdc/contracts';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useServices, type ActivityService } from '../../services';
import { mergeEntries } from './activity-pages';

/** Limits list updates at any event rate. */
const MERGE_INTERVAL_MS = 250;
/** Past this size the pages are reloaded, which bounds the list of a screen that stays open. */
const MAX_FIRST_PAGE_SIZE = 1000;

export type ActivityQuery = ActivityFilter & { nodeId?: string };

function getQueryOptions(activityService: ActivityService, query: ActivityQuery) {
  return infiniteQueryOptions({
    queryKey: ['activity', query],
    queryFn: ({ pageParam }) => activityService.listActivity({ ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Merges live entries into the loaded pages until the returned function is called. */
function startLiveUpdates(
  queryClient: QueryClient,
  activityService: ActivityService,
  query: ActivityQuery,
): () => void {
  const { queryKey } = getQueryOptions(activityService, query);
  const queuedEntries: ActivityEntry[] = [];

  async function reloadPages() {
    queuedEntries.length = 0;
    // Invalidation alone would keep a first request that started before the entries were missed.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  const unsubscribe = activityService.subscribeToActivity((entry) => {
    if (entry === null) void reloadPages();
    else if (
      entry.nodeId === (query.nodeId ?? entry.nodeId) &&
      matchesActivityFilter(entry, query)
    ) {
      queuedEntries.push(entry);
    }
  });
  const timer = setInterval(() => {
    // The result of a running request would overwrite the merged entries.
    if (queuedEntries.length === 0 || queryClient.isFetching({ queryKey }) > 0) return;
    const updates = queuedEntries.splice(0);
    const mergedData = queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, pages: mergeEntries(data.pages, updates) },
    );
    if ((mergedData?.pages[0]?.entries.length ?? 0) > MAX_FIRST_PAGE_SIZE) void reloadPages();
  }, MERGE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/**
 * Pages through one node's activity or, without `nodeId`, the account's. A tab stays mounted when
 * it is hidden, so the query is live only while its screen has the focus, and reloads on return.
 */
export function useActivityQuery({ nodeId, deviceName, actorUserId, kind }: ActivityQuery) {
  const query = useMemo(
    () => ({ nodeId, deviceName, actorUserId, kind }),
    [nodeId, deviceName, actorUserId, kind],
  );
  const { activityService } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(
    () => (isFocused ? startLiveUpdates(queryClient, activityService, query) : undefined),
    [isFocused, queryClient, activityService, query],
  );
  return useInfiniteQuery({ ...getQueryOptions(activityService, query), subscribed: isFocused });
}
