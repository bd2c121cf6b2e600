import { expect, signInUser, test } from './support/fixtures';
import { fillFields, openTab, pressButton } from './support/page-steps';
import { buildLightNames } from './support/sharing-steps';

test('a token from Settings controls only its device, until it is revoked', async ({
  page,
  user,
  addNode,
  request,
}) => {
  const [{ node: lamp }, { node: otherLamp }] = await Promise.all([
    addNode(user, {}, buildLightNames('Floor lamp')),
    addNode(user, {}, buildLightNames('Desk lamp')),
    page.context().grantPermissions(['clipboard-read', 'clipboard-write']),
    signInUser(page, user),
  ]);
  await openTab(page, 'Settings');
  await pressButton(page, /^API tokens/);
  await pressButton(page, 'New token');
  await fillFields(page, { Name: 'Node-RED' });
  await page.getByRole('radio', { name: /^Can view and control/ }).click();
  await page.getByRole('radio', { name: 'Only selected devices' }).click();
  await page.getByRole('checkbox', { name: /^Floor lamp/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Expires/);
  await page.getByRole('radio', { name: 'In 30 days' }).click();
  await pressButton(page, 'Create token');

  await pressButton(page, 'Done');
  await pressButton(page.getByRole('dialog'), 'Stay');
  await pressButton(page, 'Copy');
  await expect(page.getByText('Token copied')).toBeVisible();
  const token = await page.evaluate(() => navigator.clipboard.readText());
  await pressButton(page, 'Done');
  const card = page.getByRole('group', { name: 'Node-RED' });
  await expect(card).toContainText(/Never used.*Can view and control.*Floor lamp.*Valid until/);
  await expect(page.getByText(token)).toHaveCount(0);

  async function writeBrightness({ id, devices }) {
    const response = await request.post(`/api/nodes/${id}/writes`, {
      headers: { authorization: `Bearer ${token}` },
      data: { deviceName: devices[0].name, param: 'Brightness', value: 77 },
    });
    return response.status();
  }
  expect([await writeBrightness(lamp), await writeBrightness(otherLamp)]).toEqual([202, 403]);

  await page.reload();
  await expect(card).toContainText('Last used');
  await pressButton(page, 'Revoke Node-RED');
  await pressButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByText('No API tokens')).toBeVisible();
  expect(await writeBrightness(lamp)).toBe(401);

  await page.goto('/activity');
  await expect(page.getByText(/^Your token “Node-RED” set Brightness of Floor lamp/)).toBeVisible();
});

test('an administrator creates a token for a build script', async ({ page, stack }) => {
  const admin = await stack.createAdmin();
  await signInUser(page, admin);
  await page.goto('/settings/tokens');
  await pressButton(page, 'New token');
  await fillFields(page, { Name: 'Build' });
  await page.getByRole('radio', { name: /^Can update firmware/ }).click();
  await expect(page.getByRole('radio', { name: /^All my devices/ })).toBeHidden();
  await pressButton(page, 'Create token');

  await expect(page.getByText('Copy it now')).toBeVisible();
  expect((await admin.api.listApiTokens()).tokens).toMatchObject([{ scopes: ['firmware'] }]);
});
