import {
  getNetworkRow,
  importDeviceList,
  openScanner,
  pasteCode,
  startProvisioning,
  submitPop,
  submitWifiPassword,
} from '../support/add-device-steps';
import { getTile } from '../support/device-steps';
import { expect, HOME_NETWORK, signInUser, test } from '../support/fixtures';
import { getTextField, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';

test('the steps of Add device are accessible', async ({ page, user, addBoard, showQrCode }) => {
  const board = await addBoard({ profile: 'arduino' });
  await signInUser(page, user);
  await openScanner(page);
  await auditScreen(page, 'add-camera-denied', 'The camera is used only');
  await auditDialog(page, 'add-paste', 'Paste a code', 'QR code text');

  await pressButton(page, "I don't have a QR code");
  await page.getByRole('radio', { name: 'Wi-Fi hotspot' }).click();
  await auditScreen(page, 'add-hotspot', "Join the device's hotspot");
  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await auditScreen(page, 'add-search', board.name);
  await pressButton(page, board.name);
  await auditScreen(page, 'add-device-code', 'Enter the device code');
  await submitPop(page, board.flash.pop);
  await auditScreen(page, 'add-networks', 'Join other network');
  await getNetworkRow(page, HOME_NETWORK.ssid).click();
  await submitWifiPassword(page);
  await auditScreen(page, 'add-success', 'Success');

  await showQrCode(page, null);
  await pressButton(page, 'Add another');
  await auditScreen(page, 'add-scanner', 'Scan the QR code');
  const faultyBoard = await addBoard();
  await pasteCode(page, faultyBoard.qrPayload);
  await submitWifiPassword(page, 'mistyped-password');
  await auditScreen(page, 'add-wrong-password', 'Wrong password');
  faultyBoard.faults.injectFault({ step: 'status', type: 'noResponse' });
  await submitWifiPassword(page);
  await auditScreen(page, 'add-progress', 'Setting up your device');
  await pressButton(page, 'Close');

  const unreachableBoard = await addBoard();
  unreachableBoard.faults.injectFault({ step: 'connect', type: 'linkDrop', isPersistent: true });
  await openScanner(page);
  await pasteCode(page, unreachableBoard.qrPayload);
  await auditScreen(page, 'add-failure', 'Device not found');
});

test('an unfinished set-up is accessible', async ({ page, user, addBoard }) => {
  const board = await addBoard({ hasInternet: false });
  await signInUser(page, user);
  await startProvisioning(page, board);
  await expect.poll(() => board.getStatus()).toBe('connectingToServer');
  await pressButton(page, 'Close');
  await auditScreen(page, 'unfinished-tile', 'Set-up not finished');
  await getTile(page, 'New device').click();
  await auditScreen(page, 'unfinished-node', "It hasn't connected yet");

  board.setInternetAccess(true);
  await expect(page.getByText('Set-up not finished')).toHaveCount(0);
});

test('the steps of Add several are accessible', async ({ page, user, addBoard, showQrCode }) => {
  const boards = [await addBoard(), await addBoard()];
  boards[1].faults.injectFault({ step: 'credentials', type: 'linkDrop', isPersistent: true });
  await signInUser(page, user);
  await showQrCode(page, null);
  await openScanner(page);
  await pressButton(page, 'Add several');
  await getTextField(page, 'Name pattern').fill('Lamp {nn}');
  await page.getByRole('radio', { name: 'Type the network name' }).click();
  await auditScreen(page, 'batch-settings', 'Set up many at once');
  await pressButton(page, 'Continue');
  await getTextField(page, 'Network name').fill(HOME_NETWORK.ssid);
  await getTextField(page, 'Wi-Fi password').fill(HOME_NETWORK.password);
  await auditScreen(page, 'batch-network', 'Network name');
  await pressButton(page, 'Continue');

  await auditScreen(page, 'batch-empty', 'Scan the first device');
  await auditDialog(page, 'batch-search', 'Search nearby', boards[0].name);
  await auditDialog(page, 'batch-import', 'Import a list', 'Device list');
  await importDeviceList(
    page,
    boards.map((board) => board.qrPayload),
  );
  await auditScreen(page, 'batch-queue', '1 of 2 added · 1 failed');
  await auditDialog(page, 'batch-failure', `Details of ${boards[1].name}`, 'Connection lost');
});

test('the simulator page is accessible', async ({ page, stack, addBoard }) => {
  const board = await addBoard();
  await page.goto(stack.simulatorUrl);
  await auditScreen(page, 'simulator', board.name);
});
