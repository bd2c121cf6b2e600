import { expect, it } from 'vitest';
import { deleteExpiredHistory } from '../../src/modules/history/history-maintenance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/clock';
import { useNodeFixture } from '../nodes/node-fixture';

const fixture = useNodeFixture();
const getTimeMs = () => fixture.server.clock.getTimeMs();
const EXACT = { isEstimated: false, isIncomplete: false };

async function runRetention(dayCount) {
  await fixture.jumpTime(dayCount * DAY_MS);
  await deleteExpiredHistory(fixture.server.database, fixture.server.config.history, getTimeMs());
}

function getUsage(nodeId, boundariesMs) {
  const boundaries = boundariesMs.map((timeMs) => new Date(timeMs).toISOString()).join();
  const query = { deviceName: 'Light', param: 'Temperature', boundaries };
  return fixture.owner.api.getUsage({ params: { nodeId }, query });
}

/** Publishes `getTotal(hour)`, unless it is null, for every five minutes of four past days. */
async function addMeter(getTotal) {
  const { node, nodeId } = await fixture.addNode();
  const startMs = (Math.floor(getTimeMs() / DAY_MS) - 5) * DAY_MS;
  const records = Array.from({ length: 4 * 24 * 12 + 1 }, (_item, index) => ({
    t: (startMs + index * 5 * MINUTE_MS) / 1000,
    v: getTotal(index / 12),
  })).filter(({ v }) => v !== null);
  while (records.length > 0) {
    const series = { name: 'Light.Temperature', records: records.splice(0, 200) };
    await node.publishMessage('tsdata', { ts_data: [series] });
  }
  return (hours) =>
    getUsage(
      nodeId,
      hours.map((hour) => startMs + hour * HOUR_MS),
    );
}

const listRoundedValues = ({ periods }) => periods.map(({ value }) => Math.round(value));

it('counts days of 23 and 25 hours across a reset, also after the samples expire', async () => {
  const getHours = await addMeter((hour) => 12 * (hour < 30.55 ? 100 + hour : hour - 30.5));
  const listValues = async () => listRoundedValues(await getHours([1, 24, 49, 73]));
  const expectedValues = [23 * 12, 25 * 12, 24 * 12];
  expect(await listValues()).toEqual(expectedValues);
  await runRetention(1);
  expect(await listValues()).toEqual(expectedValues);
  expect((await getHours([24, 49])).total).toMatchObject(EXACT);
  await runRetention(40);
  expect(await listValues()).toEqual(expectedValues);
  // An hourly aggregate could hide a second reset.
  expect((await getHours([24, 49])).total.isIncomplete).toBe(true);
});

it('divides an expired hour at a half-hour boundary as an estimate', async () => {
  const getHours = await addMeter((hour) => 12 * (100 + hour));
  await runRetention(1);
  const value = expect.closeTo(288, 3);
  expect((await getHours([18.5, 42.5])).total).toEqual({ value, ...EXACT });
  await runRetention(40);
  expect((await getHours([18.5, 42.5])).total).toMatchObject({ value, isEstimated: true });
});

it('estimates the days of a gap, but not their total', async () => {
  const getHours = await addMeter((hour) => (hour > 20 && hour < 52 ? null : 100 + hour));
  await runRetention(1);
  const usage = await getHours([0, 24, 48, 72, 96]);
  expect(listRoundedValues(usage)).toEqual([24, 24, 24, 24]);
  expect(usage.periods.map(({ isEstimated }) => isEstimated)).toEqual([true, true, true, false]);
  expect(usage.total).toEqual({ value: 96, ...EXACT });
  expect((await getHours([24, 48])).total).toEqual(usage.periods[1]);
  expect((await getHours([-48, -24, 12])).periods).toMatchObject([
    { value: null },
    { isIncomplete: true },
  ]);
});

it('holds the last total until the value becomes unknown', async () => {
  const { node, nodeId } = await fixture.addNode();
  await node.reportValues({ Light: { Temperature: 50 } });
  const boundariesMs = [getTimeMs() + 1000, getTimeMs() + DAY_MS];
  await fixture.server.clock.advanceTime(5000);
  expect((await getUsage(nodeId, boundariesMs)).total).toEqual({ value: 0, ...EXACT });
  await node.reportValues('{"Light":{"Temperature":nan}}');
  await fixture.server.clock.advanceTime(5000);
  expect((await getUsage(nodeId, boundariesMs)).total.value).toBeNull();
});

it.each([[[0]], [[2, 1]], [[1, 1]], [Array.from({ length: 65 }, (_item, index) => index)]])(
  'rejects too few, unordered or too many boundaries (%#)',
  async (boundariesMs) => {
    await expect(getUsage('node', boundariesMs)).rejects.toMatchObject({ status: 400 });
  },
);
