import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { getErrorMessage, useSnackbar } from '../../ui';

const CHANNELS_QUERY_KEY = ['channels'];
/** Keeps the last results current on a screen that stays open. */
const REFETCH_INTERVAL_MS = 15_000;

export function useChannelsQuery() {
  const { channelService } = useServices();
  return useQuery({
    queryKey: CHANNELS_QUERY_KEY,
    queryFn: channelService.listChannels,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function usePhoneResultQuery() {
  const { channelService } = useServices();
  return useQuery({
    queryKey: [...CHANNELS_QUERY_KEY, 'phone'],
    queryFn: channelService.getPhoneResult,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useChannelsReload() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: CHANNELS_QUERY_KEY });
}

/** Shows a failure in a snackbar, and ignores a second call until the list shows the first. */
export function useChannelCommand<Input = void>(
  runCommand: (input: Input) => Promise<unknown>,
  describeError = getErrorMessage,
) {
  const showSnackbar = useSnackbar();
  const reloadChannels = useChannelsReload();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => runCommand(input),
    onSuccess: reloadChannels,
    onError(error) {
      showSnackbar(describeError(error));
      void reloadChannels();
    },
  });
  return {
    isPending,
    pendingInput: isPending ? variables : undefined,
    runCommand: (input: Input) => {
      if (!isPending) mutate(input);
    },
  };
}
