import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/page-steps';
import { editPhrase, expectBoardValue, openTemplate, saveRule } from './support/rule-steps';

test('the tank template runs the pump from low until full', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  const { board } = await addNode(user, { model: 'tank' });
  const page = await openSignedInPage(user);
  await openTemplate(page, 'Fill a tank');
  await expect(page.getByText('Now 64%')).toBeVisible();
  await expect(page.getByText('The device gets its own timer')).toBeVisible();
  await editPhrase(page, 'How long, 1 min', { Minutes: '0' });
  const card = await saveRule(page, 'Fill Water Tank');

  board.node.reportValue('Water Tank', 'Level', 12);
  await expectBoardValue(board, 'Water Tank', 'Pump', true);
  await expect(card).toContainText('Running since');
  await pressButton(card, /^See log/);
  board.node.reportValue('Water Tank', 'Level', 91);
  await expectBoardValue(board, 'Water Tank', 'Pump', false);
  await expect(page.getByRole('listitem')).toHaveText([
    /Water Tank level is below 20% \(12%\)/,
    /Turn Water Tank pump on until Water Tank level is above 90% for at most 30 min/,
    /Turn Water Tank pump offThe value at which it stops was reached/,
  ]);

  await page.goBack();
  await openTab(page, 'Activity');
  await expect(page.getByText(/^Your rule “Fill Water Tank” turned off Pump/)).toBeVisible();
});
