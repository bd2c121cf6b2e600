import { buildImage } from '@sdc/dev/simulator/update/application-image';
import { SAMPLE_IMAGES } from '@sdc/dev/simulator/update/sample-images';
import { expect, signInUser, test } from '../support/fixtures';
import { fillFields, getButton, openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

// These options give the file a server of its own, since Fleet lists every node of a server.
test.use({ stackOptions: { environment: {} } });

const [GOOD_IMAGE, BAD_IMAGE, SKETCH] = SAMPLE_IMAGES;

const getNodeRow = (page, name) => page.getByRole('group', { name, exact: true });
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function chooseFile(page, image, buffer = buildImage(image)) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: image.fileName, mimeType: 'application/octet-stream', buffer };
  await (await chooser).setFiles(file);
}

async function selectNodesOfOwner(page, owner, expectedCount) {
  await page.goto('/admin');
  await fillFields(page, { 'Search name, ID or owner': owner.email });
  await pressButton(page, 'Select all matches');
  await expectText(page, `${expectedCount} selected`);
}

function addLamps(addNode, owner, count) {
  const names = Array.from({ length: count }, (_item, index) => `Lamp ${index + 1}`);
  return Promise.all(names.map((name) => addNode(owner, { model: 'light' }, { name })));
}

test('a rollout to 12 boards shows the true state of an Arduino, an offline and a crashing one', async ({
  page,
  stack,
  user,
  addNode,
  consoleMonitor,
}) => {
  const lamps = await addLamps(addNode, user, 11);
  const arduino = await addNode(user, { profile: 'arduino' }, { name: 'Gate' });
  // The matches of a search are ordered by id, and the first ones become the canaries.
  const [crashing, offline] = lamps.toSorted((left, right) =>
    left.node.id < right.node.id ? 1 : -1,
  );
  crashing.board.updatePartition.fault = 'crash';
  // Unlike a power loss, this closes the connection, so the server notices at once.
  const { nvs } = offline.board.flash;
  offline.board.resetWifi();
  const params = { nodeId: offline.node.id };
  await expect.poll(() => user.api.getNode({ params })).toMatchObject({ online: false });
  const admin = await stack.createAdmin();
  await signInUser(page, admin);

  await selectNodesOfOwner(page, user, 12);
  await auditScreen(page, 'fleet-selection', '12 selected');
  await pressButton(page, 'Update firmware');
  await chooseFile(page, GOOD_IMAGE);
  await fillFields(page, { 'Nodes to update first': ' 2', 'Minutes they must stay online': '0' });
  await auditScreen(page, 'new-rollout', "Gate can't take this firmware");
  await test.step('the first response is lost', async () => {
    consoleMonitor.allowError(/ERR_FAILED/);
    await page.route('**/api/rollouts', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await pressButton(page, 'Start rollout to 12 nodes');
    await expectText(page, "Can't reach the server");
    await pressButton(page, 'Start rollout to 12 nodes');
  });

  await expect(getNodeRow(page, crashing.node.name)).toContainText('rolled back to the old one');
  await expect(getNodeRow(page, offline.node.name)).toContainText('starts when it reconnects');
  await expect(getNodeRow(page, 'Gate')).toContainText('from another project');
  await auditScreen(page, 'rollout', '9 of 12 updated');
  const { rollouts } = await admin.api.listRollouts();
  expect(rollouts.filter(({ creatorEmail }) => creatorEmail === admin.email)).toHaveLength(1);

  offline.board.writeFlash({ nvs });
  await expectText(page, '10 of 12 updated');
  expect(crashing.board.flash.application.version).not.toBe('1.1');
  crashing.board.updatePartition.fault = undefined;
  await pressButton(page, `Retry ${crashing.node.name}`);
  await expectText(page, '11 of 12 updated');
  await expectText(page, 'Finished');
  expect(lamps.map(({ board }) => board.flash.application.version)).toEqual(Array(11).fill('1.1'));

  await test.step('the Arduino board gets its sketch', async () => {
    await getNodeRow(page, 'Gate').getByRole('button').click();
    await pressButton(page, 'Update firmware');
    await chooseFile(page, SKETCH);
    await fillFields(page.getByRole('dialog'), { Name: 'Gate opener 2' });
    await pressButton(page, 'Save');
    await expectText(page, 'Check that this one is meant for Gate');
    await pressButton(page, 'Update');
    await expectText(page, '1 of 1 updated');
    const [sketch] = (await admin.api.listFirmwareImages()).firmwareImages;
    expect(arduino.board.flash.application.sha256).toBe(sketch.sha256);
  });
  await page.goto('/admin');
  await openTab(page, 'Firmware');
  await auditScreen(page, 'admin-firmware', 'Rollout of Gate opener 2');
});

test('a truncated file is refused, and a bad image stops at its canary', async ({
  page,
  stack,
  user,
  addNode,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpRefusal(400, '/api/firmware-images');
  const lamps = await addLamps(addNode, user, 3);
  await signInUser(page, await stack.createAdmin());
  await selectNodesOfOwner(page, user, 3);
  await pressButton(page, 'Update firmware');
  await fillFields(page, { 'Nodes to update first': '1' });
  await pressButton(page, 'Start rollout to 3 nodes');
  await expectText(page, 'Choose the firmware to install');

  await chooseFile(page, BAD_IMAGE, buildImage(BAD_IMAGE).subarray(0, 50_000));
  await expectText(page, 'This file is incomplete');
  await chooseFile(page, BAD_IMAGE);
  await expectText(page, 'led_light 1.2');
  await pressButton(page, 'Start rollout to 3 nodes');

  await auditScreen(page, 'rollout-stopped', 'Stopped: one of the first nodes failed');
  await expect(page.getByText('The rollout was stopped before this device')).toHaveCount(2);
  await expect(getButton(page, 'Retry 3 nodes')).toBeVisible();
  const updates = await Promise.all(
    lamps.map(({ node }) => user.api.getNodeFirmware({ params: { nodeId: node.id } })),
  );
  expect(updates.flatMap(({ update }) => update?.reasonCode ?? [])).toEqual(['rolled_back']);
});

test('an owner chooses when to update, and sees the failure and the result of a retry', async ({
  page,
  stack,
  user,
  addNode,
  openSignedInPage,
}) => {
  const [{ node, board }] = await addLamps(addNode, user, 2);
  board.updatePartition.fault = 'crash';
  const adminPage = await openSignedInPage(await stack.createAdmin());
  await selectNodesOfOwner(adminPage, user, 2);
  await pressButton(adminPage, 'Update firmware');
  await chooseFile(adminPage, GOOD_IMAGE);
  await expectText(adminPage, 'led_light 1.1');
  await adminPage.getByRole('switch', { name: 'Let owners choose when' }).click();
  await fillFields(adminPage, { 'Release notes': 'Reconnects faster.\nDims smoothly.' });
  await pressButton(adminPage, 'Start rollout to 2 nodes');

  await signInUser(page, user);
  await page.goto('/notifications');
  await page.getByRole('button', { name: 'Update available for Lamp' }).click();
  await expect(page.getByText('From 1.0 to 1.1')).toHaveCount(2);
  await auditScreen(page, 'device-updates', 'Device updates');
  await page.goto(`/nodes/${node.id}`);
  await auditScreen(page, 'update-available', 'Dims smoothly.');
  await pressButton(page, 'Later');
  await expect(page.getByText('Dims smoothly.')).toBeHidden();
  await pressButton(page, 'View');
  await pressButton(page, 'Update now');
  await auditScreen(page, 'update-failed', 'rolled back to the old one');

  await expectText(adminPage, 'Stopped: one of the first nodes failed');
  board.updatePartition.fault = undefined;
  await pressButton(adminPage, 'Retry 2 nodes');
  await pressButton(adminPage.getByRole('dialog'), 'Retry 2 nodes');
  await expectText(page, 'Updated to 1.1');
  await pressButton(page, 'Done');
  await expect(page.getByRole('group', { name: 'Firmware update' })).toBeHidden();
  await page.goto(`/nodes/${node.id}/activity`);
  await expectText(page, 'finished updating to 1.1');

  await pressButton(adminPage, 'Stop rollout');
  await pressButton(adminPage.getByRole('dialog'), 'Stop rollout');
  await expect(getNodeRow(adminPage, 'Lamp 2')).toContainText('Cancelled');
});
