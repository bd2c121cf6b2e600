import { OFFLINE_ALERT_DELAY_MS } from '@sdc/contracts';
import { millisecondsInMinute } from 'date-fns/constants';
import { createManualClock } from '../../apps/server/test/support/manual-clock';
import { getStoredValue, getTile, openDevice, openNodeDetail } from '../support/device-steps';
import { expect, provisionBoard } from '../support/fixtures';
import { fillFields, pressButton } from '../support/page-steps';
import { test } from '../support/sharing-fixtures';
import {
  buildLightNames,
  getRequestCard,
  openNodeSharing,
  openNotifications,
  openSharingRequests,
  shareNode,
  submitShareForm,
} from '../support/sharing-steps';

// This zone has an offset from UTC, and no daylight saving time that makes a local time ambiguous.
const TIME_ZONE = 'Asia/Kolkata';
const serverClock = createManualClock();

test.use({ timezoneId: TIME_ZONE, stackOptions: { serverDependencies: { clock: serverClock } } });

function writeParam(user, node, body) {
  return user.api.createWrite({ params: { nodeId: node.id }, body });
}

function addSchedule(user, node) {
  const schedule = { id: 'night', name: 'Night', triggers: [{ m: 0, d: 127 }] };
  const value = [{ ...schedule, operation: 'add', action: { Light: { Hue: 30 } } }];
  return writeParam(user, node, { deviceName: 'Schedule', param: 'Schedules', value });
}

test('the owner shares a room and a single node in one request', async ({ household, addNode }) => {
  const { owner, guest, ownerPage, guestPage } = household;
  await Promise.all([
    addNode(owner, {}, buildLightNames('Shelf light', 'Living room')),
    addNode(owner, {}, buildLightNames('Porch light', 'Garden')),
    addNode(owner, {}, buildLightNames('Shed light', 'Garden')),
  ]);
  await ownerPage.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(ownerPage, /^Share several devices/);

  await ownerPage.getByRole('checkbox', { name: 'Living room 2 devices' }).click();
  await ownerPage.getByRole('searchbox').fill(' PORCH');
  await expect(ownerPage.getByRole('checkbox', { name: 'Shed light' })).toBeHidden();
  await ownerPage.getByRole('checkbox', { name: 'Porch light' }).click();
  await pressButton(ownerPage, 'Clear search');
  await expect(ownerPage.getByRole('checkbox', { name: 'Garden' })).toBeChecked({
    indeterminate: true,
  });
  await pressButton(ownerPage, 'Continue');
  await submitShareForm(ownerPage.getByRole('dialog', { name: 'Share 3 devices' }), guest.email);
  await expect(getRequestCard(ownerPage, guest.email)).toContainText('Porch light');

  await openSharingRequests(guestPage);
  await pressButton(getRequestCard(guestPage, owner.email), /^Accept/);
  await pressButton(guestPage, 'View');
  for (const name of ['Floor lamp', 'Shelf light', 'Porch light']) {
    await expect(getTile(guestPage, name)).toBeVisible();
  }
  await expect(getTile(guestPage, 'Shed light')).toBeHidden();
});

test('a view-only guest controls nothing until the terms change, then leaves', async ({
  household,
}) => {
  const { owner, guest, node, ownerPage, guestPage } = household;
  await openNodeSharing(ownerPage, 'Floor lamp');
  await ownerPage.getByRole('switch', { name: 'View only' }).click();
  await submitShareForm(ownerPage, guest.email);

  await openSharingRequests(guestPage);
  await expect(getRequestCard(guestPage, owner.email)).toContainText('View only');
  await pressButton(guestPage, /^Accept/);
  await pressButton(guestPage, 'View');
  const powerSwitch = getTile(guestPage, 'Floor lamp').getByRole('switch');
  await expect(powerSwitch).toBeDisabled();
  await expect(
    writeParam(guest, node, { deviceName: 'Light', param: 'Power', value: false }),
  ).rejects.toMatchObject({ status: 403 });

  await pressButton(ownerPage, `${guest.email} View only`);
  const dialog = ownerPage.getByRole('dialog', { name: 'Change access' });
  await dialog.getByRole('switch', { name: 'View only' }).click();
  await pressButton(dialog, 'Save');
  await powerSwitch.click();
  await expect.poll(() => getStoredValue(owner, node, 'Power')).toBe(false);

  await openNodeDetail(guestPage, 'Floor lamp');
  await pressButton(guestPage, 'Leave');
  await pressButton(guestPage.getByRole('dialog'), 'Leave');
  await expect(guestPage.getByText('No devices yet')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: `Remove ${guest.email}` })).toBeHidden();
});

test("a guest's open screen loses the device at the end time", async ({
  household,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpRefusal(400, '/api/share-requests');
  const { owner, guest, ownerPage, guestPage } = household;
  const endTime = new Date(
    Math.max(Date.now(), serverClock.getTimeMs()) + 3 * millisecondsInMinute,
  );
  endTime.setSeconds(0, 0);
  const [date, time] = endTime
    .toLocaleString('sv-SE', { timeZone: TIME_ZONE, dateStyle: 'short', timeStyle: 'short' })
    .split(' ');

  await openNodeSharing(ownerPage, 'Floor lamp');
  await ownerPage.getByRole('switch', { name: 'Limited time' }).click();
  await fillFields(ownerPage, { 'End date': '2020-01-01' });
  await submitShareForm(ownerPage, guest.email);
  await expect(ownerPage.getByText('Choose an end time in the future')).toBeVisible();
  await fillFields(ownerPage, { 'End date': date, 'End time': time });
  await pressButton(ownerPage, 'Share');

  await openSharingRequests(guestPage);
  await expect(getRequestCard(guestPage, owner.email).getByText('Access ends')).toContainText(time);
  await pressButton(guestPage, /^Accept/);
  await pressButton(guestPage, 'View');
  await openDevice(guestPage, 'Floor lamp');

  serverClock.jumpTime(endTime.getTime() - serverClock.getTimeMs() - 1);
  expect((await guest.api.listNodes()).nodes).toHaveLength(1);
  await expect(guestPage.getByRole('heading', { name: 'Floor lamp' })).toBeVisible();
  serverClock.jumpTime(1);
  await expect(guestPage.getByText('This device is no longer available')).toBeVisible();
  await expect(guestPage.getByText('No devices yet')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: `Remove ${guest.email}` })).toBeHidden();
});

test('removing a share and accepting a transfer both point to the schedules', async ({
  household,
}) => {
  const { owner, guest, node, ownerPage, guestPage } = household;
  await shareNode(owner, guest, node);
  await addSchedule(guest, node);
  await openNodeSharing(ownerPage, 'Floor lamp');
  await pressButton(ownerPage, `Remove ${guest.email}`);
  await pressButton(ownerPage.getByRole('dialog'), 'Remove access');
  await expect(guestPage.getByText('No devices yet')).toBeVisible();
  await expect(ownerPage.getByText('Floor lamp has 1 schedule')).toBeVisible();

  await pressButton(ownerPage, /^Transfer ownership/);
  const dialog = ownerPage.getByRole('dialog', { name: 'Transfer ownership' });
  await fillFields(dialog, { 'New owner': guest.email });
  await pressButton(dialog, 'Continue');
  await expect(dialog).toContainText('You and everyone you shared it with lose access');
  await expect(dialog.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  await dialog.getByRole('checkbox').click();
  await pressButton(dialog, 'Transfer');

  await openSharingRequests(guestPage);
  await expect(getRequestCard(guestPage, owner.email)).toContainText('Wants to make you the owner');
  await pressButton(guestPage, /^Accept/);
  await expect(ownerPage.getByText('No devices yet')).toBeVisible();
  await pressButton(guestPage, 'Review schedules');
  await expect(guestPage).toHaveURL(`/nodes/${node.id}/schedules`);
  expect(await guest.api.getNode({ params: { nodeId: node.id } })).toMatchObject({
    online: true,
    primaryUserId: guest.id,
    secondaryUserIds: [],
  });
  const { entries } = await guest.api.listActivity({ query: {} });
  expect(entries.map(({ detail }) => detail.type)).toEqual(['transfer.accepted']);
});

test('the owner releases a node that another account tried to add', async ({ household }) => {
  const { guest, board, ownerPage, guestPage } = household;
  await expect(provisionBoard(guest, board)).rejects.toThrow('status=conflict');

  await openNotifications(ownerPage);
  await expect(ownerPage.getByText('Someone tried to add Floor lamp')).toBeVisible();
  await pressButton(ownerPage, 'Release device');
  await pressButton(ownerPage.getByRole('dialog', { name: 'Release Floor lamp?' }), 'Release');
  await expect(ownerPage.getByText('Floor lamp was released')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Release device' })).toBeHidden();

  await provisionBoard(guest, board, buildLightNames('Desk lamp'));
  await expect(getTile(guestPage, 'Desk lamp')).toContainText('Online');
});

test('the owner sees all activity live, and a guest only their own', async ({ household }) => {
  const { owner, guest, board, node, ownerPage, guestPage } = household;
  const getEntries = (page, name) => page.getByRole('button', { name });
  await ownerPage.getByRole('tab', { name: 'Activity' }).click();
  await expect(getEntries(ownerPage, 'You added Floor lamp')).toBeVisible();
  await shareNode(owner, guest, node);

  await openDevice(guestPage, 'Floor lamp');
  const slider = guestPage.getByRole('slider', { name: 'Brightness' });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await guestPage.mouse.down();
  for (const ratio of [0.7, 0.85, 1]) {
    await guestPage.mouse.move(x + width * ratio, y + height / 2, { steps: 3 });
    await expect
      .poll(() => getStoredValue(owner, node, 'Brightness'))
      .toBeGreaterThan(ratio * 100 - 5);
  }
  await guestPage.mouse.up();
  await addSchedule(owner, node);

  await expect(getEntries(ownerPage, 'You added the schedule “Night” to Floor lamp')).toBeVisible();
  await expect(getEntries(ownerPage, 'Brightness')).toContainText(
    `${guest.email} set Brightness of Floor lamp to 100%`,
  );
  await expect(getEntries(ownerPage, 'Brightness')).toHaveCount(1);
  board.pressButton();
  await expect(getEntries(ownerPage, 'Floor lamp was turned off at the device')).toBeVisible();

  await pressButton(guestPage, 'Node details');
  await pressButton(guestPage, 'Activity');
  await expect(getEntries(guestPage, 'Floor lamp')).toContainText([
    'You set Brightness of Floor lamp to 100%',
    'You accepted the invitation to Floor lamp',
  ]);
  await expect(getEntries(guestPage, 'Floor lamp')).toHaveCount(2);
});

test('a firmware alert reaches everyone, and an offline alert those who asked', async ({
  household,
}) => {
  const { owner, guest, board, node, ownerPage, guestPage } = household;
  const getGuestNode = () => guest.api.getNode({ params: { nodeId: node.id } });
  await shareNode(owner, guest, node, { accessLevel: 'view' });
  await Promise.all([openNotifications(ownerPage), openNotifications(guestPage)]);

  for (let alertIndex = 0; alertIndex < 3; alertIndex++)
    board.node.raiseAlert('The bulb is too hot');
  await expect(ownerPage.getByRole('button', { name: 'The bulb is too hot New' })).toBeVisible();
  await pressButton(guestPage, /The bulb is too hot/);
  await pressButton(guestPage, 'Node details');
  await guestPage.getByRole('switch', { name: 'Offline alert' }).click();
  await expect.poll(getGuestNode).toMatchObject({ isOfflineAlertEnabled: true });
  await pressButton(guestPage, 'Back');
  await expect(guestPage.getByRole('button', { name: 'Node details' })).toBeVisible();
  await pressButton(guestPage, 'Back');

  board.setPower(false);
  await expect(async () => {
    serverClock.jumpTime(millisecondsInMinute / 4);
    expect(await getGuestNode()).toMatchObject({ online: false });
  }).toPass();
  serverClock.jumpTime(OFFLINE_ALERT_DELAY_MS + millisecondsInMinute);
  await expect(guestPage.getByRole('button', { name: 'Floor lamp is offline' })).toBeVisible();

  await expect(ownerPage.getByRole('button', { name: 'too hot (2 times)' })).toBeVisible();
  await pressButton(ownerPage, 'Mark all read');
  await expect(ownerPage.getByText('New', { exact: true })).toHaveCount(0);
  expect((await owner.api.listNotifications()).notifications).toMatchObject([
    { type: 'node.alert', isRead: true },
    { type: 'node.alert', isRead: true },
    { type: 'shareRequest.accepted', isRead: true },
  ]);
});
