import type { ApiClient } from '@sdc/contracts';

const DAY_MS = 24 * 3600 * 1000;
/** The longer ranges are served from aggregates. */
const HISTORY_RANGES_DAYS = [1, 7, 365];

/** Returns everything that the API shows a user at `timeMs`. */
export async function readAccount(api: ApiClient, timeMs: number) {
  const { nodes } = await api.listNodes();
  const histories = {};
  for (const { id: nodeId } of nodes) {
    for (const dayCount of HISTORY_RANGES_DAYS) {
      const startTime = new Date(timeMs - dayCount * DAY_MS).toISOString();
      const endTime = new Date(timeMs).toISOString();
      const query = { deviceName: 'Light', param: 'Brightness', startTime, endTime };
      histories[`${nodeId}/${dayCount}`] = await api.getHistory({ params: { nodeId }, query });
    }
  }
  return {
    user: await api.getAccount(),
    nodes,
    histories,
    ...(await api.listSessions()),
    ...(await api.listShareRequests()),
    ...(await api.listNotifications()),
    ...(await api.listActivity({ query: { limit: 200 } })),
  };
}
