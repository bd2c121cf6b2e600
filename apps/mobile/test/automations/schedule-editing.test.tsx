import { buildDateValidity, PARAM_WRITE_TIMEOUT_MS, parseTrigger } from '@sdc/contracts';
import {
  buildDevice,
  buildLightNode,
  buildNode,
  DEFAULT_NODE_ID,
} from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { buildStandardServices } from '@sdc/dev/fakes/service-builders';
import { act, screen } from '@testing-library/react-native';
import {
  createScheduleFormSchema,
  createTimingFields,
} from '../../src/features/schedules/schedule-form';
import { resolveNodeTimeZone } from '../../src/services/time-zone/node-time-zone';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const NEXT_YEAR = new Date().getFullYear() + 1;
const DATE = { m: 420, dd: 24, mm: 2048, yy: NEXT_YEAR, r: 0 };
const PAST_DATE = { ...DATE, yy: 2020 };
const ADDRESS = { nodeId: DEFAULT_NODE_ID, deviceName: 'Schedule', param: 'Schedules' };
const MORNING = {
  id: 'a1',
  name: 'Morning',
  enabled: true,
  triggers: [{ m: 420, d: 31 }],
  action: { Light: { Power: true } },
};

function buildDateFields(trigger) {
  return { triggers: [trigger], validity: buildDateValidity(parseTrigger(trigger)) };
}

async function renderSchedule(fields, { ignoresValidity = false } = {}) {
  const schedules = [{ ...MORNING, ...fields }];
  const { services, writes } = await renderApp({
    nodes: [buildLightNode({ services: buildStandardServices({ schedules }) })],
    initialUrl: `/nodes/${DEFAULT_NODE_ID}/schedules`,
  });
  const { nodeStore } = services;
  const writeParam = nodeStore.writeParam.bind(nodeStore);
  if (ignoresValidity) {
    jest.spyOn(nodeStore, 'writeParam').mockImplementation((address, operations, options) => {
      const json = JSON.stringify(operations.map((item) => ({ ...item, validity: undefined })));
      return writeParam(address, JSON.parse(json), options);
    });
  }
  return {
    writes,
    listEntries: () =>
      nodeStore.state
        .getState()
        .nodesById.get(DEFAULT_NODE_ID)
        .services.find(({ name }) => name === 'Schedule').params[0].value,
    async changeElsewhere(changes) {
      act(() => void writeParam(ADDRESS, [{ id: 'a1', operation: 'edit', ...changes }]));
      await advanceTimers(100);
    },
  };
}

it.each([
  ['switch', () => pressControl('switch', 'Morning'), 'Morning: Sent, not confirmed.'],
  ['repair', () => pressButton(/^Run only on/), 'Morning: Sent, not confirmed.'],
  [
    'save',
    async () => {
      await pressButton(/^Morning/);
      await fillFields({ Name: 'Dawn' });
      await pressButton('Save');
    },
    'Sent, not confirmed.',
  ],
])('claims no failure of a delivered %s', async (_name, startWrite, expectedText) => {
  const { writes } = await renderSchedule({ triggers: [DATE] });
  writes.suspendAcknowledgements();
  await startWrite();
  writes.receivedWrites[0].isDelivered = true;
  await advanceTimers(PARAM_WRITE_TIMEOUT_MS + 1000);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/Not saved|Couldn't/)).toBeNull();
});

describe('a date', () => {
  it('is saved with its validity, which a weekly time clears again', async () => {
    const { listEntries } = await renderSchedule();
    await pressButton(/Morning/);
    await pressControl('radio', 'On a date');
    expect(screen.queryByText('Every year')).toBeNull();
    await pressButton('Save');
    expect(listEntries()).toMatchObject([buildDateFields(listEntries()[0].triggers[0])]);
    expect(screen.queryByText(/Until/)).toBeNull();

    await pressButton(/Morning/);
    await pressControl('radio', 'Weekly');
    await pressButton('Save');
    expect(listEntries()[0].validity).toEqual({ start: 0, end: 0 });
  });

  it.each(['New schedule', /Morning/])(
    'is taken back from firmware that ignores validity, after pressing %s',
    async (buttonName) => {
      const { listEntries } = await renderSchedule({}, { ignoresValidity: true });
      await pressButton(buttonName);
      await fillFields({ Name: 'Tree' });
      await pressControl('radio', 'On a date');
      await pressButton('Save');
      await advanceTimers(100);
      expect(screen.getByText(/would run a date on the wrong days/)).toBeOnTheScreen();
      expect(listEntries()).toEqual([MORNING]);
      await pressButton('Keep editing');
      expect(screen.getByDisplayValue('Tree')).toBeOnTheScreen();
    },
  );

  it('is shown as off after its run, and can be renamed', async () => {
    const { listEntries } = await renderSchedule(buildDateFields(PAST_DATE));
    expect(screen.getByRole('switch', { name: 'Morning' })).not.toBeChecked();
    await pressButton(/Morning/);
    await fillFields({ Name: 'Tree' });
    await pressButton('Save');
    expect(listEntries()[0].name).toBe('Tree');
  });

  it('gets its validity when it is enabled', async () => {
    const { listEntries } = await renderSchedule({ enabled: false, triggers: [DATE] });
    await pressControl('switch', 'Morning');
    expect(listEntries()).toMatchObject([{ enabled: true, ...buildDateFields(DATE) }]);
  });
});

it.each([
  [{ triggers: [DATE] }, /^Run only on/, buildDateFields(DATE), {}],
  [{ triggers: [DATE] }, /^Run only on/, { enabled: false }, { ignoresValidity: true }],
  [{ triggers: [{ ...DATE, yy: 0, r: 1 }] }, /^Run only on/, { triggers: [{ dd: 24, r: 0 }] }, {}],
  [{ triggers: [PAST_DATE] }, 'Turn schedule off', { enabled: false }, {}],
  [{ triggers: [{ m: 90, d: 64 }] }, /^Move to 0?2:00/, { triggers: [{ m: 120, d: 64 }] }, {}],
  [{ action: { Light: { Power: false, Brightness: 5 } } }, 'Keep only Off', { enabled: true }, {}],
])('repairs the stored %j with %s to %j', async (fields, name, expectedFields, options) => {
  const { listEntries } = await renderSchedule(fields, options);
  await pressButton(name);
  await advanceTimers(100);
  expect(listEntries()).toMatchObject([expectedFields]);
  expect(screen.queryByRole('button', { name })).toBeNull();
});

it.each([
  [{ mode: 'date', date: new Date(2036, 2, 30, 12), minuteOfDay: 150 }, true],
  [{ mode: 'date', date: new Date(2036, 2, 30, 12), minuteOfDay: 180 }, false],
  [{ minuteOfDay: 120, weekdayMask: 127 }, true],
  [{ minuteOfDay: 120, weekdayMask: 63 }, false],
])('checks whether the clock in Berlin skips %j', (fields, isSkipped) => {
  const { shape } = createScheduleFormSchema(resolveNodeTimeZone('', 'CET-1CEST,M3.5.0,M10.5.0/3'));
  const { error } = shape.timing.safeParse({ ...createTimingFields(), ...fields });
  expect(/^This time doesn't exist on/.test(error?.issues[0].message)).toBe(isSkipped);
});

it('says that nothing runs while the clock is unset, and asks the node again', async () => {
  const { writes } = await renderSchedule({ triggers: [{ rsec: 60, ts: 0 }] });
  expect(screen.getByText(/^No schedule runs until/)).toBeOnTheScreen();
  await pressButton('Check again');
  expect(writes.receivedWrites).toMatchObject([{ value: [] }]);
});

describe('saving', () => {
  it.each([false, true])('a paused schedule enables it on request only: %s', async (enabled) => {
    const { listEntries } = await renderSchedule({ enabled: false });
    await pressButton(/Morning/);
    await pressControl('checkbox', 'Sunday');
    if (enabled) await pressControl('switch', 'Turn on when saved');
    await pressButton('Save');
    expect(listEntries()).toMatchObject([{ enabled, triggers: [{ m: 420, d: 95 }] }]);
  });

  it.each([
    [{ enabled: false, triggers: [{ rsec: 60, ts: 0 }] }, ['edit']],
    [{ triggers: [{ rsec: 60, ts: 2_000_000_000 }] }, ['edit', 'disable', 'edit', 'enable']],
  ])('a new name does not start the countdown of %j', async (fields, expectedOperations) => {
    const { writes, listEntries } = await renderSchedule(fields);
    await pressButton(/Morning/);
    await fillFields({ Name: 'Tea' });
    await pressButton('Save');
    const operations = writes.receivedWrites[0].value.map(({ operation }) => operation);
    expect(operations).toEqual(expectedOperations);
    expect(listEntries()).toEqual([{ ...MORNING, ...fields, name: 'Tea' }]);
    expect(screen.getByText('Schedule saved')).toBeOnTheScreen();
  });
});

describe('a change made elsewhere while the editor is open', () => {
  const changes = { triggers: [{ m: 480, d: 1 }], action: { Light: { Power: false } } };

  it('appears in the fields that the user has not edited, and survives saving', async () => {
    const { listEntries, changeElsewhere } = await renderSchedule();
    await pressButton(/Morning/);
    await fillFields({ Name: 'Early' });
    await changeElsewhere(changes);
    await changeElsewhere({ operation: 'disable' });
    expect(screen.getByRole('checkbox', { name: 'Tuesday' })).not.toBeChecked();
    await pressButton('Save');
    expect(listEntries()).toEqual([{ ...MORNING, ...changes, name: 'Early', enabled: false }]);
  });

  it.each([
    ['Use this', changes.triggers],
    ['Keep mine', [{ m: 420, d: 95 }]],
  ])('to an edited field needs the choice "%s"', async (choice, expectedTriggers) => {
    const { listEntries, changeElsewhere } = await renderSchedule();
    await pressButton(/Morning/);
    await pressControl('checkbox', 'Sunday');
    await changeElsewhere(changes);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await pressButton(choice);
    await pressButton('Save');
    expect(listEntries()).toEqual([{ ...MORNING, ...changes, triggers: expectedTriggers }]);
  });

  it('that deletes the schedule prevents saving', async () => {
    const { changeElsewhere } = await renderSchedule();
    await pressButton(/Morning/);
    await changeElsewhere({ operation: 'remove' });
    expect(screen.getByText(/was deleted elsewhere/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it.each(['', '/devices/Sensor'])('offers no schedules for a sensor at "%s"', async (path) => {
  const params = [buildParam('Motion', { properties: ['read'] })];
  const devices = [buildDevice('Sensor', { params })];
  await renderApp({
    nodes: [buildNode({ devices, services: buildStandardServices() })],
    initialUrl: `/nodes/${DEFAULT_NODE_ID}${path}`,
  });
  expect(screen.getByRole('button', { name: /^Room/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Schedules' })).toBeNull();
});
