import { test as baseTest } from './fixtures';
import { buildLightNames } from './sharing-steps';

export const test = baseTest.extend({
  /** Two users on Devices, each in a browser of their own. The owner has a light, "Floor lamp". */
  household: async ({ createUser, addNode, openSignedInPage }, use) => {
    const [owner, guest] = await Promise.all([createUser(), createUser()]);
    const [{ board, node }, ownerPage, guestPage] = await Promise.all([
      addNode(owner, { model: 'light' }, buildLightNames('Floor lamp', 'Living room')),
      openSignedInPage(owner),
      openSignedInPage(guest),
    ]);
    await use({ owner, guest, board, node, ownerPage, guestPage });
  },
});
