import { expect, signInUser, test } from '../support/fixtures';
import { dropNextResponse, fillFields, pressButton } from '../support/page-steps';

test.beforeEach(async ({ page, user, addNode, consoleMonitor }) => {
  consoleMonitor.allowError(/ERR_CONNECTION_RESET/);
  await addNode(user, {});
  await signInUser(page, user);
});

async function submitTwice(page, buttonName, path) {
  await dropNextResponse(page, path);
  await pressButton(page, buttonName);
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await pressButton(page, buttonName);
}

test('a token is created once, and the shown secret works', async ({ page, user, request }) => {
  await page.goto('/settings/tokens/new');
  await fillFields(page, { Name: 'Grafana' });
  await submitTwice(page, 'Create token', '/api/account/tokens');

  const authorization = `Bearer ${await page.getByText(/^sdc_/).textContent()}`;
  await expect(await request.get('/api/nodes', { headers: { authorization } })).toBeOK();
  expect((await user.api.listApiTokens()).tokens).toHaveLength(1);
});

test('an invitation is created once', async ({ page, user }) => {
  await page.goto('/people/new');
  await submitTwice(page, 'Create link', '/api/invitations');

  await expect(page.getByRole('img', { name: 'QR code of the invitation' })).toBeVisible();
  expect((await user.api.listInvitations()).invitations).toHaveLength(1);
});

test('a channel is added once', async ({ page, user }) => {
  await page.goto('/settings/notifications');
  await pressButton(page, 'Add channel');
  await fillFields(page, { 'Topic address': 'ntfy.invalid/home' });
  await submitTwice(page, 'Add', '/api/account/channels');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await user.api.listChannels()).channels).toHaveLength(1);
});
