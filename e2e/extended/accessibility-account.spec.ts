import { createCredentials, submitSignIn } from '../support/account-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { fillFields, openTab, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';
import { buildLightNames } from '../support/sharing-steps';

test('the signed-out screens are accessible', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowHttpRefusal(401, '/auth/signin');
  const { email, password } = createCredentials();
  await page.goto('/unknown-page');
  await auditScreen(page, 'not-found', 'Page not found');
  await pressButton(page, 'Sign in');
  await auditScreen(page, 'sign-in', 'Forgot password?');
  await submitSignIn(page, { email, password });
  await auditScreen(page, 'sign-in-refused', 'Wrong e-mail or password');

  await pressButton(page, 'Forgot password?');
  await auditScreen(page, 'password-reset', 'Reset your password');
  await pressButton(page, 'Send code');
  await auditScreen(page, 'password-reset-code', 'Check your e-mail');
  await page.goBack();

  await pressButton(page, 'Sign up');
  await fillFields(page, { 'Confirm password': password, Password: 'short' });
  await pressButton(page, 'Sign up');
  await auditScreen(page, 'sign-up-invalid', "The passwords don't match");
  await fillFields(page, { Password: password });
  await pressButton(page, 'Sign up');
  await auditScreen(page, 'sign-up-code', 'Check your e-mail');
});

test('the screen of a server without mail is accessible', async ({ page }) => {
  await page.route('/api/server-info', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), canSendEmail: false } });
  });
  await page.goto('/sign-up');
  await auditScreen(page, 'mail-unavailable', "This server can't send e-mail");
});

test('the crash screen is accessible, and Retry leaves it', async ({
  page,
  user,
  consoleMonitor,
}) => {
  consoleMonitor.allowError(/not valid as a React child|React error #31/);
  // React cannot render an object as the name of a session.
  const session = { id: 'session', clientName: {}, lastUsedAt: new Date(), isCurrent: true };
  await page.route(
    '/api/account/sessions',
    (route) => route.fulfill({ json: { sessions: [session] } }),
    { times: 1 },
  );
  await signInUser(page, user);
  await openTab(page, 'Settings');
  await pressButton(page, /^Sessions/);
  await auditScreen(page, 'crash', 'This screen stopped working');
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: /^(Devices|Sessions)$/ })).toBeVisible();
});

test('the settings are accessible', async ({ page, user, addNode }) => {
  await Promise.all([signInUser(page, user), addNode(user, {}, buildLightNames('Floor lamp'))]);
  await openTab(page, 'Settings');
  await auditScreen(page, 'settings', 'Signed in as');
  await auditDialog(page, 'server-code', /^Server/, 'Connect another phone');

  await pressButton(page, 'Change password');
  await auditScreen(page, 'change-password', 'Current password');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sessions/);
  await auditScreen(page, 'sessions', 'This device');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await auditScreen(page, 'delete-account', 'will be released');
  await auditDialog(page, 'delete-account-confirmation', 'Delete account', 'Delete your account?');
});
