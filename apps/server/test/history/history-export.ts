import { buildApiRequest, endpoints } from '@sdc/contracts';

/** Returns the lines of the CSV export, by default that of the test light's temperature. */
export async function exportHistoryRows(server, user, { nodeId, startMs, endMs, ...fields }) {
  const query = {
    deviceName: 'Light',
    param: 'Temperature',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
    format: 'csv',
    ...fields,
  };
  const { path } = buildApiRequest(endpoints.getHistory, { params: { nodeId }, query });
  const headers = { authorization: `Bearer ${user.accessToken}` };
  const text: string = await (await server.sendRequest(path, { headers })).text();
  return text.trimEnd().split('\r\n');
}
