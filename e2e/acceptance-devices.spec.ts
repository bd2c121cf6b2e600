import {
  dragSlider,
  getStoredValue,
  getTile,
  openDevice,
  openNodeDetail,
} from './support/device-steps';
import { expect, test } from './support/fixtures';
import { shareNode } from './support/sharing-steps';

const OFFLINE_DETECTION_TIMEOUT_MS = 30_000;

test('check 7: Offline status', async ({ user, addNode, openSignedInPage }) => {
  const page = await openSignedInPage(user);
  const { board } = await addNode(user, { model: 'light' });
  const tile = getTile(page, 'Light');
  await expect(tile.getByText('Online', { exact: true })).toBeVisible();
  await expect(tile.getByRole('switch')).toBeEnabled();

  // The socket stays open, so only the server's probe can detect the power loss.
  board.setPower(false);
  await expect(tile.getByText('Offline')).toBeVisible({ timeout: OFFLINE_DETECTION_TIMEOUT_MS });
  await expect(tile.getByRole('switch')).toBeDisabled();

  await openDevice(page, 'Light');
  await expect(page.getByRole('switch', { name: 'Power' })).toBeDisabled();
  await expect(page.getByRole('slider', { name: 'Brightness' })).toBeDisabled();

  board.setPower(true);
  await expect(page.getByRole('switch', { name: 'Power' })).toBeEnabled();
});

test('check 8: Adaptive controls', async ({ user, addNode, openSignedInPage }) => {
  const { board, node } = await addNode(user, { model: 'light' });
  const page = await openSignedInPage(user);
  await openDevice(page, 'Light');
  const slider = page.getByRole('slider', { name: 'Brightness' });
  await expect(page.getByRole('switch', { name: 'Power' })).toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuetext', '25%');

  await dragSlider(slider, 40);
  await page.mouse.up();

  await expect.poll(() => getStoredValue(user, node, 'Brightness')).toBe(40);
  expect(board.getParamValue('Light', 'Brightness')).toBe(40);
  await expect(slider).toHaveAttribute('aria-valuetext', '40%');
});

test('check 12: Removing a node', async ({ user, createUser, addNode, openSignedInPage }) => {
  const { node } = await addNode(user, { model: 'switch' }, { name: 'Hall' });
  const guest = await createUser();
  await shareNode(user, guest, node);
  const [ownerPage, guestPage] = await Promise.all([
    openSignedInPage(user),
    openSignedInPage(guest),
  ]);
  await expect(getTile(guestPage, 'Switch')).toContainText('Shared');
  await openDevice(guestPage, 'Switch');

  await openNodeDetail(ownerPage, 'Switch');
  await ownerPage.getByRole('button', { name: 'Remove node' }).click();
  const dialog = ownerPage.getByRole('dialog', { name: 'Remove Hall?' });
  await expect(dialog).toContainText('reset it to factory settings');
  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(ownerPage.getByText('Hall was removed')).toBeVisible();
  await expect(guestPage.getByText('This device is no longer available')).toBeVisible();
  for (const page of [ownerPage, guestPage]) {
    await expect(page.getByRole('heading', { name: 'No devices yet' })).toBeVisible();
  }
  for (const { api } of [user, guest]) expect(await api.listNodes()).toEqual({ nodes: [] });
});
