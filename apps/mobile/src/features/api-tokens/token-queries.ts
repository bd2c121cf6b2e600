import type { ApiTokenRequest } from '@sdc/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIdempotencyKey, useServices } from '../../services';

const TOKENS_QUERY_KEY = ['apiTokens'];
/** Keeps the last use and the expiry current on a screen that stays open. */
const REFETCH_INTERVAL_MS = 30_000;

export function useTokensQuery() {
  const { authService } = useServices();
  return useQuery({
    queryKey: TOKENS_QUERY_KEY,
    queryFn: () => authService.listApiTokens(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Also reloads the list after a failure, which may be only a lost response. */
export function useTokenCommand<Input, Result>(runCommand: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runCommand(input),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: TOKENS_QUERY_KEY }),
    // The result can hold a token's secret.
    gcTime: 0,
  }).mutateAsync;
}

export function useTokenCreation() {
  const { authService } = useServices();
  const idempotencyKey = useIdempotencyKey();
  return useTokenCommand((request: ApiTokenRequest) =>
    authService.createApiToken({ ...request, idempotencyKey }),
  );
}
