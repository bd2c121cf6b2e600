import { buildTrigger, hasDatePassed, parseTrigger, scheduleOperationSchema } from '@sdc/contracts';
import { buildLightNode, buildSharedFields, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { buildStandardServices } from '@sdc/dev/fakes/service-builders';
import { act, screen } from '@testing-library/react-native';
import { nameFieldSchema } from '../../src/features/schedules/schedule-name';
import {
  buildTiming,
  createScheduleFormSchema,
  createTimingFields,
} from '../../src/features/schedules/schedule-form';
import { describeSchedule } from '../../src/features/schedules/timing-text';
import { resolveNodeTimeZone } from '../../src/services/time-zone/node-time-zone';
import { advanceTimers } from '../support/advance-timers';
import { fc } from '../support/fast-check';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const MORNING = {
  id: 'a1',
  name: 'Morning',
  enabled: true,
  triggers: [{ m: 420, d: 31 }],
  action: { Light: { Power: true } },
};

describe('triggers', () => {
  const minuteOfDay = fc.nat(1439);
  const timingArbitrary = fc.oneof(
    fc.record({ type: fc.constant('weekly'), minuteOfDay, weekdayMask: fc.nat(127) }),
    fc
      .integer({ min: 1, max: 10_080 })
      .map((minutes) => ({ type: 'delay', delaySeconds: minutes * 60 })),
    fc.tuple(fc.nat(4000), minuteOfDay).map(([dayIndex, minute]) => {
      const date = new Date(2024, 1, 29 + dayIndex, 12);
      return {
        type: 'date',
        minuteOfDay: minute,
        dayOfMonth: date.getDate(),
        monthIndex: date.getMonth(),
        year: date.getFullYear(),
      };
    }),
  );

  it('pass from the form to the node and back unchanged', () => {
    fc.assert(
      fc.property(timingArbitrary, (timing) => {
        const operation = { id: 'a1', operation: 'edit', triggers: [buildTrigger(timing)] };
        const [trigger] = scheduleOperationSchema.parse(operation).triggers;
        expect(buildTiming(createTimingFields(parseTrigger(trigger)))).toEqual(timing);
      }),
    );
  });

  it('of any other app get a description, and the form either reproduces or keeps them', () => {
    const fields = {
      m: minuteOfDay,
      d: fc.nat(127),
      dd: fc.integer({ min: 1, max: 31 }),
      mm: fc.oneof(
        fc.nat(4095),
        fc.nat(11).map((index) => 1 << index),
      ),
      yy: fc.nat(9999),
      r: fc.constantFrom(0, 1, true),
    };
    const triggerArbitrary = fc.oneof(
      fc.record(fields, { requiredKeys: [] }),
      fc.record({ ...fields, ss: fc.integer() }, { requiredKeys: [] }),
      fc.record({ rsec: fc.integer({ min: 1 }), ts: fc.maxSafeInteger() }),
    );
    fc.assert(
      fc.property(triggerArbitrary, (trigger) => {
        const timing = parseTrigger(trigger);
        expect(describeSchedule({ ...MORNING, triggers: [trigger] })).not.toMatch(
          /^$|NaN|undefined|{{/,
        );
        expect(buildTiming(createTimingFields(timing)) ?? timing).toEqual(timing);
      }),
    );
  });

  it.each([
    [{}, true, 'Once, 15 min before sunset\nRuns once more after each restart of the device'],
    [{}, false, 'Once, 15 min before sunset'],
    [{ dd: 5 }, true, 'Day 5 of every month, 15 min before sunset'],
  ])(
    'at sunset with the days %j and enabled=%s say when they repeat',
    (days, enabled, expected) => {
      const triggers = [{ ss: -15, lat: 52.5, lon: 13.4, ...days }];
      expect(describeSchedule({ ...MORNING, enabled, triggers })).toBe(expected);
    },
  );

  it("expire by the node's clock", () => {
    const timing = parseTrigger({ m: 12 * 60, dd: 1, mm: 64, yy: 2027 });
    const currentTimeMs = Date.UTC(2027, 6, 1, 10, 30);
    const hasPassedIn = (name) =>
      hasDatePassed(timing, currentTimeMs, resolveNodeTimeZone(name, '').getUtcOffset);
    expect(['Europe/Berlin', 'Europe/London'].map(hasPassedIn)).toEqual([true, false]);
  });

  it.each([
    [{ mode: 'date', date: new Date(2020, 0, 1) }, 'Choose a date and time in the future'],
    [{ mode: 'delay', delayHours: '', delayMinutes: ' 90 ' }, undefined],
    [{ mode: 'delay', delayMinutes: '0' }, 'Enter at least 1 minute'],
    [{ mode: 'delay', delayHours: '1,5' }, 'Enter hours and minutes as whole numbers'],
    [{ mode: 'delay', delayHours: '999' }, 'Enter at most 168 hours, or choose a date'],
  ])('are validated in the form: %j', (fields, expectedMessage) => {
    const { shape } = createScheduleFormSchema(resolveNodeTimeZone('UTC', ''));
    const { error } = shape.timing.safeParse({ ...createTimingFields(), ...fields });
    expect(error?.issues[0].message).toBe(expectedMessage);
  });
});

it.each([
  [` ${'a'.repeat(32)} `, undefined],
  ['é'.repeat(17), 'The device needs a name that is 1 character shorter'],
  ['🌙'.repeat(10), 'The device needs a name that is 2 characters shorter'],
  ['  ', 'Enter a name'],
])('limits the name "%s" in bytes', (name, expectedMessage) => {
  expect(nameFieldSchema.safeParse(name).error?.issues[0].message).toBe(expectedMessage);
});

describe('Schedules screen', () => {
  function renderSchedules(schedules, nodeFields) {
    const node = buildLightNode({ services: buildStandardServices({ schedules }), ...nodeFields });
    return renderApp({ nodes: [node], initialUrl: `/nodes/${DEFAULT_NODE_ID}/schedules` });
  }

  it('creates a timer', async () => {
    const { writes } = await renderSchedules([]);
    await pressButton('New schedule');
    await pressControl('radio', 'Timer');
    await fillFields({ Name: ' Sleep ', Hours: '1' });
    await pressButton('Save');
    expect(writes.receivedWrites[0].value).toEqual([
      {
        id: expect.stringMatching(/^\w{8}$/),
        operation: 'add',
        name: 'Sleep',
        action: { Light: { Power: false } },
        triggers: [{ rsec: 5400 }],
      },
    ]);
    expect(screen.getByText('Once, after 1 h 30 min Light: Off')).toBeOnTheScreen();
  });

  it("shows another app's entries and renames one without sending its other fields", async () => {
    const { writes } = await renderSchedules([
      {
        ...MORNING,
        triggers: [{ ss: -15, lat: 52.5, lon: 13.4, d: 96 }],
        action: { Light: { Brightness: 150, Effect: 3 } },
      },
      { id: 'a2', triggers: 'never' },
      42,
    ]);
    expect(screen.getByText(/Weekends, 15 min before sunset/)).toBeOnTheScreen();
    expect(screen.getByText("Its time can't be read Changes nothing")).toBeOnTheScreen();
    expect(screen.getByText(/1 more schedule from another app/)).toBeOnTheScreen();

    await pressButton(/Morning/);
    await fillFields({ Name: 'Dusk' });
    await pressButton('Save');
    expect(writes.receivedWrites[0].value).toEqual([{ id: 'a1', operation: 'edit', name: 'Dusk' }]);
  });

  it('does not count a write as saved if the reported list lacks it, and keeps the form', async () => {
    const { account, writes } = await renderSchedules([]);
    writes.suspendAcknowledgements();
    await pressButton('New schedule');
    await fillFields({ Name: 'Evening' });
    await pressButton('Save');
    const write = { ...writes.receivedWrites[0], status: 'applied' };
    act(() => account.publishEvent({ type: 'write.updated', write }));
    await advanceTimers(0);
    expect(screen.getByText("The device didn't accept the change.")).toBeOnTheScreen();

    await pressButton('Keep editing');
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Evening')).toBeOnTheScreen();
  });

  it('explains why a schedule with a past date cannot be enabled', async () => {
    const { writes } = await renderSchedules([
      { ...MORNING, enabled: false, triggers: [{ m: 0, dd: 1, mm: 1, yy: 2020 }] },
    ]);
    await pressControl('switch', 'Morning');
    expect(screen.getByText(/Couldn't turn on Morning. Its date has passed/)).toBeOnTheScreen();
    expect(writes.receivedWrites).toEqual([]);
  });

  it.each([
    [/view-only access/, 1, buildSharedFields({ accessLevel: 'view' })],
    [
      /Your access has an end date/,
      1,
      buildSharedFields({ accessExpiresAt: '2099-01-01T00:00:00.000Z' }),
    ],
    [/The device is offline/, 1, { online: false }],
    [/doesn't support schedules/, 0, { services: [] }],
    [/at most 10 schedules/, 10, {}],
  ])('shows %s instead of New schedule', async (expectedText, length, nodeFields) => {
    await renderSchedules(
      Array.from({ length }, (_, index) => ({ ...MORNING, id: `a${index}` })),
      nodeFields,
    );
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New schedule' })).toBeNull();
  });
});
