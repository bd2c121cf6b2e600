import { profileNameSchema } from '@sdc/dev/simulator/board/firmware-profiles';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import {
  getNetworkRow,
  importDeviceList,
  joinHomeNetwork,
  openScanner,
  submitPop,
  submitWifiPassword,
} from '../support/add-device-steps';
import { expect, expectAccessiblePage, HOME_NETWORK, test } from '../support/fixtures';
import { expectHeading, getTextField, pressButton } from '../support/page-steps';

const PROFILES = profileNameSchema.options;

async function openBatchSettings(page) {
  await openScanner(page);
  await pressButton(page, 'Add several');
}

function expectSummary(page, text) {
  return expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 400_000 });
}

/** Unlike `page.goBack`, this does not wait for a navigation, which the page may cancel. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function exportResults(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const text = await readFile(await (await download).path(), 'utf8');
  return { text, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

test('provisions 30 mixed boards with one password, then retries three faulty ones', async ({
  user,
  openSignedInPage,
  addBoard,
  showQrCode,
}) => {
  const boards = await Promise.all(
    Array.from({ length: 30 }, (_value, index) =>
      addBoard({
        profile: PROFILES[index % PROFILES.length],
        transport: index % 7 === 3 ? 'softap' : 'ble',
      }),
    ),
  );
  const faultyBoards = [boards[4], boards[11], boards[21]];
  boards[4].setPower(false);
  boards[11].faults.injectFault({ step: 'credentials', type: 'linkDrop', isPersistent: true });
  boards[21].faults.injectFault({ step: 'claim', type: 'linkDrop', isPersistent: true });

  const page = await openSignedInPage(user);
  await showQrCode(page, null);
  await openBatchSettings(page);
  await getTextField(page, 'Name pattern').fill('Lamp {nn}');
  await getTextField(page, 'Room').fill('Workshop');
  await pressButton(page, 'Continue');
  for (const board of boards) {
    await showQrCode(page, board.qrPayload);
    if (board === boards[0]) await joinHomeNetwork(page);
    await expect(page.getByText(`${board.name} is in the queue`)).toBeVisible();
  }
  await showQrCode(page, null);

  await expectSummary(page, '27 of 30 added · 3 failed');
  await page.getByRole('checkbox', { name: 'Failed only' }).click();
  await expect(page.getByRole('group')).toHaveCount(3);
  await expect(page.getByRole('group', { name: boards[4].name })).toContainText('Device not found');
  await expectAccessiblePage(page);
  expect((await exportResults(page)).rows.filter((row) => row.result !== 'online')).toMatchObject([
    { name: 'Lamp 05', result: 'failed', error: 'device_not_found' },
    { name: 'Lamp 12', result: 'failed', error: 'connection_lost' },
    { name: 'Lamp 22', result: 'failed', error: 'connection_lost' },
  ]);

  for (const board of faultyBoards) {
    board.faults.clearFaults();
    board.setPower(true);
  }
  await pressButton(page, 'Retry failed');
  await expectSummary(page, '30 of 30 added');

  const { text, rows } = await exportResults(page);
  const { nodes } = await user.api.listNodes();
  expect(rows).toHaveLength(30);
  expect(nodes).toHaveLength(30);
  expect(text).not.toContain(HOME_NETWORK.password);
  for (const [index, board] of boards.entries()) {
    const name = `Lamp ${String(index + 1).padStart(2, '0')}`;
    const node = nodes.find(({ id }) => id === board.flash.credentials.nodeId);
    expect(node).toMatchObject({
      name,
      room: 'Workshop',
      online: true,
      devices: [{ displayName: name }],
    });
    expect(rows[index]).toEqual({
      name,
      node_id: expect.stringContaining(node.id),
      firmware_version: expect.stringContaining(node.fwVersion),
      result: 'online',
      error: '',
      duration_seconds: expect.stringMatching(/^\d+$/),
      device_name: board.name,
    });
    expect(text).not.toContain(board.flash.pop);
  }
});

test('a search shares one code, and a wrong password is asked for once', async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const boards = [await addBoard({ pop: 'shared' }), await addBoard({ pop: 'shared' })];
  const boardWithOwnCode = await addBoard();
  const page = await openSignedInPage(user);
  await openBatchSettings(page);
  await page.getByRole('radio', { name: 'Type the network name' }).click();
  await expectAccessiblePage(page);
  await pressButton(page, 'Continue');
  await getTextField(page, 'Network name').fill(HOME_NETWORK.ssid);
  await getTextField(page, 'Wi-Fi password').fill('mistyped-password');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Search nearby');
  await getTextField(page, 'Proof-of-possession code').fill('shared');
  await pressButton(page, 'Add 3 devices');
  await expect(page.getByText('Wrong password', { exact: true })).toBeVisible();
  expect(boards[1].flash.credentials).toBeUndefined();

  await submitWifiPassword(page);
  await expectSummary(page, '2 of 3 added · 1 failed');
  await pressButton(page, `Details of ${boardWithOwnCode.name}`);
  await submitPop(page, boardWithOwnCode.flash.pop);
  await expectSummary(page, '3 of 3 added');
  await pressButton(page, 'Done');
  await expectHeading(page, 'Devices');
});

test("a spreadsheet's CSV file is imported, with its bad row named", async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const board = await addBoard();
  const lines = [
    '\uFEFFDelivery 7;',
    'Name;PoP',
    ';',
    ';abcd1234',
    `${board.name};${board.flash.pop}`,
  ];
  const page = await openSignedInPage(user);
  await openBatchSettings(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import a list');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'boards.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByText('Line 4: the name is missing')).toBeVisible();
  await pressButton(page.getByRole('dialog'), 'Close');
  await joinHomeNetwork(page);
  await expectSummary(page, '1 of 1 added');
});

for (const [exitName, leaveScreen, expectedHeading] of [
  ['Close', (page) => pressButton(page, 'Close'), 'Devices'],
  ["the browser's Back", pressBrowserBack, 'Scan the QR code'],
]) {
  test(`${exitName} asks before it stops a running queue`, async ({
    user,
    openSignedInPage,
    addBoard,
  }) => {
    const board = await addBoard();
    const page = await openSignedInPage(user);
    await openBatchSettings(page);
    await pressButton(page, 'Continue');
    await importDeviceList(page, [board.qrPayload]);
    await getNetworkRow(page, HOME_NETWORK.ssid).click();

    await leaveScreen(page);
    await pressButton(page, 'Keep going');
    await expect(page).toHaveURL('/add-device/several');
    expect(board.isAdvertising()).toBe(false);

    await leaveScreen(page);
    await pressButton(page, 'Stop and leave');
    await expectHeading(page, expectedHeading);
    await expect.poll(() => board.isAdvertising()).toBe(true);
  });
}
