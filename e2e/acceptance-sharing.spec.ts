import { getTile } from './support/device-steps';
import { expect } from './support/fixtures';
import { pressButton } from './support/page-steps';
import { test } from './support/sharing-fixtures';
import {
  getRequestCard,
  openNodeSharing,
  openSharingRequests,
  submitShareForm,
} from './support/sharing-steps';

test('check 9: Sharing and accepting', async ({ household, consoleMonitor }) => {
  const { owner, guest, board, ownerPage, guestPage } = household;
  await openNodeSharing(ownerPage, 'Floor lamp');
  await submitShareForm(ownerPage, ` ${guest.email.toUpperCase()} `);

  await pressButton(guestPage, 'Sharing requests, 1 new');
  const card = getRequestCard(guestPage, owner.email);
  await expect(card).toContainText('Floor lamp');
  await expect(card).toContainText('Can view and control');
  await expect(card).toContainText('Request expires in 7 days');
  await pressButton(card, /^Accept/);
  await expect(guestPage.getByText('No pending requests')).toBeVisible();

  await pressButton(guestPage, 'Back');
  await expect(
    guestPage.getByRole('button', { name: 'Sharing requests', exact: true }),
  ).toBeVisible();
  const tile = getTile(guestPage, 'Floor lamp');
  await expect(tile).toContainText('Shared');
  await expect(tile.getByRole('switch')).toBeChecked();
  await tile.getByRole('switch').click();
  await expect.poll(() => board.node.getDevice('Light').getValue('Power')).toBe(false);

  consoleMonitor.allowHttpRefusal(409, '/api/share-requests');
  await expect(ownerPage.getByRole('button', { name: `Remove ${guest.email}` })).toBeVisible();
  await submitShareForm(ownerPage, guest.email);
  await expect(ownerPage.getByText('This person already has access')).toBeVisible();
});

test('check 10: Cancelling a share', async ({ household, consoleMonitor }) => {
  const { owner, guest, ownerPage, guestPage } = household;
  const card = getRequestCard(guestPage, owner.email);
  await openSharingRequests(guestPage);
  await openNodeSharing(ownerPage, 'Floor lamp');
  await submitShareForm(ownerPage, guest.email);
  await expect(card).toBeVisible();

  await pressButton(ownerPage, `Cancel request to ${guest.email}`);
  await expect(card).toBeHidden();
  await expect(guestPage.getByText('No pending requests')).toBeVisible();
  await expect(ownerPage.getByRole('heading', { name: 'Pending requests' })).toBeHidden();

  await test.step('only a pending request blocks a new one', async () => {
    consoleMonitor.allowHttpRefusal(409, '/api/share-requests');
    await submitShareForm(ownerPage, guest.email);
    await expect(ownerPage.getByLabel('Share with')).toBeEmpty();
    await submitShareForm(ownerPage, guest.email);
    await expect(ownerPage.getByText('This person already has a pending request')).toBeVisible();

    await pressButton(card, /^Decline/);
    await expect(card).toBeHidden();
    await pressButton(ownerPage, 'Share');
    await expect(card).toBeVisible();
  });
});

test('check 11: Sharing with an unregistered e-mail', async ({
  user,
  addNode,
  openSignedInPage,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpRefusal(404, '/api/share-requests');
  const [page] = await Promise.all([openSignedInPage(user), addNode(user)]);
  await openNodeSharing(page, 'Light');

  await submitShareForm(page, 'unregistered@example.com');

  await expect(page.getByText('No user with this e-mail')).toBeVisible();
  await expect(page.getByLabel('Share with')).toHaveValue('unregistered@example.com');
  expect(await user.api.listShareRequests()).toEqual({ incoming: [], outgoing: [] });
});
