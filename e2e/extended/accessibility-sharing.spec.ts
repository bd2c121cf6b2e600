import { expect, provisionBoard, signInUser, test } from '../support/fixtures';
import { fillFields, openTab, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';
import { buildLightNames, openNodeSharing, shareNode } from '../support/sharing-steps';

function requestShare(owner, recipient, node) {
  return owner.api.createShareRequest({ body: { nodeIds: [node.id], toEmail: recipient.email } });
}

test('sharing, notifications and activity are accessible', async ({
  page,
  user,
  createUser,
  addNode,
}) => {
  const [guest, invitee] = await Promise.all([createUser(), createUser()]);
  const [{ board, node }, guestLight] = await Promise.all([
    addNode(user, {}, buildLightNames('Floor lamp', 'Living room')),
    addNode(guest, {}, buildLightNames('Porch light')),
    signInUser(page, user),
  ]);
  await shareNode(user, guest, node);
  await requestShare(user, invitee, node);
  await requestShare(guest, user, guestLight.node);
  board.pressButton();
  board.node.raiseAlert('The bulb is too hot');

  await pressButton(page, /^Sharing requests/);
  await auditScreen(page, 'requests-incoming', 'Porch light');
  await openTab(page, 'Outgoing');
  await auditScreen(page, 'requests-outgoing', invitee.email);
  await expect(provisionBoard(invitee, board)).rejects.toThrow('status=conflict');
  await pressButton(page, /^Notifications/);
  await auditScreen(page, 'notifications', 'Someone tried to add');
  await auditDialog(page, 'notifications-release', 'Release device', 'Release Floor lamp?');
  await page.goBack();
  await page.goBack();

  await openTab(page, 'Activity');
  await auditScreen(page, 'activity', 'You added Floor lamp');
  await openTab(page, 'Settings');
  await pressButton(page, /^Share several devices/);
  await page.getByRole('checkbox', { name: 'Floor lamp' }).click();
  await auditScreen(page, 'share-devices', '1 device selected');
  await auditDialog(page, 'share-devices-form', 'Continue', 'Share 1 device');
  await pressButton(page, 'Back');

  await openTab(page, 'Devices');
  await openNodeSharing(page, 'Floor lamp');
  await page.getByRole('switch', { name: 'Limited time' }).click();
  await auditScreen(page, 'sharing', 'End date');
  await auditDialog(page, 'sharing-terms', new RegExp(`^${guest.email}`), /^Change access$/);
  await pressButton(page, /^Transfer ownership/);
  await fillFields(page, { 'New owner': guest.email });
  await pressButton(page, 'Continue');
  await auditScreen(page, 'sharing-transfer', 'lose access');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');
  await pressButton(page, 'Activity');
  await auditScreen(page, 'node-activity', 'You added Floor lamp');
});
