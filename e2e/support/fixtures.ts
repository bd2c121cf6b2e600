import { test as baseTest, expect } from '@playwright/test';
import { createFakeCamera } from '@sdc/dev/stack/fake-camera';
import { provisionBoard } from '@sdc/dev/stack/provision-board';
import { startStack } from '@sdc/dev/stack/start-stack';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { signInUser } from './account-steps';
import { createConsoleMonitor } from './console-monitor';

export { HOME_NETWORK } from '@sdc/dev/simulator/board/wifi-networks';
export { expectAccessiblePage } from './accessibility';
export { expect, provisionBoard, signInUser };

const { E2E_METRO_URL: metroUrl, E2E_WEB_APP_DIRECTORY: webAppDirectory } = process.env;

async function prepareContext(context, consoleMonitor) {
  consoleMonitor.watchContext(context);
  // These sockets would reload the page during a test whenever a source file is saved.
  if (metroUrl) await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
  return context;
}

export const test = baseTest.extend({
  /** Further options of `startStack`, set with `test.use`. */
  stackOptions: [{}, { scope: 'worker', option: true }],

  stack: [
    async ({ stackOptions }, use) => {
      const stack = await startStack({ metroUrl, webAppDirectory, ...stackOptions });
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  fakeCamera: [
    async ({ browserName }, use, { project, workerIndex }) => {
      await mkdir(project.outputDir, { recursive: true });
      await use(
        await createFakeCamera(join(project.outputDir, `${browserName}-camera-${workerIndex}.y4m`)),
      );
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ fakeCamera }, use) =>
      use({
        executablePath: process.env.CHROMIUM_PATH,
        args: [...fakeCamera.launchArguments, '--enable-features=WebBluetooth'],
      }),
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(stack.url),

  /** Fails the test if a browser logs an error that the test did not allow. */
  consoleMonitor: async ({ browserName }, use) => {
    const consoleMonitor = createConsoleMonitor();
    await use(consoleMonitor);
    expect(consoleMonitor.listUnexpectedErrors(), `Errors in the ${browserName} console`).toEqual(
      [],
    );
  },

  context: async ({ context, consoleMonitor }, use) =>
    use(await prepareContext(context, consoleMonitor)),

  /** `createUser({ email?, password? })` returns a verified `{ id, email, password, api }`. */
  createUser: ({ stack }, use) => use(stack.createUser),

  user: async ({ createUser }, use) => use(await createUser()),

  /** `readMailedCode(email)` waits for the next code. */
  readMailedCode: ({ stack }, use) => use(stack.readMailedCode),

  /** `openSignedInPage(user)` opens Devices in a new browser context, as on another phone. */
  openSignedInPage: async ({ browser, consoleMonitor }, use) => {
    const contexts = [];
    await use(async (user, contextOptions) => {
      const context = await prepareContext(
        await browser.newContext(contextOptions),
        consoleMonitor,
      );
      contexts.push(context);
      const page = await context.newPage();
      await signInUser(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `addBoard(boardOptions?)` returns a board that waits for provisioning. */
  addBoard: [
    async ({ stack }, use) => {
      await use((boardOptions) => stack.simulator.addBoard(boardOptions));
      stack.simulator.removeBoards();
    },
    // An automatic fixture is torn down last, so no open page writes to a removed board.
    { auto: true },
  ],

  /** `addNode(user, boardOptions?, nodeChanges?)` returns the `{ board, node }` of an online node. */
  addNode: ({ addBoard }, use) =>
    use(async (user, boardOptions, nodeChanges) => {
      const board = await addBoard(boardOptions);
      return { board, node: await provisionBoard(user, board, nodeChanges) };
    }),

  /** `showQrCode(page, payload)` grants the camera, which is otherwise denied, and shows it a code. */
  showQrCode: async ({ fakeCamera }, use) => {
    await use(async (page, payload) => {
      await fakeCamera.showQrCode(payload);
      await page.context().grantPermissions(['camera']);
    });
    await fakeCamera.showQrCode(null);
  },
});
