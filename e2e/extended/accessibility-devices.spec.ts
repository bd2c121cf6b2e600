import { getTile, openDevice } from '../support/device-steps';
import { expect, expectAccessiblePage, signInUser, test } from '../support/fixtures';
import { DEFERRED_SCRIPT_PATTERN, openTab, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';
import { buildLightNames, shareNode } from '../support/sharing-steps';

const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection/;
const LONG_NAME = 'Reading lamp beside the armchair upstairs';

function reportDayOfSamples(board) {
  const samples = Array.from({ length: 96 }, (_value, index) => ({
    epochSeconds: Math.floor(Date.now() / 1000) - (96 - index) * 900,
    value: 22 + Math.round(30 * Math.sin(index / 12)) / 10,
  }));
  board.node.reportSamples('Temperature Sensor', 'Temperature', samples);
}

test('the device screens are accessible', async ({
  page,
  user,
  createUser,
  addNode,
  consoleMonitor,
}) => {
  consoleMonitor.allowError(NETWORK_ERROR_PATTERN);
  const otherOwner = await createUser();
  const [offlineLight, sensor, sharedLight] = await Promise.all([
    addNode(user, {}, buildLightNames(LONG_NAME, 'Bedroom')),
    addNode(user, { model: 'sensor' }, { room: 'Living room' }),
    addNode(otherOwner, {}, buildLightNames('Porch light')),
    addNode(user, {}, buildLightNames('Floor lamp', 'Living room')),
    addNode(user, { model: 'all-controls' }, { room: 'Garden' }),
    signInUser(page, user),
  ]);
  await shareNode(otherOwner, user, sharedLight.node, { accessLevel: 'view' });
  reportDayOfSamples(sensor.board);
  offlineLight.board.resetWifi();
  await auditScreen(page, 'devices', /1\soffline/);

  for (const [screenName, deviceName, expectedText] of [
    ['device-light', 'Floor lamp', 'Brightness'],
    ['device-sensor', 'Temperature Sensor', /Low \d/],
    ['device-offline', LONG_NAME, 'Check its power'],
    ['device-view-only', 'Porch light', 'but not control it'],
  ]) {
    await openDevice(page, deviceName);
    await auditScreen(page, screenName, expectedText);
    await pressButton(page, 'Back');
  }

  await openDevice(page, 'Irrigation');
  await page.getByRole('button', { name: 'Water now' }).scrollIntoViewIfNeeded();
  await auditScreen(page, 'device-all-controls', 'Frost limit');
  await auditDialog(page, 'device-dropdown', 'Mode, Auto', 'Eco');
  await pressButton(page, 'Back');

  await page.route('/api/nodes/*/writes', (route) => route.abort(), { times: 1 });
  await getTile(page, 'Floor lamp').getByRole('switch').click();
  await auditScreen(page, 'snackbar', "Couldn't turn off Floor lamp");

  await pressButton(page, 'Search devices');
  await page.getByRole('searchbox').fill('Cellar');
  await auditScreen(page, 'devices-no-match', 'No matching devices');
  await pressButton(page, 'Show all devices');
  await page.context().setOffline(true);
  await auditScreen(page, 'devices-no-connection', 'No connection');
  await page.context().setOffline(false);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(getTile(page, 'Floor lamp').getByRole('switch')).toBeEnabled();
  await openDevice(page, 'Floor lamp');
  await expectAccessiblePage(page);
  await page.screenshot({ path: test.info().outputPath('desktop', 'device-pane.png') });
});

test('the node screens are accessible', async ({ page, user, addNode }) => {
  await Promise.all([
    signInUser(page, user),
    addNode(user, { model: 'multi-device' }, { name: 'Kitchen hub', room: 'Kitchen' }),
  ]);
  await auditScreen(page, 'devices-group', 'Kitchen hub');
  await openDevice(page, 'Fan');
  await pressButton(page, 'Node details');
  await auditScreen(page, 'node', 'Devices on this node');
  await auditDialog(page, 'node-name', /^Name/, 'Rename');
  await auditDialog(page, 'node-room', /^Room/, 'Change room');
  await auditDialog(page, 'node-wifi', 'Change Wi-Fi', 'Pick the new network');
  await auditDialog(page, 'node-time-zone', /^Time zone/, 'Your time zone');
  await auditDialog(page, 'node-factory-reset', 'Factory reset', 'Erase Kitchen hub?');
  await auditDialog(page, 'node-removal', 'Remove node', 'Remove Kitchen hub?');
  await pressButton(page, /^Time zone/);
  await page.getByRole('dialog').getByRole('searchbox').fill('america');
  await auditScreen(page, 'node-time-zone-search', 'America/');
});

test('the empty states are accessible', async ({ page, user }) => {
  await signInUser(page, user);
  await auditScreen(page, 'devices-empty', 'No devices yet');
  await pressButton(page, /^Sharing requests/);
  await auditScreen(page, 'requests-empty', 'No pending requests');
  await pressButton(page, /^Notifications/);
  await auditScreen(page, 'notifications-empty', 'No notifications');
  await page.goBack();
  await page.goBack();
  await openTab(page, 'Automations');
  await openTab(page, 'Scenes');
  await auditScreen(page, 'scenes-empty', 'No scenes yet');
  await openTab(page, 'Activity');
  await auditScreen(page, 'activity-empty', 'No activity yet');
  await openTab(page, 'Settings');
  await pressButton(page, /^Share several devices/);
  await auditScreen(page, 'share-devices-empty', 'Nothing to share yet');
});

test('the loading and error states are accessible', async ({ page, user, consoleMonitor }) => {
  consoleMonitor.allowError(NETWORK_ERROR_PATTERN);
  await page.route('/api/**', () => undefined);
  await page.routeWebSocket('/api/events', () => undefined);
  const deferredScript = page.waitForResponse(DEFERRED_SCRIPT_PATTERN);
  await signInUser(page, user);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await auditScreen(page, 'devices-loading', 'Devices');

  await (await deferredScript).finished();
  await page.route('/api/**', (route) => route.abort());
  await page.context().setOffline(true);
  await auditScreen(page, 'devices-error', 'load your devices');
  await openTab(page, 'Automations');
  await openTab(page, 'Scenes');
  await auditScreen(page, 'scenes-error', 'Retry');
  await openTab(page, 'Activity');
  await auditScreen(page, 'activity-error', 'Retry');
  await openTab(page, 'Settings');
  await pressButton(page, /^Sessions/);
  await auditScreen(page, 'sessions-error', 'load your sessions');
});
