import { exportWebApp } from '@sdc/dev/stack/expo-cli';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  expectProvisionedBoard,
  importDeviceList,
  joinHomeNetwork,
  openScanner,
  submitPop,
} from '../support/add-device-steps';
import { emulateBluetoothBoards } from '../support/bluetooth-emulation';
import { expect, expectAccessiblePage, signInUser, test as baseTest } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';

const APP_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));

const test = baseTest.extend({
  stackOptions: [
    async ({ stackOptions }, use) => {
      const webAppDirectory = await mkdtemp(join(tmpdir(), 'sdc-production-app-'));
      await exportWebApp(webAppDirectory, APP_DIRECTORY);
      await use({ ...stackOptions, metroUrl: undefined, webAppDirectory });
      await rm(webAppDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  // Bypasses the development gateway, so the page reaches neither the simulator nor its routes.
  baseURL: ({ stack }, use) => use(stack.serverUrl),
});

test('the production web app provisions over Web Bluetooth', async ({
  page,
  user,
  addBoard,
  showQrCode,
}) => {
  const boards = [await addBoard(), await addBoard({ identity: 'flashed' }), await addBoard()];
  const [scannedBoard, searchedBoard, queuedBoard] = boards;
  await signInUser(page, user);
  await emulateBluetoothBoards(page, boards);

  await test.step('from a QR code, after confirming the claim', async () => {
    await showQrCode(page, scannedBoard.qrPayload);
    await openScanner(page);
    await expectHeading(page, `Connect to ${scannedBoard.name}`);
    await showQrCode(page, null);
    await pressButton(page, 'Connect');
    await expect(page.getByRole('dialog')).toContainText(
      'Standard firmware connects only to port 443',
    );
    await expectAccessiblePage(page);
    expect(scannedBoard.flash.credentials).toBeUndefined();
    await pressButton(page, 'Register anyway');
    await joinHomeNetwork(page);
    await expectProvisionedBoard(page, user, scannedBoard);
  });

  await test.step("from the browser's chooser, since a hotspot is unavailable", async () => {
    await pressButton(page, 'Add another');
    await pressButton(page, "I don't have a QR code");
    await page.getByRole('radio', { name: 'Wi-Fi hotspot' }).click();
    await expectHeading(page, "Hotspot setup isn't available here");
    await page.getByRole('radio', { name: 'Bluetooth' }).click();
    await page.getByRole('textbox', { name: 'Name starts with' }).fill(searchedBoard.name);
    await pressButton(page, 'Search');
    await submitPop(page, searchedBoard.flash.pop);
    await pressButton(page, 'Connect');
    await expectProvisionedBoard(page, user, searchedBoard);
  });

  await test.step('from a queue whose row asks for the tap', async () => {
    await pressButton(page, 'Add another');
    await pressButton(page, 'Add several');
    await pressButton(page, 'Continue');
    await importDeviceList(page, [queuedBoard.qrPayload]);
    await pressButton(page, `Connect ${queuedBoard.name}`);
    await pressButton(page, 'Register anyway');
    await expect(page.getByRole('group', { name: queuedBoard.name })).toContainText('Online');
  });
});
