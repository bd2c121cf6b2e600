import { useMutation, useQuery } from '@tanstack/react-query';
import type { BoardAction } from '../http/board-routes';
import type { BoardView } from '../http/board-view';
import { SIMULATOR_PATH } from '../http/simulator-contract';

const POLL_INTERVAL_MS = 500;

async function sendRequest(path: string, body?: object): Promise<Response> {
  const response = await fetch(
    `${SIMULATOR_PATH}/boards${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`Request failed: path=${path}, status=${response.status}`);
  return response;
}

export function useBoards() {
  return useQuery({
    queryKey: ['boards'],
    queryFn: async () => (await (await sendRequest('')).json()) as BoardView[],
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useBoardAction(boardName: string) {
  return useMutation({
    mutationFn: (action: BoardAction) => sendRequest(`/${boardName}/actions`, action),
  });
}

export function useAddBoards() {
  return useMutation({ mutationFn: (form: FormData) => sendRequest('', Object.fromEntries(form)) });
}
