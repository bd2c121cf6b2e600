import { createApiError } from '@sdc/dev/fakes/fake-request';
import { buildLightNode, buildSharedFields, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const POWER = { nodeId: DEFAULT_NODE_ID, deviceName: 'Light', param: 'Power' };
const LOCATION = { latitude: 52.52, longitude: 13.4 };
const RULE = {
  id: 'rule-1',
  name: 'Porch',
  isEnabled: true,
  timeZone: 'Europe/Berlin',
  triggers: [{ type: 'sun', event: 'sunset', ...LOCATION }],
  conditions: [],
  actions: [{ type: 'write', ...POWER, value: true, revert: { value: false, timeoutSeconds: 60 } }],
  cooldownSeconds: 0,
  version: 1,
  stateVersion: 1,
  problems: [],
  lastRun: null,
};

async function renderEditor({ nodes = [buildLightNode()], rule = RULE } = {}) {
  const api = {
    listRules: jest.fn().mockResolvedValue([rule]),
    testRule: jest.fn(),
    createRule: jest.fn().mockResolvedValue(RULE),
    updateRule: jest.fn().mockResolvedValue(RULE),
  };
  const { account } = await renderApp({
    nodes,
    initialUrl: `/rules/${RULE.id}`,
    overrideServices: ({ ruleService }) => ({ ruleService: { ...ruleService, ...api } }),
  });
  await advanceTimers(10);
  return { ...api, account };
}

async function chooseOption(chipName, optionName) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

async function changeTimeout() {
  await pressButton('How long, 1 min');
  await fillFields({ Hours: ' 1,5 ', Minutes: '' });
  await pressButton('Done');
}

it('adds presence, time and daylight parts, and reuses the location', async () => {
  const { updateRule } = await renderEditor();
  await chooseOption('Sunrise or sunset, at sunset', 'Before sunrise');
  await pressButton('Add a trigger');
  await chooseOption('Online or offline', /./);
  await pressButton('Add a trigger');
  await pressButton('Time of day');
  await pressButton('Done');
  await pressButton('Days, every day');
  await pressControl('checkbox', 'Monday');
  await pressButton('Done');
  await pressButton('Add a condition');
  await chooseOption('Light or dark outside', 'Dark outside');
  await pressButton('Add an action');
  await pressButton('Wait');
  await pressButton('10 min');
  await pressButton('Options for: wait 10 min');
  await pressButton('Move up');
  await pressButton('Save');

  expect(updateRule.mock.calls[0][1]).toMatchObject({
    triggers: [
      { type: 'sun', event: 'sunrise', offsetMinutes: -30 },
      { type: 'presence', nodeId: DEFAULT_NODE_ID, online: false, durationSeconds: 300 },
      { type: 'time', time: '07:00', weekdays: [2, 3, 4, 5, 6, 7] },
    ],
    conditions: [{ type: 'sun', isDaylight: false, ...LOCATION }],
    actions: [{ type: 'delay', durationSeconds: 600 }, RULE.actions[0]],
  });
});

it('keeps the edits after a 409 and saves them over the version that it then shows', async () => {
  const { listRules, updateRule } = await renderEditor();
  await changeTimeout();
  listRules.mockResolvedValue([{ ...RULE, name: 'Garden', version: 2, stateVersion: 2 }]);
  updateRule.mockRejectedValueOnce(createApiError('version_conflict'));
  await pressButton('Save');
  await advanceTimers(10);
  expect(screen.getByText(/Garden\sAt sunset, turn Light on for 1 min\./)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressButton('Keep mine');
  await pressButton('Save');
  expect(updateRule.mock.lastCall[1]).toMatchObject({
    version: 2,
    actions: [{ revert: { timeoutSeconds: 5400 } }],
  });
});

it('saves a rule that was deleted elsewhere as a new one', async () => {
  const { account, createRule } = await renderEditor();
  await act(async () => account.publishEvent({ type: 'rule.removed', ruleId: RULE.id }));
  await advanceTimers(10);
  expect(screen.getByText(/deleted elsewhere/)).toBeVisible();
  await pressButton('Save');
  expect(createRule.mock.lastCall[0]).toMatchObject({ name: RULE.name, actions: RULE.actions });
});

it.each([
  ['the primary user', {}, { value: true, timeoutSeconds: 60 }],
  ['a secondary user', buildSharedFields(), undefined],
])('reverts Off only to a value that %s may choose', async (_, nodeFields, expectedRevert) => {
  const { updateRule } = await renderEditor({ nodes: [{ ...buildLightNode(), ...nodeFields }] });
  await chooseOption('Value, on', 'Off');
  await pressButton('Save');
  expect(updateRule.mock.lastCall[1].actions).toEqual([
    { type: 'write', ...POWER, value: false, revert: expectedRevert },
  ]);
});

it('does not claim in a test that a rule which is off would run', async () => {
  const { testRule } = await renderEditor({ rule: { ...RULE, isEnabled: false } });
  const check = { isMet: true, reason: null };
  const actions = [{ ...check, protection: 'no_clock' }];
  testRule.mockResolvedValue({ wouldRun: true, triggers: [check], conditions: [], actions });
  await pressButton('Test');
  await advanceTimers(10);
  expect(screen.getByText('It would run if it were on')).toBeVisible();
  expect(screen.getByText(/the device's clock isn't set/)).toBeVisible();
});

it('says that a device is gone and does not save', async () => {
  const { updateRule } = await renderEditor({ nodes: [] });
  expect(screen.getByText(/A device was removed/)).toBeVisible();
  await pressButton('Save');
  expect(updateRule).not.toHaveBeenCalled();
});

it('says in the demo that rules need a server', async () => {
  await renderApp({ initialUrl: '/automations' });
  await advanceTimers(10);
  expect(screen.getByText('This needs a server. The demo has none.')).toBeVisible();
});
