import { parseEnv } from 'node:util';
import { expect, signInUser, test } from './support/fixtures';
import { openTab, pressButton } from './support/page-steps';

test("the connector's settings leave out doors, and its use shows", async ({
  page,
  user,
  addNode,
  request,
}) => {
  const [{ node: light }] = await Promise.all([
    ...['light', 'lock', 'garage-door'].map((model) => addNode(user, { model })),
    page.context().grantPermissions(['clipboard-read', 'clipboard-write']),
    signInUser(page, user),
  ]);
  await openTab(page, 'Settings');
  await pressButton(page, /^Home Assistant and voice/);
  await pressButton(page, 'Set up');
  await expect(page.getByText('Locks and garage doors are left out')).toBeVisible();
  await pressButton(page, 'Create token');
  await expect(page.getByText('Choose at least one')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Apple, Google or Alexa/ }).click();
  await pressButton(page, 'Create token');
  await pressButton(page, 'Copy');
  await expect(page.getByText('Token copied')).toBeVisible();
  const { SERVER_URL, API_TOKEN, ...adapterSettings } = parseEnv(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  expect(Object.keys(adapterSettings)).toEqual(['MATTER_STORAGE_DIRECTORY']);
  await pressButton(page, 'Done');
  await expect(page.getByText('Not seen yet')).toBeVisible();

  const response = await request.get(`${SERVER_URL}/api/nodes`, {
    headers: { authorization: `Bearer ${API_TOKEN}` },
  });
  expect((await response.json()).nodes).toMatchObject([
    { id: light.id, access: { tokenScopes: ['control'] } },
  ]);
  await page.reload();
  await expect(page.getByText(/^Last seen/)).toBeVisible();
});
