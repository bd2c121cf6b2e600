import { pino } from 'pino';
import { expect, it, vi } from 'vitest';
import { deleteExpiredHistory } from '../../src/modules/history/history-maintenance';
import { SampleQuota } from '../../src/modules/history/sample-quota';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { useNodeFixture } from '../nodes/node-fixture';
import { waitUntil } from '../support/test-node';
import { exportHistoryRows } from './history-export';

const METRICS_TOKEN = 'metrics-token-of-the-tests';
const logEntries: object[] = [];
const logger = pino({ level: 'warn' }, { write: (line) => logEntries.push(JSON.parse(line)) });
const fixture = useNodeFixture({ logger, settings: { METRICS_TOKEN } });
const getTimeMs = () => fixture.server.clock.getTimeMs();
const formatTime = (timeMs) => new Date(timeMs).toISOString();

async function jumpToNextDay() {
  await fixture.jumpTime(DAY_MS - (getTimeMs() % DAY_MS));
  return getTimeMs();
}

async function expireHistory(dayCount) {
  await fixture.jumpTime(dayCount * DAY_MS);
  await deleteExpiredHistory(fixture.server.database, fixture.server.config.history, getTimeMs());
}

it('returns the time from a nan to the next reading, also after the samples expire', async () => {
  const { node, ownerApi } = await fixture.addNode();
  const startMs = getTimeMs();
  for (const value of ['21.5', 'nan', 'nan', '22', 'nan', 'nan']) {
    await node.reportValues(`{"Light":{"Power":true,"Temperature":${value}}}`);
    await fixture.server.clock.advanceTime(1000);
  }
  const getIntervals = async (param) =>
    (await ownerApi.getHistory(param, startMs, startMs + HOUR_MS)).unknownIntervals;
  const expectedIntervals = [
    { startTime: formatTime(startMs + 1000), endTime: formatTime(startMs + 3000) },
    { startTime: formatTime(startMs + 4000), endTime: formatTime(startMs + HOUR_MS) },
  ];

  expect(await getIntervals('Temperature')).toEqual(expectedIntervals);
  expect(await getIntervals('Power')).toBeUndefined();
  await expireHistory(31);
  expect(await getIntervals('Temperature')).toEqual(expectedIntervals);
});

it('exports expired hours as marked aggregates, but only on request', async () => {
  const startMs = await jumpToNextDay();
  const { node, nodeId } = await fixture.addNode();
  for (const Temperature of [10, 20]) await node.reportValues({ Light: { Temperature } });
  await expireHistory(40);
  await node.connect();
  await node.reportValues({ Light: { Temperature: 30 } });

  const query = { nodeId, startMs, endMs: getTimeMs() };
  const sampleRow = `${formatTime(getTimeMs())},Light,Temperature,30`;
  const exportRows = (fields) =>
    exportHistoryRows(fixture.server, fixture.owner, { ...query, ...fields });
  expect(await exportRows({})).toEqual(['timestamp,device,param,value', sampleRow]);
  expect(await exportRows({ includeAggregates: 'true' })).toEqual([
    'timestamp,device,param,value,type,min,max,sample_count',
    `${formatTime(startMs)},Light,Temperature,15,hourly_mean,10,20,2`,
    `${sampleRow},sample,,,1`,
  ]);
});

it('counts and logs the samples that it drops for their timestamp', async () => {
  const { node, nodeId } = await fixture.addNode();
  const records = [5, 6, getTimeMs() / 1000 + 7200].map((t) => ({ t, v: 1 }));
  await node.publishMessage('tsdata', { ts_data: [{ name: 'Light.Temperature', records }] });

  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  const response = await fixture.server.sendRequest('/metrics', { headers });
  expect(await response.text()).toContain('sdc_history_dropped_samples_total 3');
  expect(logEntries.filter((entry) => 'sampleTimeMs' in entry)).toMatchObject([
    { nodeId, sampleTimeMs: 5000 },
  ]);
});

it('keeps only aggregates beyond the daily quota, and tells the owner once', async () => {
  const startMs = await jumpToNextDay();
  const { node, nodeId, ownerApi } = await fixture.addNode();
  const getAllowance = vi.spyOn(SampleQuota.prototype, 'getAllowance');

  async function exceedQuota() {
    const timeMs = getTimeMs();
    await node.reportValues({ Light: { Temperature: 20 } });
    getAllowance.mock.results.at(-1)!.value.remainingCount = 0;
    await node.connect();
    for (const Temperature of [95, -5, 10]) await node.reportValues({ Light: { Temperature } });
    await fixture.server.clock.advanceTime(2000);
    await waitUntil(async () => {
      const { points } = await ownerApi.getHistory('Temperature', timeMs - MINUTE_MS, getTimeMs());
      expect(points).toMatchObject([{ value: 30, min: -5, max: 95, last: 10 }]);
    });
  }
  await exceedQuota();
  await jumpToNextDay();
  await node.connect();
  await exceedQuota();
  await expireHistory(1);

  const { notifications } = await fixture.owner.api.listNotifications();
  expect(notifications).toMatchObject([{ type: 'node.historyLimited', nodeId }]);
  const query = { nodeId, startMs, endMs: getTimeMs(), includeAggregates: 'true' };
  expect((await exportHistoryRows(fixture.server, fixture.owner, query)).slice(1)).toEqual(
    [startMs, startMs + DAY_MS].flatMap((timeMs) => [
      `${formatTime(timeMs)},Light,Temperature,30,hourly_mean,-5,95,4`,
      `${formatTime(timeMs)},Light,Temperature,20,sample,,,1`,
    ]),
  );
});

it('keeps an offline interval for the chart of a year, and no longer', async () => {
  const { node, ownerApi } = await fixture.addNode();
  const { database, config } = fixture.server;
  const startMs = getTimeMs();
  await node.disconnect();
  await node.waitForPresence(fixture.owner, { online: false });
  await fixture.jumpTime(MINUTE_MS);
  await node.connect();

  for (const [dayCount, expectedCount] of [
    [365, 1],
    [367, 0],
  ]) {
    await deleteExpiredHistory(database, config.history, startMs + dayCount * DAY_MS);
    const { offlineIntervals } = await ownerApi.getHistory('Power', startMs, getTimeMs());
    expect(offlineIntervals).toHaveLength(expectedCount);
  }
});
