import type { FirmwareUpdate, FirmwareUpdateChanges } from '@sdc/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices } from '../../services';
import { getErrorMessage, useSnackbar } from '../../ui';

/** No event announces that an update waits for another reason, such as a time window. */
const WAITING_REFETCH_INTERVAL_MS = 30_000;

const QUERY_KEY = ['firmware'];

/** Lets a running request finish first: progress events can be more frequent than responses. */
function useUpdatesReload() {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const options = { cancelRefetch: false };
    await queryClient.refetchQueries({ queryKey: QUERY_KEY, fetchStatus: 'fetching' }, options);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY }, options);
  }, [queryClient]);
}

/** A dismissed offer can still be approved, so only results disappear. */
function isVisible({ status, isDismissed }: FirmwareUpdate): boolean {
  return !isDismissed || status === 'waiting' || status === 'updating';
}

/** Keeps the update of one node current or, without `nodeId`, those of all nodes. */
export function useUpdatesQuery(nodeId?: string) {
  const { firmwareService } = useServices();
  const reloadUpdates = useUpdatesReload();
  useEffect(
    () => firmwareService.subscribeToChanges(nodeId, () => void reloadUpdates()),
    [firmwareService, nodeId, reloadUpdates],
  );
  return useQuery({
    queryKey: [...QUERY_KEY, nodeId],
    queryFn: async () => (await firmwareService.listUpdates(nodeId)).filter(isVisible),
    // No subscription keeps it current after the screen has closed.
    gcTime: 0,
    refetchInterval: ({ state: { data = [], error } }) =>
      (error !== null || data.some(({ status }) => status === 'waiting')) &&
      WAITING_REFETCH_INTERVAL_MS,
  });
}

/** Returns the props of a button that applies `command` to `update`. */
export function useUpdateCommand(update: FirmwareUpdate, command: FirmwareUpdateChanges | 'retry') {
  const { firmwareService } = useServices();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      command === 'retry'
        ? firmwareService.retryUpdate(update)
        : firmwareService.changeUpdate(update, command),
    onError: (error) => showSnackbar(getErrorMessage(error)),
    onSettled: useUpdatesReload(),
  });
  return { isLoading: isPending, onPress: () => mutate() };
}
