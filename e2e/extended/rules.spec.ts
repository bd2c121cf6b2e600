import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { systemClock } from '../../apps/server/src/platform/clock';
import { openDevice, openNodeDetail } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import {
  dropNextResponse,
  expectHeading,
  getButton,
  openTab,
  pressButton,
} from '../support/page-steps';
import {
  choosePhrase,
  editPhrase,
  expectBoardValue,
  openTemplate,
  saveRule,
} from '../support/rule-steps';
import { auditScreen } from '../support/screen-audit';
import { openNotifications, shareNode } from '../support/sharing-steps';

let clockOffsetMs = 0;
const getTimeMs = () => Date.now() + clockOffsetMs;
const clock = { ...systemClock, getTimeMs, getDate: () => new Date(getTimeMs()) };

test.use({ stackOptions: { serverDependencies: { clock } } });

function advanceMinutes(minuteCount) {
  clockOffsetMs += minuteCount * millisecondsInMinute;
}

/** The duration of a trigger counts from the time at which the server receives the report. */
async function waitUntilTriggerHolds(user) {
  const [{ id }] = (await user.api.listRules()).rules;
  await expect.poll(async () => (await user.api.testRule({ params: { id } })).wouldRun).toBe(true);
}

test('a threshold in °F sends an alert that opens its rule', async ({ page, user, addNode }) => {
  const { board } = await addNode(user, { model: 'sensor' });
  await signInUser(page, user);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '°F' }).click();
  await openTemplate(page, 'Too warm or too cold');
  await expect(page.getByText(/^Now 77(\.0)? °F/)).toBeVisible();
  await editPhrase(page, /, above 87 °F$/, { Value: '104 °f' });
  const card = await saveRule(page, 'Watch Temperature Sensor');
  expect((await user.api.listRules()).rules[0].triggers[0].value).toBe(40);

  board.node.reportValue('Temperature Sensor', 'Temperature', 41);
  await waitUntilTriggerHolds(user);
  advanceMinutes(10);
  await expect(card).toContainText('Ran ');
  await openTab(page, 'Devices');
  await openNotifications(page);
  await pressButton(page, /Check the temperature at Temperature Sensor/);
  await expectHeading(page, 'Edit rule');
});

test('a door that is left open sends an alert', async ({ page, user, addNode }) => {
  const { board } = await addNode(user, { model: 'contact-sensor' });
  await signInUser(page, user);
  await openTemplate(page, 'Left open');
  await saveRule(page, 'Contact Sensor left open');
  board.pressButton();
  await waitUntilTriggerHolds(user);
  advanceMinutes(10);
  await openTab(page, 'Devices');
  await openNotifications(page);
  await expect(getButton(page, /Contact Sensor was left open/)).toBeVisible();
});

test("a lock's screen creates its alert, and then opens it", async ({ page, user, addNode }) => {
  const { node } = await addNode(user, { model: 'lock' });
  await signInUser(page, user);
  await openDevice(page, node.devices[0].displayName);
  await pressButton(page, /^Alert if left unlocked.*Off/);
  await pressButton(page, 'Save');
  await pressButton(page, /^Alert if left unlocked.*10 min/);
  await expectHeading(page, 'Edit rule');
  expect((await user.api.listRules()).rules).toMatchObject([{ triggers: [{ nodeId: node.id }] }]);
});

test('a fan turns off after a while', async ({ page, user, addNode }) => {
  const { board } = await addNode(user, { model: 'fan' });
  await addNode(user, { model: 'outlet' });
  await signInUser(page, user);
  await openTemplate(page, 'Turn off after a while');
  await page.getByRole('radio', { name: 'Fan' }).click();
  const card = await saveRule(page, 'Fan timer');
  await expect(card).toContainText('When Fan is on, keep Fan on for 20 min.');

  board.node.reportValue('Fan', 'Power', true);
  await openTab(page, 'Devices');
  await openDevice(page, 'Fan');
  await expect(
    page.getByText(/keeps the time itself. Started by the rule “Fan timer”/),
  ).toBeVisible();
  advanceMinutes(20);
  await expectBoardValue(board, 'Fan', 'Power', false);
});

test("a guest's outlet turns on at sunset, and its owner sees the rule", async ({
  page,
  user,
  createUser,
  addNode,
  openSignedInPage,
}) => {
  const owner = await createUser();
  const { board, node } = await addNode(owner, { model: 'outlet' });
  await shareNode(owner, user, node);
  const { triggers } = await user.api.testRuleDraft({
    body: {
      timeZone: 'UTC',
      triggers: [{ type: 'sun', event: 'sunset', latitude: 0, longitude: 0 }],
      actions: [{ type: 'notify', message: 'Sunset' }],
    },
  });
  // The sun sets at this longitude in five minutes.
  const shiftMs = Date.parse(triggers[0].dueAt) - getTimeMs() - 5 * millisecondsInMinute;
  const longitude = (((360 * shiftMs) / millisecondsInDay + 180) % 360) - 180;
  const endTime = new Date(getTimeMs() + 180 * millisecondsInMinute).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Berlin',
    timeStyle: 'short',
  });

  await signInUser(page, user);
  await openTemplate(page, 'At sunset');
  await editPhrase(page, 'Set location', {
    'Latitude and longitude': `0, ${longitude.toFixed(4)}`,
  });
  await editPhrase(page, 'Until, 23:00', { Until: endTime });
  await saveRule(page, 'Outlet at sunset');
  const [{ id }] = (await user.api.listRules()).rules;
  const result = await user.api.testRule({ params: { id } });
  expect(board.getParamValue('Outlet', 'Power')).toBe(false);
  clockOffsetMs = Date.parse(result.triggers[0].dueAt) - Date.now();

  const ownerPage = await openSignedInPage(owner);
  await openNodeDetail(ownerPage, 'Outlet');
  await expect(ownerPage.getByText(`Outlet · By ${user.email}`)).toBeVisible();
  await expectBoardValue(board, 'Outlet', 'Power', true);
});

test('two taps turn a device on for 20 minutes, and one ends that', async ({
  page,
  user,
  addNode,
}) => {
  const { board } = await addNode(user, { model: 'outlet' });
  await signInUser(page, user);
  await openDevice(page, 'Outlet');
  await pressButton(page, 'Turn on for a while');
  await getButton(page, '20 min').dblclick();
  await expect(page.getByText('The device keeps the time itself.')).toBeVisible();
  expect(board.getParamValue('Outlet', 'Power')).toBe(true);
  expect((await user.api.listTimedWrites({ query: {} })).timedWrites).toMatchObject([
    { revert: { value: false, timeoutSeconds: 1200 } },
  ]);

  await pressButton(page, 'Schedules');
  await expect(page.getByText('No schedules yet')).toBeVisible();
  await page.goBack();
  await pressButton(page, 'Turn off now');
  await expectBoardValue(board, 'Outlet', 'Power', false);
  await expect(getButton(page, 'Turn on for a while')).toBeVisible();
});

test('a rule from scratch is saved once, tested, run by hand and loses its device', async ({
  page,
  user,
  addNode,
  consoleMonitor,
}) => {
  const { board, node } = await addNode(user, { model: 'outlet' });
  await signInUser(page, user);
  await openTemplate(page, 'Start from scratch');
  await choosePhrase(page, "A device's alert", node.name);
  await choosePhrase(page, 'Set a device', 'Outlet');

  consoleMonitor.allowError(/ERR_CONNECTION_RESET/);
  await dropNextResponse(page, '/api/rules');
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog'), 'Retry');
  await pressButton(page, 'Edit My rule');
  expect((await user.api.listRules()).rules).toHaveLength(1);

  await pressButton(page, 'Test');
  await expectHeading(page, 'It would not run right now');
  expect(board.getParamValue('Outlet', 'Power')).toBe(false);
  await pressButton(page, 'Run actions now');
  await expect(page.getByText('Started by hand')).toBeVisible();
  await expectBoardValue(board, 'Outlet', 'Power', true);

  await page.goto('/automations');
  await user.api.removeNode({ params: { nodeId: node.id } });
  await expect(page.getByRole('group', { name: 'My rule' })).toContainText('A device was removed');
  await pressButton(page, 'Edit My rule');
  await pressButton(page, 'Delete rule');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No rules yet')).toBeVisible();

  await page.goto('/scenes');
  await expect(page.getByText('No scenes yet')).toBeVisible();
});

test("a sun rule takes the browser's location, rounded, once that is allowed", async ({
  page,
  user,
  addNode,
}) => {
  await addNode(user, { model: 'outlet' });
  await signInUser(page, user);
  await openTemplate(page, 'At sunset');
  await pressButton(page, 'Set location');
  await pressButton(page, 'Use my location');
  await auditScreen(page, 'rule-location-denied', "Couldn't get your location");

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 52.52437, longitude: 13.41053 });
  await pressButton(page, 'Use my location');
  await expect(page.getByLabel('Latitude and longitude')).toHaveValue(/^52\.52\D+13\.41\D*$/);
  await pressButton(page, 'Done');
  await saveRule(page, 'Outlet at sunset');
  const [{ triggers }] = (await user.api.listRules()).rules;
  expect(triggers).toMatchObject([{ latitude: 52.52, longitude: 13.41 }]);
});

test('the editor shows beside Save that its rule was deleted', async ({ page, user, addNode }) => {
  await addNode(user, { model: 'tank' });
  await signInUser(page, user);
  await openTemplate(page, 'Fill a tank');
  await pressButton(page, 'Save');
  await pressButton(page, /^Edit /);
  await getButton(page, /^Time zone/).scrollIntoViewIfNeeded();
  const [{ id }] = (await user.api.listRules()).rules;
  await user.api.deleteRule({ params: { id } });
  await expect(page.getByText('This rule was deleted elsewhere')).toBeInViewport();
});
