import { addWebhook, test } from '../support/channel-fixtures';
import { signInUser } from '../support/fixtures';
import { fillFields, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';

test('the notification channels are accessible', async ({ page, user, receiver }) => {
  const path = '/api/webhook/0123456789abcdef0123456789abcdef';
  receiver.responsesByPath.set(path, 404);
  await signInUser(page, user);
  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'This browser' }).click();
  await pressButton(page, 'Send test to This browser');

  await pressButton(page, 'Add channel');
  await fillFields(page, { 'Topic address': receiver.url });
  await pressButton(page, 'Add');
  await auditScreen(page, 'channel-invalid', 'End the address with your topic');
  await pressButton(page, 'Cancel');
  await addWebhook(page, receiver.url + path);
  await auditScreen(page, 'channel-secret', 'Signing secret');
  await pressButton(page, 'Done');

  await pressButton(page.getByRole('group', { name: 'Webhook' }), /^Send test/);
  await auditScreen(page, 'channels', '404 Not Found');
  await auditDialog(page, 'channel-edit', /^Edit 127/, 'Remove channel');
});
