import { getTile, openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { getButton, openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';
import { buildLightNames } from '../support/sharing-steps';

test('an arranged home screen and its editor are accessible', async ({
  page,
  user,
  createUser,
  addNode,
}) => {
  const neighbor = await createUser();
  const lamp = await addNode(user, {}, buildLightNames('Floor lamp', 'Conservatory'));
  await addNode(user, { model: 'plant-monitor' }, { room: 'Conservatory' });
  await addNode(user, { model: 'blinds' }, { room: 'Conservatory' });
  const [tap, ...others] = await Promise.all([
    addNode(neighbor, {}, buildLightNames('Garden light')),
    addNode(user, { model: 'lock' }, { room: 'Hallway' }),
    addNode(user, { model: 'thermostat' }, { room: 'Hallway' }),
    addNode(user, { model: 'multi-device' }, { room: 'Kitchen' }),
    addNode(user, { model: 'relay-board' }),
  ]);
  const devices = others
    .slice(0, 2)
    .map(({ node }) => ({ nodeId: node.id, deviceName: node.devices[0].name }));
  await user.api.updatePreferences({
    body: { operations: [{ type: 'addDevices', list: 'favorites', devices }] },
  });
  await neighbor.api.createShareRequest({ body: { nodeIds: [tap.node.id], toEmail: user.email } });
  const actions = [{ nodeId: lamp.node.id, deviceName: 'Light', param: 'Brightness', value: 7 }];
  for (const name of ['Morning', 'Away', 'Night', 'Film']) {
    await user.api.createScene({ body: { name, icon: name.toLowerCase(), actions } });
  }
  await signInUser(page, user);
  await auditScreen(page, 'home', `Invitation from ${neighbor.email}`);

  await getTile(page, 'Floor lamp').hover();
  await page.mouse.wheel(0, 700);
  await expect(getButton(page, 'Review')).not.toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Conservatory' })).toBeInViewport();
  await auditScreen(page, 'home-scrolled', 'Hallway');

  await getButton(page, 'Review').scrollIntoViewIfNeeded();
  await pressButton(page, 'Edit favourites');
  await auditScreen(page, 'home-editor', 'Star a device');
  await openTab(page, 'Order');
  await auditScreen(page, 'home-order', 'Use the arrows');
  await pressButton(page, 'Back');
  await pressButton(page, 'Run scene Film');
  await expect.poll(() => lamp.board.getParamValue('Light', 'Brightness')).toBe(7);

  await test.step('no tile changes its row when the pane opens', async () => {
    await page.setViewportSize({ width: 1280, height: 1600 });
    await page.reload();
    await expect(getTile(page, 'Relay 4')).toBeVisible();
    const listRows = () =>
      page
        .getByRole('main')
        .getByRole('group')
        .evaluateAll((tiles) => {
          const rows = Object.groupBy(tiles, (tile) =>
            Math.round(tile.getBoundingClientRect().top),
          );
          return Object.values(rows).map((row) => row.map(({ ariaLabel }) => ariaLabel));
        });
    await getTile(page, 'Floor lamp').hover();
    const expectedRows = await listRows();
    await openDevice(page, 'Floor lamp');
    await expect.poll(listRows).toEqual(expectedRows);
  });
});

test('a wall tablet keeps its screen awake, also after a reload', async ({ page, user }) => {
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount += 1;
      return { release: () => (window.wakeLockCount -= 1) };
    };
  });
  const expectLockCount = (count) =>
    expect.poll(() => page.evaluate(() => window.wakeLockCount)).toBe(count);
  const setting = page.getByRole('switch', { name: /^Keep screen awake/ });
  await signInUser(page, user);
  await openTab(page, 'Settings');
  await setting.click();
  await expectLockCount(1);
  await page.reload();
  await expectLockCount(1);
  await auditScreen(page, 'settings-home', 'Keep screen awake');
  await setting.click();
  await expectLockCount(0);
});
