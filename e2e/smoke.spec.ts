import { getStoredValue } from './support/device-steps';
import { expect, test } from './support/fixtures';
import { expectHeading } from './support/page-steps';

test('the app signs in against the real server', async ({ user, openSignedInPage }) => {
  const page = await openSignedInPage(user);

  await expectHeading(page, 'Devices');
});

test('the app downloads a complete font only for a name outside the Latin subset', async ({
  user,
  addNode,
  openSignedInPage,
}) => {
  await addNode(user, { model: 'switch' }, { room: 'Küche' });
  const page = await openSignedInPage(user);
  const listFontExtensions = () =>
    page.evaluate(async () => {
      await document.fonts.ready;
      const urls = performance.getEntriesByType('resource').map(({ name }) => name);
      return [...new Set(urls.flatMap((url) => url.match(/\.(?:woff2|ttf)$/) ?? []))];
    });
  await expect(page.getByRole('radio', { name: 'Küche' })).toBeVisible();
  await expect.poll(listFontExtensions).toEqual(['.woff2']);

  await addNode(user, { model: 'switch' }, { room: 'Кухня' });

  await expect.poll(listFontExtensions).toEqual(['.woff2', '.ttf']);
});

test('the simulator page operates a board', async ({ page, stack, user, addNode }) => {
  const { board, node } = await addNode(user, { model: 'switch' });
  const getStoredPower = () => getStoredValue(user, node, 'Power');
  await page.goto(stack.simulatorUrl);
  const card = page.getByRole('article', { name: board.name });
  await expect(card).toContainText(board.qrPayload);

  await card.getByRole('button', { name: 'Press button' }).click();
  await expect.poll(getStoredPower).toBe(false);

  await card.getByRole('switch', { name: 'Power supply' }).click();
  await expect(card).toContainText('No power');
  await card.getByRole('switch', { name: 'Power supply' }).click();
  await expect.poll(getStoredPower).toBe(true);

  await card.getByRole('button', { name: 'Factory reset' }).click();
  await expect(card).toContainText('Ready for setup');
  await expect.poll(() => user.api.listNodes()).toEqual({ nodes: [] });

  await page.getByLabel('Setup over').selectOption('Hotspot');
  await page.getByLabel('How many').fill('2');
  await page.getByRole('button', { name: 'Add boards' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);
});
