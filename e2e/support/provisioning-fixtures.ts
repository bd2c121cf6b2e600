import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** `user` on Devices. */
  page: async ({ user, openSignedInPage }, use) => use(await openSignedInPage(user)),
});
