import { expectProvisionedBoard, startProvisioning } from '../support/add-device-steps';
import { getTile } from '../support/device-steps';
import { expect } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { test } from '../support/provisioning-fixtures';

async function getStoredTimeZone(user) {
  const { nodes } = await user.api.listNodes();
  return nodes[0].services.flatMap(({ params }) => params).find(({ name }) => name === 'TZ').value;
}

function waitForStatus(board, status) {
  return expect.poll(() => board.getStatus()).toBe(status);
}

test("another account's board is refused until its owner removes it", async ({
  page,
  user,
  createUser,
  addNode,
}) => {
  const owner = await createUser();
  const { board, node } = await addNode(owner);
  board.resetWifi();
  await waitForStatus(board, 'provisioning');
  await startProvisioning(page, board);
  await expectHeading(page, 'This device belongs to another account');
  expect(await user.api.listNodes()).toEqual({ nodes: [] });

  await owner.api.removeNode({ params: { nodeId: node.id } });
  board.resetWifi();
  await pressButton(page, 'Close');
  await startProvisioning(page, board);
  await expectProvisionedBoard(page, user, board);
});

for (const [title, profile, resetMethod] of [
  ['a factory reset frees an esp-idf board for a new owner', 'esp-idf', 'resetToFactory'],
  ['a factory reset frees an arduino board for a new owner', 'arduino', 'resetToFactory'],
  ['secret-key firmware reports a new user as a reset, which frees it', 'arduino', 'resetWifi'],
]) {
  test(title, async ({ page, user, createUser, addNode }) => {
    const previousOwner = await createUser();
    const { board } = await addNode(previousOwner, { profile });
    board[resetMethod]();
    await waitForStatus(board, 'provisioning');
    await startProvisioning(page, board);
    await expectProvisionedBoard(page, user, board);
    expect(await previousOwner.api.listNodes()).toEqual({ nodes: [] });
  });
}

for (const profile of ['esp-idf', 'arduino']) {
  test.describe(profile, () => {
    test('the same owner adds a board again and keeps its name', async ({
      page,
      user,
      addNode,
    }) => {
      const { board } = await addNode(user, { profile }, { name: 'Porch', room: 'Garden' });
      board.resetWifi();
      await waitForStatus(board, 'provisioning');
      await startProvisioning(page, board);
      await expectProvisionedBoard(page, user, board);
      await pressButton(page, 'Close');
      await expectHeading(page, 'Devices');
      expect((await user.api.listNodes()).nodes).toMatchObject([{ name: 'Porch', room: 'Garden' }]);
    });

    test('a board for another server gets no Wi-Fi password', async ({
      page,
      addBoard,
      consoleMonitor,
    }) => {
      consoleMonitor.allowHttpRefusal(403, '/api/associations');
      const board = await addBoard({ profile, identity: 'otherServer' });
      await startProvisioning(page, board);
      await expectHeading(page, 'This board is set up for another server');
      expect(board.flash.nvs.wifi).toBeUndefined();
    });

    test('the association finishes after the app is closed', async ({ page, user, addBoard }) => {
      const board = await addBoard({ profile, hasInternet: false });
      await startProvisioning(page, board);
      await waitForStatus(board, 'connectingToServer');
      await page.close();

      board.setInternetAccess(true);
      await expect.poll(() => user.api.listNodes()).toMatchObject({ nodes: [{ online: true }] });
      await expect.poll(() => getStoredTimeZone(user)).toBe('Europe/Berlin');
      const reopenedPage = await page.context().newPage();
      await reopenedPage.goto('/');
      await expect(getTile(reopenedPage, 'Light')).toContainText('Online');
    });
  });
}
