import { openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';
import { buildLightNames } from '../support/sharing-steps';

test('scenes and schedules are accessible', async ({ page, user, addNode }) => {
  const [fan] = await Promise.all([
    addNode(user, { model: 'fan' }, { name: 'Fan' }),
    addNode(user, {}, buildLightNames('Floor lamp', 'Living room')),
    signInUser(page, user),
  ]);
  const nameField = page.getByRole('textbox', { name: 'Name' });

  await openTab(page, 'Automations');
  await openTab(page, 'Scenes');
  await pressButton(page, 'New scene');
  await nameField.fill('Movie night');
  await auditDialog(page, 'scene-discard', /^(Back|Close)$/, 'Discard changes?');
  await pressButton(page, 'Choose devices');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await auditScreen(page, 'scene-devices', 'Select all');
  await pressButton(page, 'Done');
  await auditScreen(page, 'scene-editor', 'Floor lamp');

  await page.getByRole('radio', { name: 'Film' }).click();
  await pressButton(page, 'Save');
  await auditScreen(page, 'scenes', 'Fan: Off');

  fan.board.resetWifi();
  await expect(page.getByRole('group', { name: 'Movie night' })).toContainText('1 offline');
  await pressButton(page, 'Run Movie night');
  await auditScreen(page, 'scene-results', 'Ran on 1 of 2');

  await openTab(page, 'Devices');
  await openDevice(page, 'Floor lamp');
  await pressButton(page, 'Schedules');
  await auditScreen(page, 'schedules-empty', 'No schedules yet');
  await pressButton(page, 'Use Europe/Berlin');
  await expect(page.getByText('Time zone set to')).toBeVisible();
  await pressButton(page, 'New schedule');
  await nameField.fill('Lights out');
  await page.getByRole('radio', { name: 'Timer' }).click();
  await auditScreen(page, 'schedule-editor-timer', 'Minutes');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await auditScreen(page, 'schedule-editor', 'Every day');
  await pressButton(page, 'Save');
  await auditScreen(page, 'schedules', 'Lights out');
});
