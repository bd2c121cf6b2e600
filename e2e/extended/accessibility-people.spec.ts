import { createCredentials, submitSignIn } from '../support/account-steps';
import { getTile } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { fillFields, getButton, openTab, pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';
import {
  buildLightNames,
  openNodeSharing,
  shareNode,
  submitShareForm,
} from '../support/sharing-steps';

const ALL_NODES = { body: { includesAllNodes: true } };

test('an owner invites, changes and removes people on accessible screens', async ({
  page,
  user,
  createUser,
  addNode,
  consoleMonitor,
}) => {
  const [partner, neighbour] = await Promise.all([createUser(), createUser()]);
  const [{ node: lamp }] = await Promise.all([
    addNode(user, {}, buildLightNames('Floor lamp')),
    addNode(user, {}, buildLightNames('Porch light')),
    partner.api.updateAccount({ body: { displayName: 'Partner' } }),
    neighbour.api.updateAccount({ body: { displayName: 'Neighbour' } }),
    signInUser(page, user),
  ]);
  await partner.api.acceptInvitation({ body: await user.api.createInvitation(ALL_NODES) });
  await shareNode(user, neighbour, lamp, { accessLevel: 'view' });
  const listPartnerNodeIds = async () => (await partner.api.listNodes()).nodes.map(({ id }) => id);

  await openTab(page, 'Settings');
  await pressButton(page, /^People/);
  await pressButton(page, 'Invite');
  await fillFields(page, { 'Who is it for?': 'Guest' });
  await pressButton(page, /^Except/);
  await page.getByRole('checkbox', { name: 'Porch light' }).click();
  await pressButton(page, 'Done');
  await auditScreen(page, 'new-invitation', 'Invite someone');
  await pressButton(page, 'Create link');
  await auditScreen(page, 'people', 'except Porch light');
  await pressButton(page, 'Cancel invitation: Guest');
  await pressButton(page.getByRole('dialog'), 'Cancel invitation');
  await expect(page.getByText('Pending invitation')).toBeHidden();
  await auditDialog(page, 'display-name', /^You/, 'Your name');

  await pressButton(page, /^Partner/);
  await pressButton(page, /^Devices All my devices/);
  await page.getByRole('checkbox', { name: 'Porch light' }).click();
  await pressButton(page, 'Done');
  await auditScreen(page, 'member', 'except Porch light');
  expect(await listPartnerNodeIds()).toEqual([lamp.id]);
  await pressButton(page, 'Remove all access');
  await pressButton(page, 'Remove access');
  await expect(getButton(page, /^Neighbour/)).toBeVisible();
  expect(await listPartnerNodeIds()).toEqual([]);

  await pressButton(page, 'Back');
  await openTab(page, 'Activity');
  await expect(page.getByText(/^You removed Partner's access/).first()).toBeVisible();
  await openTab(page, 'Devices');
  await openNodeSharing(page, 'Floor lamp');
  consoleMonitor.allowHttpRefusal(404, '/api/share-requests');
  await submitShareForm(page, 'nobody@example.com');
  await expect(page.getByText('No user with this e-mail')).toBeVisible();
  await pressButton(page, 'Invite by link instead');
  await auditScreen(page, 'link-offer', 'Share link');
  expect((await user.api.listInvitations()).invitations).toMatchObject([{ nodeIds: [lamp.id] }]);
});

test('a guest signs in, accepts and leaves on accessible screens', async ({
  page,
  user,
  createUser,
  addNode,
  consoleMonitor,
}) => {
  const owner = await createUser();
  await owner.api.updateAccount({ body: { displayName: 'Landlord' } });
  await addNode(owner, {}, buildLightNames('Floor lamp'));
  const { url } = await owner.api.createInvitation(ALL_NODES);

  await page.goto(url);
  await auditScreen(page, 'invitation', 'Landlord invites you');
  await pressButton(page, 'I have an account');
  await submitSignIn(page, user);
  await auditScreen(page, 'invitation-confirmation', 'Your name');
  await pressButton(page, 'Accept invitation');
  await expect(getTile(page, 'Floor lamp')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, /^People/);
  await auditScreen(page, 'people-of-member', 'Shared with you');
  await pressButton(page, 'Leave all their devices');
  await pressButton(page, 'Leave');
  await expect(page.getByText('Shared with you')).toBeHidden();
  expect(await owner.api.listMembers()).toEqual({ members: [] });

  consoleMonitor.allowHttpRefusal(403, '/api/invitations/preview');
  await page.goto(url);
  await auditScreen(page, 'invitation-closed', 'This link no longer works');
});

test("only an administrator's link leads through the sign-up of a closed server", async ({
  page,
  stack,
  user,
  readMailedCode,
}) => {
  const admin = await stack.createAdmin();
  const setPolicy = (signupPolicy) => admin.api.setSignupPolicy({ body: { signupPolicy } });
  await setPolicy('invitedOnly');
  try {
    await page.goto((await user.api.createInvitation(ALL_NODES)).url);
    await expect(page.getByText('This server is closed to new accounts')).toBeVisible();

    await page.goto((await admin.api.createInvitation(ALL_NODES)).url);
    await pressButton(page, 'Create account');
    const { email, password } = createCredentials();
    await fillFields(page, { 'E-mail': email, Password: password, 'Confirm password': password });
    await pressButton(page, 'Sign up');
    await fillFields(page, { 'Verification code': await readMailedCode(email) });
    await pressButton(page, 'Confirm');
    await pressButton(page, 'Accept invitation');
    await expect.poll(() => admin.api.listMembers()).toMatchObject({ members: [{ email }] });
  } finally {
    await setPolicy('open');
  }
});
