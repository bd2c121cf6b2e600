import {
  dragSlider,
  getStoredValue,
  getTile,
  openDevice,
  openNodeDetail,
} from '../support/device-steps';
import { expect, test } from '../support/fixtures';

const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection/;

function getMatchingButton(page, name) {
  return page.getByRole('button', { name });
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('every kind of control writes to the board', async ({ user, addNode, openSignedInPage }) => {
  const { board } = await addNode(user, { model: 'all-controls' });
  const page = await openSignedInPage(user);
  const expectBoardValue = (paramName) =>
    expect.poll(() => board.getParamValue('Irrigation', paramName), { intervals: [50] });
  await openDevice(page, 'Irrigation');
  await expect(page.getByText('IRR-0042')).toBeVisible();
  await expect(page.getByText('Calibration')).toHaveCount(0);

  await getMatchingButton(page, 'Mode, Auto').click();
  await page.getByRole('radio', { name: 'Eco' }).click();
  await expectBoardValue('Mode').toBe('Eco');
  await getMatchingButton(page, 'Zone, 1').click();
  await page.getByRole('radio', { name: '3' }).click();
  await expectBoardValue('Zone').toBe(3);
  await getMatchingButton(page, 'Increase Cycles').click();
  await expectBoardValue('Cycles').toBe(3);
  await page.getByRole('slider', { name: 'Flow rate' }).press('ArrowRight');
  await expectBoardValue('Flow rate').toBeCloseTo(0.4);
  await page.getByRole('slider', { name: 'Indicator colour' }).press('End');
  await expectBoardValue('Indicator colour').toBe(360);

  const numberField = page.getByRole('textbox', { name: 'Frost limit' });
  await numberField.fill('-12,5');
  await numberField.press('Enter');
  await numberField.clear();
  await numberField.press('Enter');
  await expect(numberField).toHaveAccessibleDescription('Enter a number');
  await page.getByRole('textbox', { name: 'Note' }).fill('Beans & peas 🌱');
  await getMatchingButton(page, 'Save Note').click();
  await expectBoardValue('Note').toBe('Beans & peas 🌱');
  await expectBoardValue('Frost limit').toBe(-12.5);

  await page.getByRole('switch', { name: 'Pump' }).click();
  await expectBoardValue('Pump').toBe(true);
  await page.getByRole('switch', { name: 'Power' }).click();
  await expectBoardValue('Power').toBe(false);

  await test.step('a report does not move a slider during a drag', async () => {
    const slider = page.getByRole('slider', { name: 'Spray angle' });
    await dragSlider(slider, 45);
    await expectBoardValue('Spray angle').toBe(45);
    board.node.reportValue('Irrigation', 'Spray angle', 170);
    board.node.reportValue('Irrigation', 'Run count', 616);
    await expect(page.getByText('616', { exact: true })).toBeVisible();
    await expect(slider).toHaveAttribute('aria-valuenow', '45');
    await expect(slider).toHaveAttribute('aria-valuetext', '45');
    await page.mouse.up();
    await expect(slider).toHaveAttribute('aria-valuenow', '170');
  });

  await getMatchingButton(page, 'Water now').click();
  await expect(page.getByText('617', { exact: true })).toBeVisible();
});

test('a device is renamed, put in a room and found', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board } = await addNode(user, { model: 'all-controls' });
  await addNode(user, { model: 'multi-device' }, { room: 'Kitchen' });
  const page = await openSignedInPage(user, { colorScheme: 'dark' });
  const tiles = page.getByRole('group');

  await openDevice(page, 'Irrigation');
  await getMatchingButton(page, 'Name Irrigation').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Café terrace');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Café terrace' })).toBeVisible();
  await expect.poll(() => board.getParamValue('Irrigation', 'Name')).toBe('Café terrace');

  await getMatchingButton(page, 'Node details').click();
  await getMatchingButton(page, 'Room No room').click();
  await page.getByRole('textbox', { name: 'Room' }).fill('Garden');
  await getMatchingButton(page, 'Save').click();
  await expect(getMatchingButton(page, 'Room Garden')).toBeVisible();
  await getMatchingButton(page, 'Back').click();
  await getMatchingButton(page, 'Back').click();

  await expect(tiles).toContainText(['Café terrace', 'Switch', 'Light', 'Fan', 'Temperature']);
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await expect(tiles).toHaveCount(4);
  await getMatchingButton(page, 'Search devices').click();
  await page.getByRole('searchbox').fill(' CAFE');
  await expect(page.getByText('No matching devices')).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(tiles).toHaveText([/Café terrace/]);
});

test('cached devices outlast a lost connection and recover without a reload', async ({
  user,
  addNode,
  openSignedInPage,
  consoleMonitor,
}) => {
  consoleMonitor.allowError(NETWORK_ERROR_PATTERN);
  const { board } = await addNode(user, { model: 'switch' });
  const page = await openSignedInPage(user);
  const tile = getTile(page, 'Switch');
  const powerSwitch = tile.getByRole('switch');
  await expect(powerSwitch).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(tile).toContainText('Was online');
  await expect(powerSwitch).toBeDisabled();
  await powerSwitch.click({ force: true });

  // The server also serves the app, so a cold start needs its files but not its API.
  let isApiReachable = false;
  await page.route(
    ({ pathname }) => /^\/(api|auth)\//.test(pathname),
    (route) => (isApiReachable ? route.continue() : route.abort()),
  );
  await page.routeWebSocket('/api/events', (socket) =>
    isApiReachable ? socket.connectToServer() : socket.close(),
  );
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(powerSwitch).toBeChecked();
  await expect(powerSwitch).toBeDisabled();
  expect(board.getParamValue('Switch', 'Power')).toBe(true);

  board.pressButton();
  isApiReachable = true;
  await expect(page.getByText('No connection')).toBeHidden();
  await expect(powerSwitch).not.toBeChecked();
  await powerSwitch.click();
  await expect.poll(() => board.getParamValue('Switch', 'Power')).toBe(true);
});

for (const isOffline of [false, true]) {
  test(`sign-out clears the cache while ${isOffline ? 'offline' : 'online'}`, async ({
    user,
    addNode,
    openSignedInPage,
    consoleMonitor,
  }) => {
    if (isOffline) consoleMonitor.allowError(NETWORK_ERROR_PATTERN);
    const { node } = await addNode(user, { model: 'switch' });
    const page = await openSignedInPage(user);
    await expect.poll(() => readStorage(page)).toContain(node.id);
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.context().setOffline(isOffline);
    await getMatchingButton(page, 'Sign out').click();
    await expect(getMatchingButton(page, 'Sign in')).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain(node.id);

    await page.context().setOffline(false);
    await page.reload();
    await expect(getMatchingButton(page, 'Sign in')).toBeVisible();
    expect(await readStorage(page)).not.toContain(node.id);
  });
}

test('reload, Back and deep links keep the screen', async ({ user, addNode, openSignedInPage }) => {
  const { node } = await addNode(user, { model: 'multi-device' });
  const page = await openSignedInPage(user);
  const deviceUrl = `/nodes/${node.id}/devices/Temperature%20Sensor`;
  const deviceHeading = page.getByRole('heading', { name: 'Temperature Sensor' });

  await openNodeDetail(page, 'Temperature Sensor');
  await expect(page).toHaveURL(`/nodes/${node.id}`);
  await page.goBack();
  await expect(page).toHaveURL(deviceUrl);
  await page.reload();
  await expect(deviceHeading).toBeVisible();
  await getMatchingButton(page, 'Back').click();
  await expect(getTile(page, 'Fan')).toBeVisible();

  await page.goto('/nodes/unknown/devices/Light');
  await expect(page.getByText('This device is no longer available')).toBeVisible();
  await expect(page).toHaveURL('/');

  await test.step('a wide window keeps its detail pane in the URL', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(page.getByRole('tablist')).toHaveAttribute('aria-orientation', 'vertical');
    await openDevice(page, 'Switch');
    const pane = page.getByRole('complementary', { name: 'Switch' });
    await expect(pane).toBeFocused();
    await expect(page).toHaveURL(`/?nodeId=${node.id}&deviceName=Switch`);
    await page.reload();
    await pane.getByRole('switch', { name: 'Power' }).click();
    await expect(getTile(page, 'Switch')).toContainText('Off');
    await expect.poll(() => getStoredValue(user, node, 'Power')).toBe(false);
    await getMatchingButton(pane, 'Close').click();
    await expect(page).toHaveURL('/');
  });
});
