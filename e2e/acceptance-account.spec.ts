import { createCredentials, startSignUp, submitSignIn } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { expectHeading, fillFields, pressButton } from './support/page-steps';

test('check 1: Sign-up', async ({ page, readMailedCode }) => {
  const credentials = createCredentials();
  await startSignUp(page, credentials);

  await fillFields(page, { 'Verification code': await readMailedCode(credentials.email) });
  await pressButton(page, 'Confirm');

  await expectHeading(page, 'Devices');
  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('check 2: Password reset', async ({ page, user, readMailedCode, consoleMonitor }) => {
  consoleMonitor.allowHttpRefusal(401, '/auth/signin');
  const newPassword = 'second-password-2';
  await page.goto('/');
  await pressButton(page, 'Forgot password?');
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await fillFields(page, { 'E-mail': user.email });
  await pressButton(page, 'Send code');
  await fillFields(page, {
    'Verification code': await readMailedCode(user.email),
    'New password': newPassword,
  });
  await pressButton(page, 'Reset password');

  await submitSignIn(page, user);
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();

  await submitSignIn(page, { email: user.email, password: newPassword });
  await expectHeading(page, 'Devices');
});
