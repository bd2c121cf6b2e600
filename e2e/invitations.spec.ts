import { createCredentials } from './support/account-steps';
import { getTile } from './support/device-steps';
import { expect, test } from './support/fixtures';
import { expectHeading, fillFields, getButton, openTab, pressButton } from './support/page-steps';
import { buildLightNames } from './support/sharing-steps';

test('a person without an account follows a link to a light and to a later device', async ({
  page,
  user: owner,
  addNode,
  openSignedInPage,
  readMailedCode,
}) => {
  const [{ board }, ownerPage] = await Promise.all([
    addNode(owner, { model: 'light' }, buildLightNames('Floor lamp')),
    openSignedInPage(owner),
  ]);
  await openTab(ownerPage, 'Settings');
  await pressButton(ownerPage, /^People/);
  await pressButton(ownerPage, 'Invite');
  await pressButton(ownerPage, 'Create link');
  const url = await ownerPage.getByText(/\/invite#/).innerText();

  const requestHeads = [];
  page.on('request', (request) => requestHeads.push([request.url(), request.headers()]));
  await page.goto(url);
  await expectHeading(page, `${owner.email} invites you`);
  await expect(page.getByText('Floor lamp')).toBeVisible();
  await pressButton(page, 'Create account');
  const { email, password } = createCredentials();
  await fillFields(page, { 'E-mail': email, Password: password, 'Confirm password': password });
  await pressButton(page, 'Sign up');
  await expectHeading(page, 'Check your e-mail');
  // A phone may reload the tab while the mail app is open.
  await page.reload();
  await fillFields(page, { 'Verification code': await readMailedCode(email), Password: password });
  await pressButton(page, 'Confirm');

  await fillFields(page, { 'Your name': 'Partner' });
  expect(await owner.api.listMembers()).toEqual({ members: [] });
  await pressButton(page, 'Accept invitation');
  await getTile(page, 'Floor lamp').getByRole('switch').click();
  await expect.poll(() => board.node.getDevice('Light').getValue('Power')).toBe(false);
  await expect(getButton(ownerPage, /^Partner/)).toContainText(
    'All my devices, including new ones',
  );

  const later = await addNode(owner, { model: 'light' }, buildLightNames('Porch light'));
  await getTile(page, 'Porch light').getByRole('switch').click();
  await expect.poll(() => later.board.node.getDevice('Light').getValue('Power')).toBe(false);
  expect(JSON.stringify(requestHeads)).not.toContain(new URL(url).hash.slice(1));
});
