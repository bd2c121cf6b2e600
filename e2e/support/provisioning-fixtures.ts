import { test as base } from './fixtures';

export const test = base.extend({
  /** `user` on Devices. */
  page: async ({ user, openSignedInPage }, use) => use(await openSignedInPage(user)),
});
