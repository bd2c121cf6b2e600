import { profileNameSchema } from '@sdc/dev/simulator/board/firmware-profiles';
import {
  connectBoard,
  expectProvisionedBoard,
  getNetworkRow,
  joinHomeNetwork,
  openScanner,
  startProvisioning,
  submitPop,
  submitWifiPassword,
} from '../support/add-device-steps';
import { expect, expectAccessiblePage, HOME_NETWORK } from '../support/fixtures';
import { expectHeading, getTextField, pressButton } from '../support/page-steps';
import { test } from '../support/provisioning-fixtures';

const BOARD_VARIANTS = [
  ...profileNameSchema.options.flatMap((profile) =>
    ['ble', 'softap'].map((transport) => [`${profile} over ${transport}`, { profile, transport }]),
  ),
  ['security 0', { firmware: { securityVersion: 0 } }],
  ['security 2 with a constant IV', { firmware: { securityPatchVersion: 0 } }],
  ['a compact QR code', { firmware: { qrFormat: 'compact' } }],
  ['a board without a code', { profile: 'arduino', firmware: { hasPop: false } }],
  ['an unclaimed hotspot board', { transport: 'softap', identity: 'unclaimed' }],
];

for (const [title, boardOptions] of BOARD_VARIANTS) {
  test(`provisions ${title}`, async ({ page, user, addBoard }) => {
    const board = await addBoard(boardOptions);
    await startProvisioning(page, board);
    await expectProvisionedBoard(page, user, board);
  });
}

test('provisions over a hotspot that the user joined', async ({ page, user, addBoard }) => {
  const board = await addBoard({ transport: 'softap' });
  await openScanner(page);
  await pressButton(page, "I don't have a QR code");
  await page.getByRole('radio', { name: 'Wi-Fi hotspot' }).click();
  await expect(page.getByText("Join the device's hotspot")).toBeVisible();
  await expectAccessiblePage(page);

  await pressButton(page, 'Continue');
  await submitPop(page, board.flash.pop);
  await joinHomeNetwork(page);
  await expectProvisionedBoard(page, user, board);
});

test('sends a typed 32-byte SSID unchanged to a board that cannot scan', async ({
  page,
  user,
  addBoard,
}) => {
  const credentials = { ssid: 'é'.repeat(16), password: '100%s%d+a&b=c' };
  const board = await addBoard({
    firmware: { hasWifiScan: false },
    networks: [{ ...HOME_NETWORK, ...credentials }],
  });
  await connectBoard(page, board);

  await getTextField(page, 'Network name').fill('Elsewhere');
  await submitWifiPassword(page, credentials.password);
  await expect(page.getByText('Network not found', { exact: true })).toBeVisible();

  await getTextField(page, 'Network name').fill(credentials.ssid);
  await pressButton(page, 'Connect');
  await expectProvisionedBoard(page, user, board);
  expect(board.flash.nvs.wifi).toEqual(credentials);
});

test('Add another ignores the previous code and reuses the network', async ({
  page,
  user,
  addBoard,
  showQrCode,
}) => {
  const [firstBoard, secondBoard] = [await addBoard(), await addBoard()];
  await showQrCode(page, firstBoard.qrPayload);
  await openScanner(page);
  await joinHomeNetwork(page);
  await pressButton(page, 'Add another');
  await expect(page.getByText(`You already scanned ${firstBoard.name}`)).toBeVisible();
  await expectHeading(page, 'Scan the QR code');

  await showQrCode(page, secondBoard.qrPayload);
  await expect(getNetworkRow(page, HOME_NETWORK.ssid)).toBeChecked();
  await pressButton(page, 'Connect');
  await expectProvisionedBoard(page, user, secondBoard);
  await expect(page.getByText('Added', { exact: true })).toHaveCount(2);
  await expectAccessiblePage(page);
});
