import { CODE_RESEND_COOLDOWN_MS } from '@sdc/contracts';
import {
  createCredentials,
  expectSignInScreen,
  startSignUp,
  submitSignIn,
} from '../support/account-steps';
import { getTile } from '../support/device-steps';
import { expect, test } from '../support/fixtures';
import { dropNextResponse, fillFields, pressButton } from '../support/page-steps';
import { buildLightNames, shareNode } from '../support/sharing-steps';

async function openSetting(page, name) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a code can be sent again after the cooldown, and pasted with a space', async ({
  page,
  readMailedCode,
}) => {
  const credentials = createCredentials();
  await page.clock.install();
  await startSignUp(page, credentials);
  await readMailedCode(credentials.email);
  await expect(page.getByText(/^Resend code in \d+ s$/)).toBeVisible();

  await page.clock.fastForward(CODE_RESEND_COOLDOWN_MS);
  await pressButton(page, 'Resend code');
  await expect(page.getByText('New code sent')).toBeVisible();

  const code = await readMailedCode(credentials.email);
  await fillFields(page, { 'Verification code': `${code.slice(0, 3)} ${code.slice(3)}` });
  await pressButton(page, 'Confirm');
  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a sign-up outlasts a reload and a lost response', async ({
  page,
  readMailedCode,
  consoleMonitor,
}) => {
  consoleMonitor.allowError(/ERR_CONNECTION_RESET/);
  consoleMonitor.allowHttpRefusal(400, '/auth/verify');
  const { email, password } = createCredentials();
  await startSignUp(page, { email, password });
  await page.reload();
  await dropNextResponse(page, '/auth/verify');

  await fillFields(page, { 'Verification code': await readMailedCode(email), Password: password });
  await pressButton(page, 'Confirm');
  await expect(page.getByText("Can't reach sign-in")).toBeVisible();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('No devices yet')).toBeVisible();
});

test("the router's sitemap is not served", async ({ page }) => {
  await page.goto('/_sitemap');
  await expect(page.getByText('Page not found').first()).toBeVisible();
});

test('a password change signs out the other browser, as does revoking its session', async ({
  user,
  openSignedInPage,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpRefusal(403, '/api/account/password');
  consoleMonitor.allowHttpRefusal(401, '/auth/refresh');
  const password = 'second-password-2';
  const [page, otherPage] = await Promise.all([openSignedInPage(user), openSignedInPage(user)]);

  await openSetting(page, 'Change password');
  await fillFields(page, {
    'Current password': 'wrong-password-1',
    'New password': password,
    'Confirm new password': password,
  });
  await pressButton(page, 'Change password');
  await expect(page.getByText("That isn't your current password")).toBeVisible();
  await fillFields(page, { 'Current password': user.password });
  await pressButton(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();

  await submitSignIn(otherPage, { email: user.email, password });
  await expect(otherPage.getByText('No devices yet')).toBeVisible();

  await openSetting(page, 'Sessions');
  const revokeButtons = page.getByRole('button', { name: /^Sign out Browser/ });
  await expect(page.getByText('This device')).toBeVisible();
  await expect(revokeButtons).toHaveCount(1);
  await revokeButtons.click();
  await expect(revokeButtons).toHaveCount(0);
  await expectSignInScreen(otherPage);
});

test('deleting the account lists its nodes and takes them from its guests', async ({
  user,
  createUser,
  addNode,
  openSignedInPage,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpRefusal(401, '/auth/');
  const guest = await createUser();
  const { node } = await addNode(user, {}, buildLightNames('Floor lamp'));
  await shareNode(user, guest, node);
  const [page, guestPage] = await Promise.all([openSignedInPage(user), openSignedInPage(guest)]);
  await expect(getTile(guestPage, 'Floor lamp')).toBeVisible();

  await openSetting(page, 'Delete account');
  await expect(page.getByRole('heading', { name: '1 node will be released' })).toBeVisible();
  await expect(page.getByText(`${guest.email} will lose access`)).toBeVisible();
  await pressButton(page, 'Delete account');
  await fillFields(page.getByRole('dialog'), { Password: user.password });
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(guestPage.getByText('No devices yet')).toBeVisible();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await submitSignIn(page, user);
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
});
