import {
  connectBoard,
  expectProvisionedBoard,
  joinHomeNetwork,
  pasteCode,
  startProvisioning,
  submitPop,
  submitWifiPassword,
  submitWrongWifiPassword,
} from '../support/add-device-steps';
import { expect, expectAccessiblePage } from '../support/fixtures';
import { expectHeading, getTextField, pressButton } from '../support/page-steps';
import { test } from '../support/provisioning-fixtures';

/** Longer than the app's 30 s timeout for a request or an association. */
const STEP_TIMEOUT = { timeout: 45_000 };

for (const [step, type, expectedTitle] of [
  ['connect', 'linkDrop', 'Device not found'],
  ['connect', 'noResponse', "The device didn't answer"],
  ['version', 'linkDrop', 'Connection lost'],
  ['handshake', 'linkDrop', 'Connection lost'],
  ['claim', 'responseLost', 'Connection lost'],
  ['scan', 'linkDrop', 'Connection lost'],
]) {
  test(`Retry recovers from ${type} at ${step}`, async ({ page, user, addBoard }) => {
    const board = await addBoard();
    board.faults.injectFault({ step, type });
    await connectBoard(page, board);
    await expectHeading(page, expectedTitle, STEP_TIMEOUT);
    await pressButton(page, 'Retry');
    await joinHomeNetwork(page);
    await expectProvisionedBoard(page, user, board);
  });
}

for (const [step, type, profile] of [
  ['association', 'linkDrop', 'esp-idf'],
  ['association', 'responseLost', 'arduino'],
  ['credentials', 'noResponse', 'esp-idf'],
  ['apply', 'linkDrop', 'arduino'],
]) {
  test(`Retry keeps the password after ${type} at ${step}`, async ({ page, user, addBoard }) => {
    const board = await addBoard({ profile });
    board.faults.injectFault({ step, type });
    await connectBoard(page, board);
    await joinHomeNetwork(page);
    await expectHeading(page, 'Connection lost', STEP_TIMEOUT);
    await pressButton(page, 'Retry');
    await expectProvisionedBoard(page, user, board);
  });
}

test('the server decides the result after linkDrop at status', async ({ page, user, addBoard }) => {
  const board = await addBoard({ transport: 'softap' });
  board.faults.injectFault({ step: 'status', type: 'linkDrop' });
  await connectBoard(page, board);
  await joinHomeNetwork(page);
  await expectProvisionedBoard(page, user, board);
});

test('a corrected password succeeds after linkDrop at reset', async ({ page, user, addBoard }) => {
  const board = await addBoard({ profile: 'arduino' });
  await connectBoard(page, board);
  await expectHeading(page, 'Choose a network');
  board.faults.injectFault({ step: 'reset', type: 'linkDrop' });
  await submitWrongWifiPassword(page);
  await submitWifiPassword(page);
  await expectProvisionedBoard(page, user, board);
});

test('a wrong code stays editable for Retry', async ({ page, user, addBoard }) => {
  const board = await addBoard();
  await connectBoard(page, { qrPayload: `NP:${board.name}|mistyped|b` });
  await expectHeading(page, "The code wasn't accepted");
  await expect(getTextField(page, 'Proof-of-possession code')).toHaveValue('mistyped');
  await expectAccessiblePage(page);

  await submitPop(page, board.flash.pop);
  await joinHomeNetwork(page);
  await expectProvisionedBoard(page, user, board);
});

test('set-up continues once the network reaches the server', async ({ page, user, addBoard }) => {
  const board = await addBoard({ profile: 'arduino', hasInternet: false });
  await startProvisioning(page, board);
  await expectAccessiblePage(page);
  await expectHeading(page, "The device didn't reach your server", STEP_TIMEOUT);

  board.setInternetAccess(true);
  await expectHeading(page, 'Success', STEP_TIMEOUT);
  await expectProvisionedBoard(page, user, board);
});

test('old firmware asks for a Wi-Fi reset after a wrong password', async ({
  page,
  user,
  addBoard,
}) => {
  const board = await addBoard({ profile: 'esp-idf-4' });
  await connectBoard(page, board);
  await submitWrongWifiPassword(page);
  await submitWifiPassword(page);
  await expectHeading(page, 'The device needs a Wi-Fi reset');

  board.resetWifi();
  await pressButton(page, 'Start over');
  await pasteCode(page, board.qrPayload);
  await pressButton(page, 'Connect');
  await expectProvisionedBoard(page, user, board);
});
