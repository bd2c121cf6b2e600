import { buildApiRequest, endpoints } from '@sdc/contracts';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  aggregateSamples,
  deleteExpiredHistory,
} from '../../src/modules/history/history-maintenance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { countStoredSamples } from '../history/stored-history';
import { buildParam } from '../support/node-configs';
import { useNodeFixture } from './node-fixture';

const fixture = useNodeFixture({ settings: { HISTORY_HOURLY_RETENTION_DAYS: '60' } });
const getTimeMs = () => fixture.server.clock.getTimeMs();
const getHourStartMs = () => Math.floor(getTimeMs() / HOUR_MS) * HOUR_MS;
const listValues = ({ points }) => points.map(({ value }) => value);

function publishSamples(
  node,
  samples: [timeMs: number, value: unknown][],
  name = 'Light.Temperature',
) {
  const records = samples.map(([timeMs, v]) => ({ t: Math.floor(timeMs / 1000), v }));
  return node.publishMessage('tsdata', { ts_data: [{ name, dt: 'float', records }] });
}

function getRecentHistory(nodeApi, param = 'Temperature') {
  return nodeApi.getHistory(param, getTimeMs() - DAY_MS, getTimeMs());
}

function deleteExpiredRows() {
  return deleteExpiredHistory(fixture.server.database, fixture.server.config.history, getTimeMs());
}

describe('recording', () => {
  it('records numbers and booleans in order, also within one millisecond', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await Promise.all(
      [30, 10, 20].map((Brightness) =>
        node.reportValues({ Light: { Brightness, Power: Brightness > 10 } }),
      ),
    );
    expect(listValues(await getRecentHistory(ownerApi, 'Brightness'))).toEqual([30, 10, 20]);
    expect(listValues(await getRecentHistory(ownerApi, 'Power'))).toEqual([1, 0, 1]);
  });

  it("stores a reading that is both reported and sampled once, with the node's timestamp", async () => {
    const { node, ownerApi } = await fixture.addNode();
    const sampleTimeMs = getHourStartMs() - HOUR_MS;
    await node.publishMessage('params/local/init', { Light: { Temperature: 20 } });
    await publishSamples(node, [[sampleTimeMs, 20]]);
    await node.publishMessage('simple_tsdata', {
      name: 'Light.Temperature',
      t: sampleTimeMs / 1000 + 60,
      v: 20,
    });
    await node.reportValues({ Light: { Temperature: 20 } });
    await publishSamples(node, [[sampleTimeMs, 20]]);

    const { points } = await getRecentHistory(ownerApi);
    expect(points.map(({ timestamp }) => Date.parse(timestamp))).toEqual([
      sampleTimeMs,
      sampleTimeMs + MINUTE_MS,
    ]);
  });

  it('keeps different samples of one second, and uses the report if the node clock is wrong', async () => {
    const { node, ownerApi } = await fixture.addNode();
    for (const value of [1, 2, 2, 1]) await publishSamples(node, [[getTimeMs() - 1000, value]]);
    await publishSamples(node, [
      [5000, 7],
      [getTimeMs() - 5000, null],
    ]);
    await publishSamples(node, [[getTimeMs() + DAY_MS, 7]]);
    await node.reportValues({ Light: { Temperature: 7 } });
    expect(listValues(await ownerApi.getHistory('Temperature', 0, getTimeMs() * 2))).toEqual([
      1, 2, 1, 7,
    ]);
  });
});

describe('charts', () => {
  it('returns at most 500 ascending points with every spike, for any range of back-dated samples', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const spikes = new Map([
      [7, 95],
      [400, -40],
    ]);
    const samples = Array.from({ length: 4000 }, (_, index) => [
      getTimeMs() - index * 5000,
      spikes.get(index) ?? 20,
    ]);
    await publishSamples(node, samples);

    for (const rangeMs of [HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS, 365 * DAY_MS]) {
      const { points } = await ownerApi.getHistory(
        'Temperature',
        getTimeMs() - rangeMs,
        getTimeMs(),
      );
      const timestamps = points.map(({ timestamp }) => timestamp);
      expect(points.length).toBeLessThanOrEqual(500);
      expect(timestamps).toEqual([...new Set(timestamps)].sort());
      expect(Math.min(...points.map(({ min }) => min))).toBe(-40);
      expect(Math.max(...points.map(({ max }) => max))).toBe(95);
    }
  });

  it('returns the same points before and after the samples are aggregated', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const endMs = getTimeMs();
    await publishSamples(
      node,
      Array.from({ length: 900 }, (_, index) => [endMs - index * 1000, index]),
    );
    const { points } = await ownerApi.getHistory('Temperature', endMs - DAY_MS, endMs);
    await fixture.jumpTime(10 * MINUTE_MS);
    await aggregateSamples(fixture.server.database, getTimeMs());
    expect((await ownerApi.getHistory('Temperature', endMs - DAY_MS, endMs)).points).toEqual(
      points,
    );
    expect(points.at(-1)?.last).toBe(0);
  });

  it.each([DAY_MS, 20 * DAY_MS])('counts no sample outside a range of %i ms', async (rangeMs) => {
    const { node, ownerApi } = await fixture.addNode();
    const endMs = getHourStartMs() - 2 * HOUR_MS + 32 * MINUTE_MS;
    const startMs = endMs - rangeMs;
    const edgeSamples = [0, 10 * MINUTE_MS].flatMap((offsetMs, index) => [
      [startMs + offsetMs, [1, 31][index]],
      [endMs - offsetMs, [2, 32][index]],
      [startMs - offsetMs - 1000, -99],
      [endMs + offsetMs + 1000, 99],
    ]);
    await publishSamples(node, [
      ...edgeSamples,
      ...Array.from({ length: 501 }, (_, index) => [startMs + rangeMs / 2 + index * 1000, 20]),
    ]);

    const { points } = await ownerApi.getHistory('Temperature', startMs, endMs);
    const edgePoints = points.filter(({ value }) => value !== 20);
    expect(new Set(edgePoints.flatMap(({ min, max }) => [min, max]))).toEqual(
      new Set([1, 31, 32, 2]),
    );
    expect(points.at(-1)?.last).toBe(2);
  });

  it('returns the time from a factory reset to the new association as an offline interval', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const startTime = new Date(getTimeMs()).toISOString();
    await node.reportFactoryReset();
    await fixture.server.clock.advanceTime(2000);
    await node.associateUser(fixture.owner);
    expect((await getRecentHistory(ownerApi)).offlineIntervals).toEqual([
      { startTime, endTime: new Date(getTimeMs()).toISOString() },
    ]);
  });

  it('returns the value before the range and the offline intervals within it', async () => {
    const { node, ownerApi } = await fixture.addNode();
    const startMs = getTimeMs();
    await node.reportValues({ Light: { Power: true } });
    for (const online of [false, true, false]) {
      await (online ? node.connect() : node.disconnect());
      await node.waitForPresence(fixture.owner, { online });
      await fixture.server.clock.advanceTime(2000);
    }

    const formatOffset = (offsetMs) => new Date(startMs + offsetMs).toISOString();
    expect(await ownerApi.getHistory('Power', startMs + 1000, startMs + HOUR_MS)).toEqual({
      points: [],
      previousValue: 1,
      offlineIntervals: [
        { startTime: formatOffset(1000), endTime: formatOffset(2000) },
        { startTime: formatOffset(4000), endTime: formatOffset(HOUR_MS) },
      ],
    });
  });

  it('refuses text params, services, an inverted range and users without access', async () => {
    const { ownerApi, guestApi } = await fixture.addNode();
    await expect(getRecentHistory(ownerApi, 'Name')).rejects.toMatchObject({ status: 400 });
    await expect(ownerApi.getHistory('Reboot', 0, 1, 'System')).rejects.toMatchObject({
      status: 400,
    });
    await expect(ownerApi.getHistory('Power', 1, 0)).rejects.toMatchObject({ status: 400 });
    await expect(getRecentHistory(guestApi)).rejects.toMatchObject({ status: 403 });
  });

  it('accepts the widest range that a timestamp can express', async () => {
    const { node, ownerApi } = await fixture.addNode();
    await publishSamples(
      node,
      Array.from({ length: 501 }, (_, index) => [getHourStartMs() - index * 1000, 4]),
    );
    const range = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'].map(Date.parse);
    expect(listValues(await ownerApi.getHistory('Temperature', ...range))).toEqual([4]);
  });
});

it('exports every raw sample as CSV in which names stay text', async () => {
  const [deviceName, param] = ['=HYPERLINK("x")\n', '-Temp, °C'];
  const config = { devices: [{ name: deviceName, params: [buildParam(param, 'float')] }] };
  const { node, nodeId } = await fixture.addNode({ config });
  const startMs = getHourStartMs() - DAY_MS;
  const samples = Array.from({ length: 6000 }, (_, index) => [startMs + index * 1000, index - 1.5]);
  for (const part of [samples.slice(0, 3000), samples.slice(3000)]) {
    await publishSamples(node, part, `${deviceName}.${param}`);
    // The bridge limits the time-series bytes of a connection per second.
    await fixture.server.clock.advanceTime(1000);
  }

  const [startTime, endTime] = [startMs, getTimeMs()].map((timeMs) =>
    new Date(timeMs).toISOString(),
  );
  const query = { deviceName, param, startTime, endTime, format: 'csv' };
  const { path } = buildApiRequest(endpoints.getHistory, { params: { nodeId }, query });
  const response = await fixture.server.sendRequest(path, {
    headers: { authorization: `Bearer ${fixture.owner.accessToken}` },
  });

  const [header, ...rows] = Papa.parse<string[]>((await response.text()).trimEnd()).data;
  expect(response.headers.get('content-type')).toContain('text/csv');
  expect(header).toEqual(['timestamp', 'device', 'param', 'value']);
  expect(rows[0]).toEqual([startTime, `'${deviceName}`, `'${param}`, '-1.5']);
  expect(rows.map((row) => Number(row[3]))).toEqual(samples.map(([, value]) => value));
});

it('keeps raw samples for 30 days and hourly aggregates, with late samples, as configured', async () => {
  const { node, ownerApi } = await fixture.addNode();
  const hourStartMs = getHourStartMs();
  const getHour = () => ownerApi.getHistory('Temperature', hourStartMs, hourStartMs + HOUR_MS - 1);
  await fixture.server.clock.advanceTime(1);
  const reportTimeMs = getTimeMs();
  await node.reportValues({ Light: { Temperature: 10, Power: true } });
  await node.reportValues({ Light: { Temperature: 20 } });
  await fixture.jumpTime(31 * DAY_MS);
  await deleteExpiredRows();
  await publishSamples(node, [[hourStartMs, 60]]);
  await deleteExpiredRows();

  expect(await countStoredSamples(fixture.server.pool)).toBe(0);
  const timestamp = new Date(hourStartMs).toISOString();
  expect((await getHour()).points).toEqual([{ timestamp, value: 30, min: 10, max: 60, last: 20 }]);
  expect((await getRecentHistory(ownerApi)).previousValue).toBe(20);
  expect((await ownerApi.getHistory('Power', hourStartMs, getTimeMs())).points).toMatchObject([
    { timestamp: new Date(reportTimeMs).toISOString() },
  ]);
  expect((await ownerApi.getHistory('Power', reportTimeMs + 1, getTimeMs())).points).toEqual([]);

  await fixture.jumpTime(30 * DAY_MS);
  await deleteExpiredRows();
  expect((await getHour()).points).toEqual([]);
});
