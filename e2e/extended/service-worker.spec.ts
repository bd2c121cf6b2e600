import { addServiceWorker, exportWebApp } from '@sdc/dev/stack/expo-cli';
import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getTile } from '../support/device-steps';
import { test as base, expect, signInUser } from '../support/fixtures';
import { expectHeading, openTab, pressButton } from '../support/page-steps';

const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

// Only the production entry registers the service worker.
const test = base.extend({
  stackOptions: [
    async ({ browserName }, use) => {
      const webAppDirectory = await mkdtemp(join(tmpdir(), `sdc-${browserName}-service-worker-`));
      const suppliedDirectory = process.env.E2E_PRODUCTION_WEB_APP_DIRECTORY;
      if (suppliedDirectory) await cp(suppliedDirectory, webAppDirectory, { recursive: true });
      else await exportWebApp(webAppDirectory, APP_DIRECTORY);
      await use({ webAppDirectory });
      await rm(webAppDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

/** Gives the last bundle a new name, as a build of changed source does, and returns that name. */
async function upgradeServer(stack, directory) {
  await stack.stopServer();
  const html = await readFile(join(directory, 'index.html'), 'utf8');
  const oldPath = html.match(/\/_expo\/[^"]+\.js/g).at(-1);
  const newPath = oldPath.replace(/\.js$/, '.next.js');
  await rename(join(directory, oldPath), join(directory, newPath));
  await writeFile(join(directory, 'index.html'), html.replaceAll(oldPath, newPath));
  await addServiceWorker(directory);
  return newPath;
}

test.beforeEach(async ({ page, user, addNode, consoleMonitor }) => {
  consoleMonitor.allowError(/Failed to load resource|WebSocket connection|fetching the script/);
  await addNode(user, { model: 'switch' }, { room: 'Hall' });
  await page.clock.install();
  await signInUser(page, user);
  await expect(getTile(page, 'Switch').getByRole('switch')).toBeEnabled();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

test('the app opens while the server is down, and caches no API response', async ({
  page,
  stack,
}) => {
  await stack.stopServer();
  await page.goto('/?room=Hall');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(getTile(page, 'Switch').getByRole('switch')).toBeDisabled();

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Hall' })).toBeChecked();
  await openTab(page, 'Settings');
  await expectHeading(page, 'Settings');
  await page.goto('/');
  await expect(page.getByText('No connection')).toBeVisible();

  await stack.resumeServer();
  await page.context().setOffline(false);
  await expect(page.getByText('No connection')).toBeHidden();
  const cachedUrls = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedUrls).toContain('/index.html');
  expect(cachedUrls.filter((path) => /^\/(api|auth)\//.test(path))).toEqual([]);
});

test('a new version loads by itself, but not during a set-up or over typed text', async ({
  page,
  stack,
  stackOptions,
}) => {
  await pressButton(page, 'Search devices');
  await page.getByRole('searchbox').fill('swi');
  await pressButton(page, 'Add device');
  const bundlePath = await upgradeServer(stack, stackOptions.webAppDirectory);
  const newBundle = page.locator(`script[src="${bundlePath}"]`);
  const versionCheck = page.waitForResponse('/index.html');
  await page.clock.runFor(1000);
  await stack.resumeServer();
  await (await versionCheck).finished();

  await page.clock.fastForward(60_000);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('swi');
  await page.clock.fastForward(60_000);
  await expect(newBundle).toHaveCount(0);

  await pressButton(page, 'Clear search');
  await page.clock.fastForward(60_000);
  await expect(newBundle).toHaveCount(1);
  await expect(getTile(page, 'Switch')).toBeVisible();
});
