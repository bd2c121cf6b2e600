import { expect } from '@playwright/test';
import { openNodeDetail } from './device-steps';
import { expectHeading, fillFields, pressButton } from './page-steps';

/** Returns the `nodeChanges` that give a light's node and its only device the same name. */
export function buildLightNames(name, room) {
  return { name, room, devices: [{ name: 'Light', displayName: name }] };
}

/** Shares `node` through the API, as if `guest` had accepted a request. */
export async function shareNode(owner, guest, node, terms) {
  const { id } = await owner.api.createShareRequest({
    body: { nodeIds: [node.id], toEmail: guest.email, ...terms },
  });
  await guest.api.acceptShareRequest({ params: { id } });
}

export async function openNodeSharing(page, deviceName) {
  await openNodeDetail(page, deviceName);
  await pressButton(page, /^Sharing/);
  await expect(page.getByRole('heading', { name: 'People with access' })).toBeVisible();
}

export async function submitShareForm(scope, email) {
  await fillFields(scope, { 'Share with': email });
  await pressButton(scope, 'Share');
}

export async function openSharingRequests(page) {
  await pressButton(page, /^Sharing requests/);
  await expect(page.getByRole('tab', { name: 'Incoming' })).toBeVisible();
}

export async function openNotifications(page) {
  await openSharingRequests(page);
  await pressButton(page, /^Notifications/);
  await expectHeading(page, 'Notifications');
}

/** `email` is that of the other party. */
export function getRequestCard(page, email) {
  return page.getByRole('group', { name: email });
}
