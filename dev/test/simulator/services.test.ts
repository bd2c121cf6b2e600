import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePosixTimeZone } from '../../simulator/node/services/posix-time-zone';
import { findPosixTimeZone } from '../../simulator/node/services/time-zone-names';
import { createOnlineBoard } from './support/test-board';

const ENTRY = {
  id: 'a',
  operation: 'add',
  name: 'Water',
  action: { Irrigation: { 'Water now': true } },
};

async function createScheduledBoard(trigger, { timeZone = 'Europe/Berlin', ...fields } = {}) {
  const testBoard = await createOnlineBoard({ model: 'all-controls' });
  const { board, sendWrite, advanceTime } = testBoard;
  const writeSchedules = (...requests) => sendWrite({ Schedule: { Schedules: requests } });
  await sendWrite({ Time: { TZ: timeZone } });
  await writeSchedules({ ...ENTRY, triggers: [trigger], ...fields });
  return {
    ...testBoard,
    writeSchedules,
    listSchedules: () => JSON.parse(board.getParamValue('Schedule', 'Schedules')),
    async countRunsAfter(durationMs) {
      await advanceTime(durationMs);
      return board.getParamValue('Irrigation', 'Run count');
    },
  };
}

describe('schedules', () => {
  it.for([
    [{ m: 420, d: 4 }, {}, '2027-03-03T06:00Z'],
    [{ m: 420, d: 4 }, { timeZone: 'UTC' }, '2027-03-02T23:00Z'],
    [{ m: 30, d: 0 }, {}, '2027-03-01T23:30Z'],
    [{ m: 420, dd: 14, mm: 8, yy: 2027 }, {}, '2027-04-14T05:00Z'],
    [{ rsec: 600 }, {}, '2027-03-01T00:10Z'],
    [
      { m: 420, d: 127 },
      { validity: { start: Date.parse('2027-04-01') / 1000 } },
      '2027-04-01T05:00Z',
    ],
  ])('first runs %j with %j at %s', async ([trigger, fields, expectedTime]) => {
    const { board, countRunsAfter } = await createScheduledBoard(trigger, fields);
    expect(await countRunsAfter(Date.parse(expectedTime) - board.clock.getTime() - 1)).toBe(0);
    expect(await countRunsAfter(1)).toBe(1);
  });

  it('runs 30 minutes before the sunset in Berlin, which is near 16:45 UTC on March 1', async () => {
    const { countRunsAfter } = await createScheduledBoard({
      ss: -30,
      lat: 52.52,
      lon: 13.4,
      d: 127,
    });
    expect(await countRunsAfter((16 * 60 + 10) * millisecondsInMinute)).toBe(0);
    expect(await countRunsAfter(10 * millisecondsInMinute)).toBe(1);
  });

  it('runs and reports a sunrise trigger with a date', async () => {
    const trigger = { sr: 0, lat: 52.5, lon: 13.5, dd: 5, mm: 4 };
    const { countRunsAfter, listSchedules } = await createScheduledBoard(trigger);
    expect(listSchedules()[0].triggers).toMatchObject([trigger]);
    expect(await countRunsAfter(4 * millisecondsInDay)).toBe(0);
    expect(await countRunsAfter(4 * millisecondsInDay)).toBe(1);
  });

  it('runs a solar trigger without days once per start, and leaves it enabled', async () => {
    const { board, countRunsAfter, listSchedules, writeSchedules } = await createScheduledBoard({
      ss: 0,
      lat: 52.5,
      lon: 13.5,
    });
    const [{ triggers }] = listSchedules();
    expect(await countRunsAfter(3 * millisecondsInDay)).toBe(1);
    expect(listSchedules()).toMatchObject([{ enabled: true, triggers }]);

    await writeSchedules({ id: 'a', operation: 'enable' });
    expect(await countRunsAfter(3 * millisecondsInDay)).toBe(2);

    board.restartFirmware();
    const runCountAfterBoot = await countRunsAfter(millisecondsInMinute);
    expect(await countRunsAfter(3 * millisecondsInDay)).toBe(runCountAfterBoot + 1);
  });

  it('runs on each selected weekday without internet, until it is disabled', async () => {
    const { board, countRunsAfter, writeSchedules } = await createScheduledBoard({ m: 420, d: 31 });
    board.setInternetAccess(false);
    expect(await countRunsAfter(14 * millisecondsInDay)).toBe(10);

    board.setInternetAccess(true);
    await writeSchedules({ id: 'a', operation: 'disable' });
    expect(await countRunsAfter(7 * millisecondsInDay)).toBe(10);
  });

  it.for([
    [{ m: 60, dd: 5, mm: 12, yy: 2027, r: 0 }, 3, false],
    [{ m: 60, dd: 5, mm: 4095, r: 1 }, 24, true],
    [{ m: 60, dd: 5, mm: 0 }, 1, false],
    [{ sr: 0, lat: 52.5, lon: 13.5, dd: 5 }, 24, true],
  ])('runs %j %i times in two years', async ([trigger, expectedRunCount, isEnabled]) => {
    const { countRunsAfter, listSchedules } = await createScheduledBoard(trigger);
    expect(await countRunsAfter(730 * millisecondsInDay)).toBe(expectedRunCount);
    expect(listSchedules()[0].enabled).toBe(isEnabled);
  });

  it.for([
    [30_000, 1],
    [90_000, 0],
  ])(
    'after %i ms without power, runs a 60 s timer %i times',
    async ([outageMs, expectedRunCount]) => {
      const { board, countRunsAfter, listSchedules, advanceTime } = await createScheduledBoard({
        rsec: 60,
      });
      board.setPower(false);
      await advanceTime(outageMs);
      board.setPower(true);
      expect(await countRunsAfter(30_000)).toBe(expectedRunCount);
      expect(listSchedules()[0].enabled).toBe(false);
    },
  );

  it('drops and never runs entries past the limits of count, id and name', async () => {
    const triggers = [{ rsec: 60 }];
    const { writeSchedules, listSchedules, countRunsAfter } = await createScheduledBoard(
      triggers[0],
    );
    await writeSchedules(
      { ...ENTRY, id: '123456789', triggers },
      { ...ENTRY, id: 'z', name: 'é'.repeat(17), triggers },
    );
    await writeSchedules(...[...'bcdefghijk'].map((id) => ({ ...ENTRY, id, triggers })));
    expect(listSchedules().map(({ id }) => id)).toEqual([...'abcdefghij']);
    expect(await countRunsAfter(millisecondsInMinute)).toBe(10);
  });
});

describe('scenes', () => {
  it('activates a scene that was stored before a reboot', async () => {
    const { board, sendWrite, advanceTime } = await createOnlineBoard({ model: 'all-controls' });
    await sendWrite({ Scenes: { Scenes: [ENTRY] } });
    board.restartFirmware();
    await advanceTime(0);
    const reports = await sendWrite({ Scenes: { Scenes: [{ id: 'a', operation: 'activate' }] } });
    expect(reports).toEqual(['{"Irrigation":{"Run count":1}}']);
  });

  it('reports invalid JSON after an add without an action', async () => {
    const { sendWrite } = await createOnlineBoard();
    const [report] = await sendWrite({ Scenes: { Scenes: [{ ...ENTRY, action: undefined }] } });
    expect(report).toContain('"action":}');
  });
});

describe('time zones', () => {
  it.for([
    ['America/New_York', 'EST5EDT,M3.2.0,M11.1.0'],
    ['Europe/London', 'GMT0BST,M3.5.0/1,M10.5.0'],
    ['Asia/Kathmandu', '<+0545>-5:45'],
    ['Etc/GMT+1', undefined],
    ['Asia/Calcutta', undefined],
    ['Europe/Kyiv', undefined],
    ['Europe/Nowhere', undefined],
  ])('maps %s to %s', ([timeZone, expectedPosixTimeZone]) => {
    expect(findPosixTimeZone(timeZone, 2027)).toBe(expectedPosixTimeZone);
  });

  it("computes the same local time as the runtime's time zone data", () => {
    const zones = [
      'Europe/Kiev',
      'America/St_Johns',
      'Australia/Lord_Howe',
      'Pacific/Auckland',
      'Asia/Kolkata',
    ].map((timeZone) => ({
      timeZone,
      getUtcOffset: parsePosixTimeZone(findPosixTimeZone(timeZone, 2027)),
    }));
    const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });
    fc.assert(
      fc.property(fc.constantFrom(...zones), times, ({ timeZone, getUtcOffset }, time) => {
        const localTime = new Date(time + getUtcOffset(time)).toLocaleString('en-GB', {
          timeZone: 'UTC',
        });
        expect(localTime).toBe(new Date(time).toLocaleString('en-GB', { timeZone }));
      }),
    );
  });
});
