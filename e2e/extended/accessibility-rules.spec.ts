import { openDevice } from '../support/device-steps';
import { signInUser, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/page-steps';
import { editPhrase, expectBoardValue, saveRule } from '../support/rule-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';

test('rules and timers are accessible', async ({ page, user, addNode }) => {
  const [tank, light] = await Promise.all([
    addNode(user, { model: 'tank' }),
    addNode(user),
    signInUser(page, user),
  ]);
  await openTab(page, 'Automations');
  await auditScreen(page, 'rules-empty', 'No rules yet');
  await pressButton(page, 'New rule');
  await auditScreen(page, 'rule-templates', 'Fits Water Tank');
  await pressButton(page, /^Fill a tank/);
  await pressButton(page, 'Add a condition');
  await editPhrase(page, 'Between two times', { From: '22:00' });
  await auditScreen(page, 'rule-editor', 'Now 64%');
  await auditDialog(page, 'rule-comparison', /, below 20%$/, 'At least');
  await auditDialog(page, 'rule-test', 'Test', 'It would not run right now');
  await editPhrase(page, 'How long, 1 min', { Minutes: '' });
  const card = await saveRule(page, 'Fill Water Tank');

  const nodeId = light.node.id;
  await user.api.createRule({
    body: {
      name: 'Porch light at sunset',
      timeZone: 'Europe/Berlin',
      triggers: [{ type: 'sun', event: 'sunset', latitude: 52.52, longitude: 13.4 }],
      actions: [{ type: 'write', nodeId, deviceName: 'Light', param: 'Power', value: true }],
    },
  });
  await user.api.removeNode({ params: { nodeId } });
  tank.board.node.reportValue('Water Tank', 'Level', 18);
  await expectBoardValue(tank.board, 'Water Tank', 'Pump', true);
  await auditScreen(page, 'rules', 'A device was removed');
  await pressButton(card, /^See log/);
  await pressButton(page, 'Run actions now');
  await pressButton(page, 'Run');
  await auditScreen(page, 'run-log', "The last run hadn't finished");

  await page.goBack();
  await openTab(page, 'Schedules');
  await pressButton(page, 'New schedule');
  await page.getByRole('radio', { name: tank.node.name }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Morning fill');
  await pressButton(page, 'Save');
  await auditScreen(page, 'all-schedules', 'Manage');

  await openTab(page, 'Devices');
  await openDevice(page, 'Water Tank');
  await auditScreen(page, 'running-timer', 'Started by the rule');
  await pressButton(page, 'Turn off now');
  await auditDialog(page, 'timer-dialog', 'Turn on for a while', '20 min');
});
