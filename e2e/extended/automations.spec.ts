import { millisecondsInHour } from 'date-fns/constants';
import { readFile } from 'node:fs/promises';
import { openDevice, openNodeDetail } from '../support/device-steps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/page-steps';

function listStoredEntries(board, serviceName, paramName) {
  return JSON.parse(board.getParamValue(serviceName, paramName));
}

function formatBerlinTime(timeMs) {
  return new Date(timeMs).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Berlin',
    timeStyle: 'short',
  });
}

test('the chart shows reported values and exports them as CSV', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board } = await addNode(user, { model: 'sensor' });
  const sampleTimes = [18, 12, 6].map((hourCount) => Date.now() - hourCount * millisecondsInHour);
  board.node.reportSamples(
    'Temperature Sensor',
    'Temperature',
    [18.5, -2.5, 21].map((value, index) => ({
      epochSeconds: Math.floor(sampleTimes[index] / 1000),
      value,
    })),
  );
  const page = await openSignedInPage(user);
  await openDevice(page, 'Temperature Sensor');
  const card = page.getByRole('region', { name: 'History' });
  const chart = card.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/last day\. Low -2\.5 °C\. High 25/);

  await chart.hover();
  await expect(card.getByText('-2.5 °C', { exact: true })).toBeVisible();
  await expect(card.getByText(`, ${formatBerlinTime(sampleTimes[1])}`)).toBeVisible();
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /^18\.5 °C/);

  await card.getByRole('radio', { name: 'Week' }).click();
  await expect(chart).toHaveAccessibleName(/last week/);
  board.node.reportValue('Temperature Sensor', 'Temperature', 41.5);
  await expect(card).toContainText('High 41.5 °C');

  const downloadEvent = page.waitForEvent('download');
  await getButton(card, 'Export CSV').click();
  const csvText = await readFile(await (await downloadEvent).path(), 'utf8');
  const values = csvText
    .trim()
    .split('\r\n')
    .map((row) => row.split(',')[3]);
  expect(values.slice(0, 5)).toEqual(['value', '18.5', '-2.5', '21', '25']);
  expect(values).toContain('41.5');

  // Clocks in Berlin go forward on this morning, so the last day has 23 hours.
  const timestamp = '2037-03-29T13:00:00.000Z';
  const points = [{ timestamp, value: 20, min: 20, max: 20 }];
  await page.route('**/history?*', (route) =>
    route.fulfill({ json: { points, previousValue: null, offlineIntervals: [] } }),
  );
  await page.clock.setFixedTime(timestamp);
  await card.getByRole('radio', { name: 'Day' }).click();
  await expect(chart).toHaveAttribute('aria-valuetext', /29 Mar 2037, 15:00/);
  await expect(chart).toContainText(['18:00', '00:00', '06:00', '12:00'].join(''));
  await chart.tap({ position: { x: 5, y: 60 } });
  await expect(card.getByText('28 Mar 2037, 15:00')).toBeVisible();
  await page.unrouteAll();

  // The gap must reach the end of the chart although the viewer's clock is ahead of the server's.
  await page.clock.setFixedTime(Date.now() + 48.5 * millisecondsInHour);
  board.resetWifi();
  await card.getByRole('radio', { name: 'Month' }).click();
  await expect(card).toContainText(/Offline for 2 d/);
  await expect(chart).toHaveAttribute('aria-valuetext', /^Offline/);
});

test('a schedule fires in local time while its board is disconnected', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board } = await addNode(user, { model: 'light' });
  const page = await openSignedInPage(user);
  await openDevice(page, 'Light');
  await page.getByRole('button', { name: 'Schedules' }).click();
  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('Asia/Shanghai');
  await getButton(page, 'Use Europe/Berlin').click();
  await expect(page.getByText('Time zone set to Europe/Berlin')).toBeVisible();

  await getButton(page, 'New schedule').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lights out');
  await page.getByLabel('Time', { exact: true }).fill('22:30');
  await page.getByRole('switch', { name: 'Power' }).click();
  await getButton(page, 'Save').click();
  const row = page.getByRole('button', { name: 'Lights out' });
  await expect(row).toContainText('Every day at 22:30 Light: Off');

  board.setInternetAccess(false);
  for (
    let minuteCount = 0;
    minuteCount <= 1500 && board.getParamValue('Light', 'Power');
    minuteCount += 1
  ) {
    board.clock.advanceTime(61_000 - (board.clock.getTime() % 60_000));
  }
  expect(board.getParamValue('Light', 'Power')).toBe(false);
  expect(formatBerlinTime(board.clock.getTime())).toBe('22:30');

  board.setInternetAccess(true);
  board.restartFirmware();
  await expect.poll(() => board.getStatus()).toBe('online');
  const enabledSwitch = page.getByRole('switch', { name: 'Lights out' });
  await enabledSwitch.click();
  await expect(enabledSwitch).not.toBeChecked();
  expect(listStoredEntries(board, 'Schedule', 'Schedules')).toMatchObject([{ enabled: false }]);

  await row.click();
  await getButton(page, 'Delete schedule').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No schedules yet' })).toBeVisible();
  expect(listStoredEntries(board, 'Schedule', 'Schedules')).toEqual([]);
});

test('a scene across three nodes shows the result of each, with one offline', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board: light } = await addNode(user, { model: 'light' }, { name: 'Light' });
  const { board: fan } = await addNode(user, { model: 'fan' }, { name: 'Fan' });
  const { board: relay } = await addNode(user, { model: 'switch' }, { name: 'Switch' });
  const listPowerValues = () => [
    light.getParamValue('Light', 'Power'),
    fan.getParamValue('Fan', 'Power'),
    relay.getParamValue('Switch', 'Power'),
  ];
  // Unlike a power cut, a Wi-Fi reset closes the connection, so the node is offline at once.
  const { wifi } = relay.flash.nvs;
  const restoreWifi = () => relay.writeFlash({ nvs: { ...relay.flash.nvs, wifi } });
  const page = await openSignedInPage(user);
  await page.getByRole('tab', { name: 'Automations' }).click();
  await page.getByRole('tab', { name: 'Scenes' }).click();
  await getButton(page, 'New scene').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
  await getButton(page, 'Choose devices').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, 'Done').click();
  await page.getByRole('group', { name: 'Fan' }).getByRole('switch').click();
  const switchCard = page.getByRole('group', { name: 'Switch' });
  await switchCard.getByRole('switch').click();
  relay.resetWifi();
  await expect(switchCard).toContainText('Offline');

  await getButton(page, 'Save').click();
  const card = page.getByRole('group', { name: 'Evening' });
  await expect(card).toContainText('Switch: Off');

  light.pressButton();
  await expect(card).toContainText('1 offline');
  expect(listPowerValues()).toEqual([false, false, true]);
  await getButton(card, 'Run Evening').click();
  await expect(card.getByRole('listitem')).toHaveText([
    /Switch.*Offline/,
    /Light.*Done/,
    /Fan.*Done/,
  ]);
  expect(listPowerValues()).toEqual([true, true, true]);

  restoreWifi();
  await expect(card).not.toContainText('1 offline');
  await getButton(card, 'Retry').click();
  await expect(page.getByText('Evening ran')).toBeVisible();
  expect(listPowerValues()).toEqual([true, true, false]);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('You ran the scene “Evening”')).toBeVisible();
});

test('the owner changes the time zone, restarts and resets a node', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board } = await addNode(user, { model: 'light' });
  const { wifi } = board.flash.nvs;
  const page = await openSignedInPage(user, { timezoneId: 'Asia/Calcutta' });
  await openNodeDetail(page, 'Light');
  const timeZoneRow = page.getByRole('button', { name: 'Time zone' });
  await getButton(page, 'Use Asia/Kolkata').click();
  await expect(timeZoneRow).toContainText('Asia/Kolkata');

  for (const [query, name, expectedRule] of [
    ['ukraine', 'Europe/Kyiv', /-2.*,M3\.5\.0\/3,M10\.5\.0\/4$/],
    ['utc', 'UTC', /^UTC0$/],
  ]) {
    await timeZoneRow.click();
    await page.getByRole('searchbox', { name: 'City, country or time zone' }).fill(query);
    await page.getByRole('radio', { name }).click();
    await expect(page.getByText(`Time zone set to ${name}`)).toBeVisible();
    await expect(timeZoneRow).toContainText(name);
    expect(board.getParamValue('Time', 'TZ-POSIX')).toMatch(expectedRule);
  }

  async function confirmCommand(name) {
    await getButton(page, name).click();
    await getButton(page.getByRole('dialog'), name).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  board.pressButton();
  await confirmCommand('Restart');
  await expect
    .poll(() => [board.getParamValue('Light', 'Power'), board.getStatus()])
    .toEqual([true, 'online']);

  await confirmCommand('Reset Wi-Fi');
  await expect(getButton(page, 'Factory reset')).toBeDisabled();
  await expect.poll(() => board.isAdvertising()).toBe(true);

  board.writeFlash({ nvs: { ...board.flash.nvs, wifi } });
  await confirmCommand('Factory reset');
  await expect(page.getByRole('heading', { name: 'No devices yet' })).toBeVisible();
  await expect.poll(() => board.isAdvertising()).toBe(true);
});
