import {
  connectBoard,
  expectProvisionedBoard,
  getNetworkRow,
  openScanner,
  startProvisioning,
  submitPop,
  submitWifiPassword,
  submitWrongWifiPassword,
} from './support/add-device-steps';
import { getTile } from './support/device-steps';
import { expect, HOME_NETWORK } from './support/fixtures';
import { expectHeading, getTextField, pressButton } from './support/page-steps';
import { test } from './support/provisioning-fixtures';

test('check 3: Valid QR', async ({ page, addBoard, showQrCode }) => {
  const board = await addBoard();
  await showQrCode(page, 'A shopping list');
  await openScanner(page);
  await expect(page.getByText('Not a device provisioning code')).toBeVisible();

  await showQrCode(page, board.qrPayload);

  await expectHeading(page, 'Choose a network');
  await expect(page.getByRole('radio')).toHaveText([
    /Home/,
    /Workshop/,
    /Café Guest/,
    /Office/,
    /Join other network/,
  ]);
});

test('check 4: Manual flow', async ({ page, addBoard }) => {
  const board = await addBoard({ profile: 'arduino' });
  await openScanner(page);
  await expect(page.getByText('The camera is used only to read the QR code')).toBeVisible();

  await pressButton(page, "I don't have a QR code");
  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await pressButton(page, board.name);
  await submitPop(page, board.flash.pop);
  await expect(getNetworkRow(page, HOME_NETWORK.ssid)).toBeVisible();
  await expect(page).toHaveURL('/add-device/setup');

  expect(board.isAdvertising()).toBe(false);
  await page.goBack();
  await expectHeading(page, 'Find your device');
  await expect.poll(() => board.isAdvertising()).toBe(true);
});

test('check 5: Wrong Wi-Fi password', async ({ page, user, addBoard }) => {
  const board = await addBoard();
  await connectBoard(page, board);
  await expectHeading(page, 'Choose a network');
  // From here on, only the session that is already open can reach the board.
  board.faults.injectFault({ step: 'connect', type: 'linkDrop', isPersistent: true });

  await submitWrongWifiPassword(page);
  await expect(getNetworkRow(page, HOME_NETWORK.ssid)).toBeChecked();

  await submitWifiPassword(page);
  await expectProvisionedBoard(page, user, board);
});

test('check 6: Full provisioning', async ({ page, user, addBoard }) => {
  const board = await addBoard();
  await startProvisioning(page, board);
  await expectProvisionedBoard(page, user, board);

  await getTextField(page, 'Name').fill('Floor lamp');
  await getTextField(page, 'Room').fill('Living room');
  await pressButton(page, 'Open device');
  await expectHeading(page, 'Floor lamp');

  await pressButton(page, 'Back');
  await expectHeading(page, 'Devices');
  await expect(getTile(page, 'Floor lamp').getByText('Online', { exact: true })).toBeVisible();
  expect((await user.api.listNodes()).nodes).toMatchObject([{ room: 'Living room' }]);
});
