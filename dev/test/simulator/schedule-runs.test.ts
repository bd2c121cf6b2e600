import {
  buildDateValidity,
  buildTrigger,
  canRunOnWrongDay,
  listRunTimes,
  parsePosixTimeZone,
  parseTrigger,
} from '@sdc/contracts';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { parsePosixTimeZone as parseSimulatedZone } from '../../simulator/node/services/posix-time-zone';
import { findPosixTimeZone } from '../../simulator/node/services/time-zone-names';
import { createOnlineBoard } from './support/test-board';

const START_TIME = '2027-01-08T12:00:30Z';
const CHRISTMAS_EVE = { m: 420, dd: 24, mm: 2048, yy: 2027, r: 0 };
const ZONES = ['Europe/Berlin', 'Australia/Sydney', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

async function addSchedule(
  fields,
  { timeZone = 'Europe/Berlin', isClockSet = true, ...options } = {},
) {
  const { board, sendWrite, advanceTime } = await createOnlineBoard({
    startTime: START_TIME,
    ...options,
  });
  const writeOperations = (...operations) =>
    sendWrite({ Schedule: { Schedules: operations.map((item) => ({ id: 'a', ...item })) } });
  const runTimes = [];
  const applyWrite = board.node.applyWrite.bind(board.node);
  vi.spyOn(board.node, 'applyWrite').mockImplementation((jsonText) =>
    jsonText === '{}' ? runTimes.push(board.clock.getTime()) : applyWrite(jsonText),
  );
  board.clock.isSynchronized = isClockSet;
  await sendWrite({ Time: { TZ: timeZone } });
  await writeOperations({ operation: 'add', name: 'Test', action: {}, ...fields });
  return {
    board,
    advanceTime,
    writeOperations,
    getEntry: () => JSON.parse(board.getParamValue('Schedule', 'Schedules'))[0],
    async listRunsWithin(dayCount) {
      await advanceTime(dayCount * millisecondsInDay);
      return runTimes.map(formatTime);
    },
  };
}

function formatTime(timeMs) {
  return new Date(timeMs).toISOString().slice(0, 16);
}

describe("the firmware's defects", () => {
  it('repeat a timer of Arduino 2.x that reads as disabled', async () => {
    const triggers = [{ rsec: 10 * 3600 }];
    const { listRunsWithin, getEntry } = await addSchedule({ triggers }, { profile: 'esp-idf-4' });
    expect(await listRunsWithin(1)).toHaveLength(2);
    expect(getEntry().enabled).toBe(false);
  });

  it.for([CHRISTMAS_EVE, { ...CHRISTMAS_EVE, yy: 0, r: 1 }])(
    'run the distant date %j every 49.7 days',
    async (trigger) => {
      const { listRunsWithin } = await addSchedule({ triggers: [trigger] });
      const days = (await listRunsWithin(60)).map((time) => time.slice(0, 10));
      expect(days).toEqual(['2027-01-10', '2027-02-28']);
    },
  );

  it('leave a date enabled, and run it again a month later', async () => {
    const { listRunsWithin, getEntry } = await addSchedule({
      triggers: [{ ...CHRISTMAS_EVE, mm: 1 }],
    });
    await listRunsWithin(20);
    expect(getEntry().enabled).toBe(true);
    expect(await listRunsWithin(100)).toEqual(['2027-01-24T06:00', '2027-02-24T06:00']);
    expect(getEntry().enabled).toBe(false);
  });

  it('include ignoring validity in Arduino 2.x', async () => {
    const { listRunsWithin, getEntry } = await addSchedule(
      { triggers: [CHRISTMAS_EVE], validity: buildDateValidity(parseTrigger(CHRISTMAS_EVE)) },
      { profile: 'esp-idf-4' },
    );
    expect(getEntry()).not.toHaveProperty('validity');
    expect(await listRunsWithin(3)).toHaveLength(1);
  });

  it('run a time that the clock skips an hour early, and then no more', async () => {
    const { listRunsWithin } = await addSchedule({ triggers: [{ m: 150, d: 127 }] });
    expect((await listRunsWithin(100)).slice(-2)).toEqual(['2027-03-27T01:30', '2027-03-28T00:30']);
  });

  it('list a timer with ts=0 until the clock is set', async () => {
    const { board, listRunsWithin, getEntry } = await addSchedule(
      { triggers: [{ rsec: 60 }] },
      { isClockSet: false },
    );
    expect(getEntry()).toMatchObject({ enabled: true, triggers: [{ ts: 0 }] });
    expect(await listRunsWithin(0.1)).toEqual([]);
    board.clock.isSynchronized = true;
    expect(await listRunsWithin(0.1)).toHaveLength(1);
  });

  it('restart an edited timer, unless it is disabled and gets its ts back', async () => {
    const { advanceTime, writeOperations, getEntry, listRunsWithin } = await addSchedule({
      triggers: [{ rsec: 600 }],
    });
    const { triggers } = getEntry();
    await advanceTime(40_000);
    await writeOperations({ operation: 'edit', name: 'Renamed' });
    expect(getEntry().triggers[0].ts).toBe(triggers[0].ts + 40);
    await writeOperations(
      { operation: 'disable' },
      { operation: 'edit', triggers },
      { operation: 'enable' },
    );
    expect(await listRunsWithin(1)).toEqual(['2027-01-08T12:10']);
  });
});

describe('the schedule rules of the contracts', () => {
  const DAY_COUNT = 800;
  const startMs = Date.parse(START_TIME);
  /** The clocks of `ZONES` skip or repeat the hour from 02:00. */
  const minutes = fc.nat(1439).filter((minute) => Math.floor(minute / 60) !== 2);
  const zones = fc.constantFrom(...ZONES);

  async function expectPredictedRuns(fields, timeZone) {
    const { board, listRunsWithin, getEntry } = await addSchedule(fields, { timeZone });
    fc.pre(getEntry().enabled);
    const range = { startMs, endMs: startMs + DAY_COUNT * millisecondsInDay };
    const getUtcOffset = parsePosixTimeZone(board.getParamValue('Time', 'TZ-POSIX'));
    const expectedRuns = listRunTimes(getEntry(), range, getUtcOffset).map(formatTime);
    expect(await listRunsWithin(DAY_COUNT)).toEqual(expectedRuns);
    return expectedRuns;
  }

  it('make any date run exactly once', async () => {
    const dayCounts = fc.integer({ min: 2, max: 700 });
    await fc.assert(
      fc.asyncProperty(dayCounts, minutes, zones, async (dayCount, minuteOfDay, timeZone) => {
        const date = new Date(startMs + dayCount * millisecondsInDay);
        const timing = {
          type: 'date',
          minuteOfDay,
          dayOfMonth: date.getUTCDate(),
          monthIndex: date.getUTCMonth(),
          year: date.getUTCFullYear(),
        };
        const fields = { triggers: [buildTrigger(timing)], validity: buildDateValidity(timing) };
        expect(canRunOnWrongDay(fields)).toBe(false);
        expect(await expectPredictedRuns(fields, timeZone)).toHaveLength(1);
      }),
      { numRuns: 40 },
    );
  });

  it('predict the runs of every trigger that they do not flag', async () => {
    const triggers = fc.oneof(
      fc.record({ m: minutes, d: fc.nat(127) }),
      fc.record({ rsec: fc.integer({ min: 1, max: 10_000_000 }) }),
      fc.record({
        m: minutes,
        dd: fc.integer({ min: 1, max: 31 }),
        mm: fc.oneof(fc.constantFrom(0, 4, 4095), fc.nat(4095)),
        yy: fc.constantFrom(0, 2027, 2028),
        r: fc.nat(1),
      }),
    );
    await fc.assert(
      fc.asyncProperty(triggers, zones, async (trigger, timeZone) => {
        fc.pre(!canRunOnWrongDay({ triggers: [trigger] }));
        await expectPredictedRuns({ triggers: [trigger] }, timeZone);
      }),
      { numRuns: 60 },
    );
  });

  it('read a POSIX time zone as the simulator does', () => {
    const texts = [...ZONES, 'America/St_Johns', 'Australia/Lord_Howe', 'Asia/Kathmandu']
      .map((timeZone) => findPosixTimeZone(timeZone, 2027))
      .concat('STD-2DST,M3.4.4/26,M10.5.0', 'STD2DST,M3.5.0/-1,M10.5.0/0', 'invalid');
    for (const text of texts) {
      const [getOffset, getExpectedOffsetMs] = [parsePosixTimeZone(text), parseSimulatedZone(text)];
      const halfHours = Array.from({ length: 366 * 48 }, (_, index) => startMs + index * 1_800_000);
      const mismatch = halfHours.find(
        (timeMs) => getOffset(timeMs) * 60_000 !== getExpectedOffsetMs(timeMs),
      );
      expect(mismatch, text).toBeUndefined();
    }
  });
});
