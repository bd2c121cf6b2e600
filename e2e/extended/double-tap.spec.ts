import { HOME_NETWORK } from '@sdc/dev/simulator/board/wifi-networks';
import { connectBoard, getNetworkRow } from '../support/add-device-steps';
import { getTile, openNodeDetail } from '../support/device-steps';
import { expect } from '../support/fixtures';
import { getButton, getTextField, pressButton } from '../support/page-steps';
import { test } from '../support/sharing-fixtures';
import { getRequestCard, openSharingRequests } from '../support/sharing-steps';

const TAP_INTERVAL_MS = 400;

/** Taps twice at the centre of `control`. The page's clock advances only between the taps. */
async function tapTwice(control, waitForFirstResult) {
  const page = control.page();
  // The fake clock cannot cancel the removal timer of an earlier tap's guard.
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(TAP_INTERVAL_MS / 2);
  await waitForFirstResult();
  await page.clock.runFor(TAP_INTERVAL_MS / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
}

test('a double tap neither confirms nor closes the dialog that it opens', async ({ household }) => {
  const { ownerPage } = household;
  await openNodeDetail(ownerPage, 'Floor lamp');
  const dialog = ownerPage.getByRole('dialog', { name: 'Remove Floor lamp?' });

  await tapTwice(getButton(ownerPage, /^Remove node/), () => expect(dialog).toBeVisible());

  await pressButton(dialog, 'Cancel');
  await expect(getButton(ownerPage, /^Remove node/)).toBeVisible();
});

test('a double tap accepts only one sharing request', async ({ household, addNode }) => {
  const { owner, guest, node, guestPage } = household;
  const { node: secondNode } = await addNode(owner, {});
  for (const { id } of [node, secondNode]) {
    await owner.api.createShareRequest({ body: { nodeIds: [id], toEmail: guest.email } });
  }
  await openSharingRequests(guestPage);
  const cards = getRequestCard(guestPage, owner.email);
  await expect(cards).toHaveCount(2);

  await tapTwice(getButton(cards.first(), /^Accept/), () => expect(cards).toHaveCount(1));

  await pressButton(cards, /^Decline/);
  await expect(guestPage.getByRole('alert')).toContainText(/declined/i);
});

test('a double tap on Connect does not cancel the set-up', async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const [page, board] = await Promise.all([openSignedInPage(user), addBoard()]);
  board.faults.injectFault({ step: 'credentials', type: 'noResponse' });
  await connectBoard(page, board);
  await getNetworkRow(page, HOME_NETWORK.ssid).click();
  await getTextField(page, 'Wi-Fi password').fill(HOME_NETWORK.password);
  const cancelButton = getButton(page, 'Cancel');

  await tapTwice(getButton(page, 'Connect'), () => expect(cancelButton).toBeVisible());

  await expect(cancelButton).toBeVisible();
});

test('a switch takes both taps of a double tap', async ({ household }) => {
  const powerSwitch = getTile(household.ownerPage, 'Floor lamp').getByRole('switch');
  const checked = await powerSwitch.isChecked();

  await tapTwice(powerSwitch, () => expect(powerSwitch).toBeChecked({ checked: !checked }));

  await expect(powerSwitch).toBeChecked({ checked });
});
