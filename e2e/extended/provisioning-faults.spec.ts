import {
  expectProvisionedBoard,
  joinHomeNetwork,
  openScanner,
  pasteCode,
  startProvisioning,
  submitPop,
  submitWifiPassword,
} from '../support/add-device-steps';
import { expect, expectAccessiblePage, test as base } from '../support/fixtures';
import { expectHeading, getTextField, pressButton } from '../support/page-steps';

/** Longer than the 30 s after which the app gives up on a request or an association. */
const STEP_TIMEOUT = { timeout: 45_000 };

const test = base.extend({
  /** `connectBoard(fault, boardOptions?)` pastes the code of a board that has `fault`. */
  connectBoard: ({ user, openSignedInPage, addBoard }, use) =>
    use(async (fault, boardOptions) => {
      const board = await addBoard(boardOptions);
      board.faults.injectFault(fault);
      const page = await openSignedInPage(user);
      await openScanner(page);
      await pasteCode(page, board.qrPayload);
      return { page, board };
    }),
});

for (const [step, type, expectedTitle] of [
  ['connect', 'linkDrop', 'Device not found'],
  ['connect', 'noResponse', "The device didn't answer"],
  ['version', 'linkDrop', 'Connection lost'],
  ['handshake', 'linkDrop', 'Connection lost'],
  ['claim', 'responseLost', 'Connection lost'],
  ['scan', 'linkDrop', 'Connection lost'],
]) {
  test(`Retry recovers from ${type} at ${step}`, async ({ user, connectBoard }) => {
    const { page, board } = await connectBoard({ step, type });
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
  test(`Retry keeps the password after ${type} at ${step}`, async ({ user, connectBoard }) => {
    const { page, board } = await connectBoard({ step, type }, { profile });
    await joinHomeNetwork(page);
    await expectHeading(page, 'Connection lost', STEP_TIMEOUT);
    await pressButton(page, 'Retry');
    await expectProvisionedBoard(page, user, board);
  });
}

test('the server decides the result after linkDrop at status', async ({ user, connectBoard }) => {
  const fault = { step: 'status', type: 'linkDrop' };
  const { page, board } = await connectBoard(fault, { transport: 'softap' });
  await joinHomeNetwork(page);
  await expectProvisionedBoard(page, user, board);
});

test('a corrected password succeeds after linkDrop at reset', async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const board = await addBoard({ profile: 'arduino' });
  const page = await openSignedInPage(user);
  await openScanner(page);
  await pasteCode(page, board.qrPayload);
  await expectHeading(page, 'Choose a network');
  board.faults.injectFault({ step: 'reset', type: 'linkDrop' });
  await joinHomeNetwork(page, 'mistyped-password');
  await expect(page.getByText('Wrong password', { exact: true })).toBeVisible();
  await submitWifiPassword(page);
  await expectProvisionedBoard(page, user, board);
});

test('a wrong code stays editable for Retry', async ({ user, openSignedInPage, addBoard }) => {
  const board = await addBoard();
  const page = await openSignedInPage(user);
  await openScanner(page);
  await pasteCode(page, `NP:${board.name}|mistyped|b`);
  await expectHeading(page, "The code wasn't accepted");
  await expect(getTextField(page, 'Proof-of-possession code')).toHaveValue('mistyped');
  await expectAccessiblePage(page);

  await submitPop(page, board.flash.pop);
  await joinHomeNetwork(page);
  await expectProvisionedBoard(page, user, board);
});

test('Retry succeeds once the network reaches the server', async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const board = await addBoard({ profile: 'arduino', hasInternet: false });
  const page = await openSignedInPage(user);
  await startProvisioning(page, board);
  await expectAccessiblePage(page);
  await expectHeading(page, "The device didn't reach your server", STEP_TIMEOUT);

  board.setInternetAccess(true);
  await pressButton(page, 'Retry');
  await expectProvisionedBoard(page, user, board);
});

test('old firmware asks for a Wi-Fi reset after a wrong password', async ({
  user,
  openSignedInPage,
  addBoard,
}) => {
  const board = await addBoard({ profile: 'esp-idf-4' });
  const page = await openSignedInPage(user);
  await openScanner(page);
  await pasteCode(page, board.qrPayload);
  await joinHomeNetwork(page, 'mistyped-password');
  await expect(page.getByText('Wrong password', { exact: true })).toBeVisible();
  await submitWifiPassword(page);
  await expectHeading(page, 'The device needs a Wi-Fi reset');

  board.resetWifi();
  await pressButton(page, 'Start over');
  await pasteCode(page, board.qrPayload);
  await pressButton(page, 'Connect');
  await expectProvisionedBoard(page, user, board);
});
