import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkCalendar, findNextTime } from '../../src/modules/rules/core/calendar';
import { simulateRule } from './rule-simulation';
import { NOTIFY } from './tank-rule';

const BERLIN = { latitude: 52.52, longitude: 13.405 };
const TROMSO = { latitude: 69.65, longitude: 18.96 };
const FRIDAY_NIGHT = { type: 'timeRange', startTime: '22:00', endTime: '06:00', weekdays: [5] };

function listStartTimes(fields, startTime: string, dayCount: number) {
  const rule = simulateRule({ actions: [NOTIFY], ...fields }, { startTime, level: 5 });
  rule.advanceSeconds(dayCount * 86_400);
  return rule.listRuns().map(({ startedAt }) => startedAt.slice(5, 16));
}

it.each([
  ['a skipped time at the end of the gap', {}, '2027-03-27', ['03-27T01:30', '03-28T01:00']],
  ['a repeated time once', {}, '2027-10-31', ['10-31T00:30', '11-01T01:30']],
  ['on its weekdays', { weekdays: [7] }, '2027-01-09', ['01-10T01:30']],
  ['on its date', { date: '2027-01-09' }, '2027-01-09', ['01-09T01:30']],
])('runs %s', (_name, fields, startDate, expectedTimes) => {
  const triggers = [{ type: 'time', time: '02:30', ...fields }];
  expect(listStartTimes({ triggers }, startDate, 2)).toEqual(expectedTimes);
});

it('runs before sunset, and waits for the end of the polar day', () => {
  const trigger = { type: 'sun', event: 'sunset', offsetMinutes: -30 };
  expect(listStartTimes({ triggers: [{ ...trigger, ...BERLIN }] }, '2027-06-21', 1)).toEqual([
    '06-21T19:03',
  ]);
  const [firstTime] = listStartTimes({ triggers: [{ ...trigger, ...TROMSO }] }, '2027-06-21', 40);
  expect(firstTime).toMatch(/^07-2\d/);
});

it('starts a waiting run when its time range begins', () => {
  expect(listStartTimes({ conditions: [FRIDAY_NIGHT] }, '2027-01-04', 7)).toEqual(['01-08T21:00']);
});

it.each([
  [FRIDAY_NIGHT, '2027-01-08T04:00Z', false],
  [FRIDAY_NIGHT, '2027-01-09T04:59Z', true],
  [FRIDAY_NIGHT, '2027-01-09T05:00Z', false],
  [{ type: 'sun', isDaylight: true, ...BERLIN }, '2027-01-09T12:00Z', true],
  [{ type: 'sun', isDaylight: true, ...TROMSO }, '2027-06-21T23:00Z', true],
  [{ type: 'sun', isDaylight: false, ...TROMSO }, '2027-12-21T11:00Z', true],
])('checks %j at %s as %s', (condition, time, isMet) => {
  expect(checkCalendar(condition, 'Europe/Berlin', Date.parse(time))).toMatchObject({ isMet });
});

it('runs a time once although the clock passes it twice, and not on an implausible clock', () => {
  const rule = simulateRule({ triggers: [{ type: 'time', time: '13:01' }], actions: [NOTIFY] });
  rule.advanceSeconds(120);
  rule.stepClock(-3600);
  rule.advanceSeconds(7200);
  rule.isTimeOfDayKnown = false;
  rule.stepClock(-10 * 86_400);
  rule.advanceSeconds(86_400);
  expect(rule.countNotices('message')).toBe(1);
});

it('gives one sunrise a day at any longitude', () => {
  const location = fc.record({
    latitude: fc.integer({ min: -60, max: 60 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(location, fc.integer({ min: 1.8e12, max: 1.9e12 }), (fields, timeMs) => {
      const trigger = { type: 'sun', event: 'sunrise', ...fields } as const;
      const firstMs = findNextTime(trigger, 'UTC', timeMs);
      expect((firstMs - timeMs) / 3_600_000).toBeLessThan(24.1);
      expect((findNextTime(trigger, 'UTC', firstMs) - firstMs) / 3_600_000).toBeCloseTo(24, 0);
    }),
  );
});
