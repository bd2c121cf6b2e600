import { getTile } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import {
  DEFERRED_SCRIPT_PATTERN,
  expectHeading,
  openTab,
  pressButton,
} from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

const FAILURE_TITLE = "Can't load this screen";

test.beforeEach(async ({ page, user, addNode, consoleMonitor }) => {
  consoleMonitor.allowError(/Failed to load resource|WebSocket connection/);
  await addNode(user, { model: 'switch' });
  await page.route(DEFERRED_SCRIPT_PATTERN, (route) => route.abort());
  await signInUser(page, user);
  await expect(getTile(page, 'Switch').getByRole('switch')).toBeEnabled();
  await openTab(page, 'Settings');
  await expectHeading(page, FAILURE_TITLE);
});

test('Retry opens a screen once the network is back, without a reload', async ({ page }) => {
  await auditScreen(page, 'screen-load-failed', FAILURE_TITLE);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);
  await page.context().setOffline(true);
  const pageRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'HEAD');
  await pressButton(page, 'Retry');
  await pageRequest;

  await page.context().setOffline(false);
  await page.unroute(DEFERRED_SCRIPT_PATTERN);
  await pressButton(page, 'Retry');
  await expectHeading(page, 'Settings');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
});

test('Retry reloads the page if the server no longer has its script', async ({ page }) => {
  await page.route('/settings', async (route) => {
    await page.unroute(DEFERRED_SCRIPT_PATTERN);
    await route.continue();
  });
  await pressButton(page, 'Retry');
  await expectHeading(page, 'Settings');
});
