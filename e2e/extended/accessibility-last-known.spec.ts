import { getTile, openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

test('a relay whose sketch reports no write can be switched both ways', async ({
  page,
  user,
  addNode,
}) => {
  const firmware = { omitsWriteReports: true };
  const { board } = await addNode(user, { model: 'switch', profile: 'arduino', firmware });
  await signInUser(page, user);
  await getTile(page, 'Switch').getByRole('switch').click();
  await expect(page.getByText('Off was sent, not confirmed')).toBeVisible({ timeout: 30_000 });
  await auditScreen(page, 'devices-sent-not-confirmed', 'Last known: On');
  expect(board.getParamValue('Switch', 'Power')).toBe(false);

  await pressButton(page, 'Turn on Switch');
  await expect.poll(() => board.getParamValue('Switch', 'Power')).toBe(true);
  await pressButton(page, 'Turn off Switch');
  await expect.poll(() => board.getParamValue('Switch', 'Power')).toBe(false);
});

test('values are last known after an outage in which a report expired', async ({
  page,
  user,
  addNode,
}) => {
  test.slow();
  const models = ['light', 'sensor', 'all-controls'];
  const nodes = await Promise.all(models.map((model) => addNode(user, { model })));
  const boards = nodes.map(({ board }) => board);
  await signInUser(page, user);
  for (const board of boards) board.setInternetAccess(false);
  boards[0].pressButton();
  // The server and the boards run on real time, and the firmware keeps a report for 30 s.
  await page.waitForTimeout(31_000);
  for (const board of boards) board.setInternetAccess(true);
  await auditScreen(page, 'devices-last-known', 'Last known: On');

  for (const deviceName of ['Irrigation', 'Light']) {
    await openDevice(page, deviceName);
    await auditScreen(page, `device-last-known-${deviceName.toLowerCase()}`, 'Last known');
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Turn off Light');
  await expect(getTile(page, 'Light').getByRole('switch')).not.toBeChecked();
});

test('cached data looks cached while the server leaves requests unanswered', async ({
  page,
  user,
  addNode,
}) => {
  await addNode(user, { model: 'switch' });
  await signInUser(page, user);
  await expect(getTile(page, 'Switch')).toContainText('Online');
  await page.route(/\/(api|auth)\//, () => undefined);
  await page.routeWebSocket('/api/events', () => undefined);
  await page.reload();
  await auditScreen(page, 'devices-connecting', 'Connecting…');
  await expect(getTile(page, 'Switch')).toContainText('Was online');
  await expect(getTile(page, 'Switch').getByRole('switch')).toBeDisabled();
});
