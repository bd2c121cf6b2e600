import { getTile } from '../support/device-steps';
import { expect, test } from '../support/fixtures';
import { buildLightNames } from '../support/sharing-steps';

const MAX_TAB_COUNT = 40;

function containsFocus(locator) {
  return locator.evaluate((element) => element.contains(document.activeElement));
}

async function moveFocusTo(locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await containsFocus(locator)); tabCount++) {
    await locator.page().keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

test('a keyboard alone signs in, switches, dims and renames a light', async ({
  page,
  user,
  addNode,
}) => {
  const { board } = await addNode(user, {}, buildLightNames('Floor lamp'));
  const { keyboard } = page;
  await page.goto('/');
  await moveFocusTo(page.getByRole('textbox', { name: 'E-mail' }));
  await keyboard.insertText(user.email);
  await keyboard.press('Enter');
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await keyboard.type(user.password);
  await keyboard.press('Enter');

  const tile = getTile(page, 'Floor lamp');
  await moveFocusTo(tile.getByRole('switch'));
  await keyboard.press('Space');
  await expect.poll(() => board.getParamValue('Light', 'Power')).toBe(false);

  await moveFocusTo(tile.getByRole('button'));
  await keyboard.press('Enter');
  await moveFocusTo(page.getByRole('slider', { name: 'Brightness' }));
  await keyboard.press('End');
  await keyboard.press('ArrowLeft');
  await expect.poll(() => board.getParamValue('Light', 'Brightness')).toBe(99);

  const nameRow = page.getByRole('button', { name: /^Name/ });
  const dialog = page.getByRole('dialog', { name: 'Rename' });
  await test.step('a dialog holds the focus, and Escape returns it', async () => {
    await moveFocusTo(nameRow);
    await keyboard.press('Enter');
    await expect(dialog.getByRole('textbox')).toBeFocused();
    for (const name of ['Cancel', 'Save', 'Close']) {
      await keyboard.press('Tab');
      await expect(dialog.getByRole('button', { name })).toBeFocused();
    }
    await keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(nameRow).toBeFocused();
  });

  await keyboard.press('Enter');
  await expect(dialog.getByRole('textbox')).toBeFocused();
  await keyboard.press('ControlOrMeta+A');
  await keyboard.insertText('Desk lamp');
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Desk lamp' })).toBeVisible();
});
