import { readFile } from 'node:fs/promises';
import { submitSignIn } from '../support/account-steps';
import { expect, test } from '../support/fixtures';
import { expectHeading, fillFields, openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

// These options give the file a server of its own, since the first run closes its sign-up.
test.use({ stackOptions: { environment: {} } });
test.describe.configure({ mode: 'serial' });

const ADMIN = { email: 'admin@example.com', password: 'admin-password-1' };
const TENANT = { email: 'tenant@example.com', password: 'tenant-password-1' };

async function openAdminSection(page, section) {
  await page.goto(`/admin?section=${section}`);
  await submitSignIn(page, ADMIN);
  await expectHeading(page, 'Admin');
}

async function confirmUserCommand(page, email, command) {
  await page.getByRole('button', { name: email }).click();
  await pressButton(page.getByRole('dialog'), command);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await pressButton(page.getByRole('dialog'), command);
}

test('the printed link creates the administrator, once', async ({ page, stack }) => {
  const requestTexts = [];
  page.on('request', (request) => requestTexts.push(request.url(), request.headers().referer));
  await page.goto(stack.firstRunUrl);
  await auditScreen(page, 'first-run', 'Create the administrator');
  await expect(page.getByRole('radio', { name: 'Invited people only' })).toBeChecked();

  await fillFields(page, {
    'E-mail': ADMIN.email,
    Password: ADMIN.password,
    'Confirm password': ADMIN.password,
  });
  await pressButton(page, 'Create administrator');

  await auditScreen(page, 'admin-server', 'Ready for boards?');
  await expect(page.getByRole('group', { name: 'Port 443' })).toContainText('HTTPS_PORT=443');
  await expect(page.getByRole('radio', { name: 'Invited people only' })).toBeChecked();
  expect(requestTexts.join()).not.toContain(new URL(stack.firstRunUrl).hash.slice(1));
  await page.goto(stack.firstRunUrl);
  await expect(page.getByText('This server is already set up')).toBeVisible();
});

test('an administrator manages users', async ({ page, consoleMonitor }) => {
  consoleMonitor.allowHttpRefusal(409, '/api/admin/users');
  await openAdminSection(page, 'users');
  await pressButton(page, 'New user');
  await fillFields(page, { 'E-mail': TENANT.email, Password: TENANT.password });
  await auditScreen(page, 'admin-new-user', 'No e-mail is sent');
  await pressButton(page, 'Create');
  await confirmUserCommand(page, TENANT.email, 'Disable');
  await expect(page.getByRole('button', { name: TENANT.email })).toContainText('Disabled');
  await auditScreen(page, 'admin-users', 'Administrator');
  await confirmUserCommand(page, TENANT.email, 'Enable');

  await confirmUserCommand(page, ADMIN.email, 'Remove as administrator');
  await expect(page.getByText('The server needs an administrator')).toBeVisible();
  await pressButton(page, 'Cancel');

  await openTab(page, 'Log');
  await auditScreen(page, 'admin-log', `Created ${TENANT.email}`);
});

test('an administrator finds, exports and releases a node', async ({ page, stack, addNode }) => {
  const tenant = await stack.signInUser(TENANT);
  await addNode(tenant, { model: 'light' }, { name: '=Porch lamp' });
  await addNode(tenant, { model: 'fan' }, { name: 'Ceiling fan' });
  await openAdminSection(page, 'fleet');
  await auditScreen(page, 'admin-fleet', 'Ceiling fan');

  await fillFields(page, { 'Search name, ID or owner': 'TENANT porch' });
  await expect(page.getByText('Ceiling fan')).toBeHidden();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const csvLines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(csvLines).toEqual([
    expect.stringContaining('node_id'),
    expect.stringMatching(/^"'=Porch lamp".+"online"/),
  ]);

  await page.getByRole('button', { name: 'Porch lamp' }).click();
  await auditScreen(page, 'admin-node', 'Connection history');
  await pressButton(page, 'Release from its owner');
  await pressButton(page, 'Release');
  await expect(page.getByText('No owner')).toBeVisible();
  expect((await tenant.api.listNodes()).nodes).toMatchObject([{ name: 'Ceiling fan' }]);
});
