import type { Session } from '@sdc/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';

const SESSIONS_QUERY_KEY = ['sessions'];
/** A session that stays in use would otherwise look idle on a screen that stays open. */
const REFETCH_INTERVAL_MS = 30_000;

function sortSessions(sessions: Session[]): Session[] {
  return [...sessions].sort(
    (first, second) =>
      Number(second.isCurrent) - Number(first.isCurrent) ||
      Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt),
  );
}

/** Lists the current session first, then the most recently used. */
export function useSessionsQuery() {
  const { authService } = useServices();
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: () => authService.listSessions(),
    select: sortSessions,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useRevokeSessionMutation() {
  const { authService } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId: string) => authService.revokeSession(sessionId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}
