import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  useAuthState,
  useNodeStore,
  useServices,
  waitForDelay,
  type AdminApi,
} from '../../services';

const ADMIN_QUERY_KEY = 'admin';
const REFETCH_INTERVAL_MS = 15_000;
const TYPING_DELAY_MS = 200;
export const PAGE_SIZE = 25;

/** The stored session has the role as of the sign-in, so each connection confirms it. */
export function useIsAdmin(): boolean {
  const { adminService } = useServices();
  const wasAdmin = useAuthState().user?.isAdmin === true;
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, 'role'],
    queryFn: async () => (await adminService.getApi().getAccount()).isAdmin === true,
    initialData: wasAdmin,
    initialDataUpdatedAt: 0,
    staleTime: REFETCH_INTERVAL_MS,
    enabled: useNodeStore((state) => state.dataStatus === 'live'),
  }).data;
}

interface PollingOptions<Data> {
  /** False ends the polling, and undefined selects the default interval. */
  getRefetchIntervalMs?: (data: Data | undefined) => number | false | undefined;
}

export function useAdminQuery<Data>(
  key: unknown[],
  loadData: (api: AdminApi) => Promise<Data>,
  { getRefetchIntervalMs }: PollingOptions<Data> = {},
) {
  const { adminService } = useServices();
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, ...key],
    queryFn: () => loadData(adminService.getApi()),
    refetchInterval: ({ state }) => getRefetchIntervalMs?.(state.data) ?? REFETCH_INTERVAL_MS,
  });
}

export interface Paging {
  pageNumber: number;
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

/** Loads one page at a time, and returns to the first one when `filter` changes. */
export function usePagedAdminQuery<
  Filter extends { search?: string },
  Page extends { nextCursor: string | null },
>(
  name: string,
  filter: Filter,
  loadPage: (api: AdminApi, query: Filter & { cursor?: string; limit: number }) => Promise<Page>,
) {
  const { adminService } = useServices();
  const filterKey = JSON.stringify(filter);
  const [position, setPosition] = useState({ filterKey, cursors: [] as string[] });
  if (position.filterKey !== filterKey) setPosition({ filterKey, cursors: [] });
  const { cursors } = position;
  const pageQuery = { ...filter, cursor: cursors.at(-1), limit: PAGE_SIZE };
  const query = useQuery({
    queryKey: [ADMIN_QUERY_KEY, name, pageQuery],
    queryFn: async ({ signal }) => {
      if (filter.search) await waitForDelay(TYPING_DELAY_MS);
      if (signal.aborted) throw new Error(`Query was replaced: name=${name}`);
      return loadPage(adminService.getApi(), pageQuery);
    },
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  function showPage(newCursors: string[]) {
    // Until a page has loaded, `nextCursor` is still that of the page before.
    if (!query.isPlaceholderData) setPosition({ filterKey, cursors: newCursors });
  }

  const nextCursor = query.data?.nextCursor;
  const paging: Paging = {
    pageNumber: cursors.length + 1,
    showPreviousPage: cursors.length > 0 ? () => showPage(cursors.slice(0, -1)) : undefined,
    showNextPage: nextCursor ? () => showPage([...cursors, nextCursor]) : undefined,
  };
  return { query, paging };
}

export function useAdminReload() {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [ADMIN_QUERY_KEY] });
}

/** Also reloads the admin area after a failure, which may be only a lost response. */
export function useAdminCommand() {
  const { adminService } = useServices();
  return useMutation({
    mutationFn: (runCommand: (api: AdminApi) => Promise<unknown>) =>
      runCommand(adminService.getApi()),
    onSettled: useAdminReload(),
    // A command can hold a password.
    gcTime: 0,
  }).mutateAsync;
}
