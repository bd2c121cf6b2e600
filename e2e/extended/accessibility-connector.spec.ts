import { signInUser, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

test('the screens for Home Assistant and voice are accessible', async ({ page, user, addNode }) => {
  await Promise.all([signInUser(page, user), addNode(user), addNode(user, { model: 'lock' })]);
  await openTab(page, 'Settings');
  await pressButton(page, /^Home Assistant and voice/);
  await auditScreen(page, 'connector-empty', 'Use your devices in other apps');

  await pressButton(page, 'Set up');
  await page.getByRole('checkbox', { name: /^Home Assistant/ }).click();
  await page.getByRole('checkbox', { name: /^Apple, Google or Alexa/ }).click();
  await page.getByRole('radio', { name: /^Only selected devices/ }).click();
  await page.getByRole('checkbox', { name: /^Lock/, checked: false }).click();
  await pressButton(page, 'Done');
  await auditScreen(page, 'connector-form', 'This includes a lock or a garage door');

  await pressButton(page, 'Create token');
  await auditScreen(page, 'connector-created', 'HOME_ASSISTANT_MQTT_URL=');
  await pressButton(page, 'Done');
  await pressButton(page.getByRole('dialog'), 'Leave');
  await auditScreen(page, 'connector', 'Not seen yet');
});
