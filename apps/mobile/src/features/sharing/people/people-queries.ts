import type { NewInvitation } from '@sdc/contracts';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIdempotencyKey, useServices } from '../../../services';

const PEOPLE_QUERY_KEY = 'people';
/** No event announces that a member has left, or that an invitation has expired. */
const REFETCH_INTERVAL_MS = 15_000;
/** The server returns a link only once, so the session keeps it in memory. */
const LINKS_QUERY_KEY = ['invitationLinks'];

export function useMembersQuery() {
  const { peopleService } = useServices();
  return useQuery({ queryKey: [PEOPLE_QUERY_KEY, 'members'], queryFn: peopleService.listMembers });
}

export function useDisplayNameQuery() {
  const { peopleService } = useServices();
  return useQuery({ queryKey: [PEOPLE_QUERY_KEY, 'name'], queryFn: peopleService.getDisplayName });
}

/** Reloads when a notification arrives, as for an acceptance, or the list of nodes changes. */
export function usePeopleQuery() {
  const { nodeStore, peopleService } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      nodeStore.state.subscribe(({ directory, notifications }, previous) => {
        if (
          directory.length === previous.directory.length &&
          notifications === previous.notifications
        )
          return;
        void queryClient.invalidateQueries({ queryKey: [PEOPLE_QUERY_KEY, 'all'] });
      }),
    [nodeStore, queryClient],
  );
  return useQuery({
    queryKey: [PEOPLE_QUERY_KEY, 'all'],
    queryFn: async () => {
      const [members, owners, invitations] = await Promise.all([
        peopleService.listMembers(),
        peopleService.listOwners(),
        peopleService.listInvitations(),
      ]);
      return { members, owners, invitations };
    },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Also reloads after a failure, which may be only a lost response. */
export function usePeopleCommand<Result, Input = void>(
  runCommand: (input: Input) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const reloadQueries = () => queryClient.invalidateQueries({ queryKey: [PEOPLE_QUERY_KEY] });
  return useMutation({
    mutationFn: (input: Input) => runCommand(input),
    onSuccess: reloadQueries,
    onError: () => void reloadQueries(),
  });
}

export function useInvitationLinks() {
  const options = { queryKey: LINKS_QUERY_KEY, gcTime: Infinity };
  return useQuery<Record<string, string>>({ ...options, queryFn: skipToken }).data ?? {};
}

export function useInvitationCreation() {
  const { peopleService } = useServices();
  const queryClient = useQueryClient();
  const links = useInvitationLinks();
  const idempotencyKey = useIdempotencyKey();
  return usePeopleCommand(async (request: NewInvitation) => {
    const invitation = await peopleService.createInvitation({ ...request, idempotencyKey });
    queryClient.setQueryData(LINKS_QUERY_KEY, { ...links, [invitation.id]: invitation.url });
    return invitation;
  });
}
