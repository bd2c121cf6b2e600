import { expect } from '@playwright/test';
import { HOME_NETWORK } from '@sdc/dev/simulator/board/wifi-networks';
import { expectHeading, getTextField, pressButton } from './page-steps';

export function getNetworkRow(page, ssid) {
  return page.getByRole('radio', { name: `${ssid},` });
}

/** Starts on Devices, which has a second Add device button while it is empty. */
export async function openScanner(page) {
  await page.getByRole('button', { name: 'Add device' }).first().click();
  await expectHeading(page, 'Add device');
}

export async function pasteCode(page, qrPayload) {
  await pressButton(page, 'Paste a code');
  await getTextField(page, 'QR code text').fill(qrPayload);
  await pressButton(page, 'Continue');
}

export async function submitPop(page, pop) {
  await getTextField(page, 'Proof-of-possession code').fill(pop);
  await page.keyboard.press('Enter');
}

export async function submitWifiPassword(page, password = HOME_NETWORK.password) {
  await getTextField(page, 'Wi-Fi password').fill(password);
  await pressButton(page, 'Connect');
}

export async function joinHomeNetwork(page, password) {
  await getNetworkRow(page, HOME_NETWORK.ssid).click();
  await submitWifiPassword(page, password);
}

export async function submitWrongWifiPassword(page) {
  await joinHomeNetwork(page, 'mistyped-password');
  await expect(page.getByText('Wrong password', { exact: true })).toBeVisible();
}

/** Goes from Devices up to the submitted code of the board. */
export async function connectBoard(page, { qrPayload }) {
  await openScanner(page);
  await pasteCode(page, qrPayload);
}

/** Goes from Devices up to the submitted Wi-Fi password. */
export async function startProvisioning(page, board) {
  await connectBoard(page, board);
  await joinHomeNetwork(page);
}

export async function expectProvisionedBoard(page, user, board) {
  await expectHeading(page, 'Success');
  const { nodes } = await user.api.listNodes();
  expect(nodes.find(({ id }) => id === board.flash.credentials.nodeId)).toMatchObject({
    online: true,
    primaryUserId: user.id,
  });
}

export async function importDeviceList(page, lines) {
  await pressButton(page, 'Import a list');
  await getTextField(page, 'Device list').fill(lines.join('\n'));
  await pressButton(page, 'Add to queue');
}
