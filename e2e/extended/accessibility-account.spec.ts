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
  await page.reload();
  await auditScreen(page, 'sign-up-code-restored', 'Start again with a new code');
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

test("an administrator's token form is accessible", async ({ page, stack }) => {
  await signInUser(page, await stack.createAdmin());
  await page.goto('/settings/tokens');
  await pressButton(page, 'New token');
  await page.getByRole('radio', { name: /^Can update firmware/ }).click();
  await auditScreen(page, 'token-form-firmware', 'to any node of this server');
});

test('the API token screens are accessible', async ({ page, user, addNode }) => {
  await Promise.all([signInUser(page, user), addNode(user, {}, buildLightNames('Floor lamp'))]);
  await openTab(page, 'Settings');
  await pressButton(page, /^API tokens/);
  await auditScreen(page, 'tokens-empty', 'No API tokens');
  const expiresAt = '2100-01-01T00:00:00Z';
  await user.api.createApiToken({ body: { name: 'W'.repeat(64), scopes: ['control'], expiresAt } });

  await pressButton(page, 'New token');
  await fillFields(page, { Name: 'Grafana' });
  await page.getByRole('radio', { name: 'Only selected devices' }).click();
  await page.getByRole('checkbox', { name: /^Floor lamp/ }).click();
  await auditScreen(page, 'token-devices', '1 device selected');
  await pressButton(page, 'Done');
  await auditScreen(page, 'token-form', 'Create token');
  await pressButton(page, 'Create token');
  await auditScreen(page, 'token-created', 'Copy it now');

  await pressButton(page, 'Done');
  await pressButton(page.getByRole('dialog'), 'Leave');
  await auditScreen(page, 'tokens', 'Never used');
  await auditDialog(page, 'token-revocation', 'Revoke Grafana', 'Revoke “Grafana”?');
});
