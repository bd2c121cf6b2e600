import { openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { getButton, openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';
import { buildLightNames, shareNode } from '../support/sharing-steps';

/** Reports `getValue(hour)`, unless it is null, for every quarter of an hour from `startMs`. */
function reportSeries(board, [deviceName, paramName], { startMs, hourCount }, getValue) {
  const samples = Array.from({ length: hourCount * 4 }, (_item, index) => ({
    epochSeconds: Math.floor(startMs / 1000) + index * 900,
    value: getValue(index / 4),
  })).filter(({ value }) => value !== null);
  while (samples.length > 0)
    board.node.reportSamples(deviceName, paramName, samples.splice(0, 300));
}

async function chooseOption(page, selectorName, optionName) {
  await pressButton(page, new RegExp(`^${selectorName}, `));
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a meter shows its use per day across a reset, a gap and a daylight saving change', async ({
  page,
  user,
  addNode,
}) => {
  const { board } = await addNode(user, { model: 'energy-meter' });
  // Berlin's clocks went back on Sunday, 26 October 2025. The meter counts 0.5 kWh an hour.
  const range = { startMs: Date.parse('2025-10-13T00:00+02:00'), hourCount: 16 * 24 };
  reportSeries(board, ['Energy Meter', 'Energy'], range, (hour) => {
    if (hour > 9.5 * 24 && hour < 10.5 * 24) return null;
    return hour <= 349 ? 1000 + hour / 2 : (hour - 349) / 2;
  });
  await signInUser(page, user);
  await page.clock.setFixedTime('2025-10-28T12:00+01:00');
  await openDevice(page, 'Energy Meter');
  const card = page.getByRole('region', { name: 'History' });
  const chart = card.getByRole('slider');
  // The reset on Monday lies in an hour whose samples have expired.
  await expect(chart).toHaveAccessibleName(/27 Oct.*At least 23\.4 kWh$/);
  await getButton(card, 'Previous week').click();
  await expect(chart).toHaveAccessibleName('History of Energy, 20 Oct – 26 Oct. 84.5 kWh');
  await card.scrollIntoViewIfNeeded();
  await auditScreen(page, 'chart-usage', '1% more than the week before');

  await expect(chart).toHaveAttribute('aria-valuetext', /^12\.5 kWh, Sun.*: 12 kWh$/);
  for (const text of [
    '12 kWh, Sat',
    '12 kWh, Fri',
    'About 12 kWh, Thu',
    'About 12 kWh, Wed',
    '12 kWh, Tue',
  ]) {
    await chart.press('ArrowLeft');
    await expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`^${text}`));
  }
  await card.getByRole('radio', { name: 'Month' }).click();
  await auditScreen(page, 'chart-usage-month', /^At least/);
  await expect(getButton(card, 'Next month')).toBeDisabled();
});

test('a thermostat compares the room with its target, and with the day before', async ({
  page,
  user,
  addNode,
}) => {
  const { board } = await addNode(user, { model: 'thermostat' });
  const range = { startMs: Date.now() - 72 * 3_600_000, hourCount: 72 };
  reportSeries(board, ['Thermostat', 'Setpoint'], range, (hour) => (hour % 24 < 14 ? 21 : 17));
  reportSeries(
    board,
    ['Thermostat', 'Temperature'],
    range,
    (hour) => Math.round(190 + 20 * Math.sin(hour / 4)) / 10,
  );
  await signInUser(page, user);
  await openDevice(page, 'Thermostat');
  const card = page.getByRole('region', { name: 'History' });
  const chart = card.getByRole('slider');
  await expect(chart).toHaveAttribute('aria-valuetext', /Setpoint: 21 °C$/);
  await card.scrollIntoViewIfNeeded();
  await auditScreen(page, 'chart-thermostat', 'Last 24 hours');

  await chooseOption(page, 'Compare with', 'Day before');
  await getButton(card, 'Previous day').click();
  await expect(chart).toHaveAccessibleName(/^History of Temperature, Yesterday\. Low 17/);
  await expect(chart).toHaveAttribute('aria-valuetext', /Day before: /);
});

test('activity groups one action, and filters by device, person and kind', async ({
  page,
  user,
  createUser,
  addNode,
}) => {
  const [guest, lock, ...lights] = await Promise.all([
    createUser(),
    addNode(user, { model: 'lock' }, { devices: [{ name: 'Lock', displayName: 'Front door' }] }),
    ...['Desk', 'Hall', 'Porch'].map((name) => addNode(user, {}, buildLightNames(name))),
  ]);
  await shareNode(user, guest, lock.node);
  await signInUser(page, user);
  await openTab(page, 'Activity');
  const writes = lights.map(({ node }) => ({
    nodeId: node.id,
    deviceName: 'Light',
    param: 'Power',
    value: false,
  }));
  await user.api.createWriteGroup({ body: { writes } });
  await guest.api.createWrite({
    params: { nodeId: lock.node.id },
    body: { deviceName: 'Lock', param: 'Lock State', value: 0 },
  });
  const group = getButton(page, /^You turned 3 devices off/);
  const unlockEntry = getButton(page, /unlocked Front door/);
  await expect(unlockEntry).toContainText(guest.email);
  await group.click();
  await auditScreen(page, 'activity-group', 'You turned Hall off');

  await chooseOption(page, 'Person', guest.email);
  await expect(unlockEntry).toBeVisible();
  await expect(group).toBeHidden();
  await chooseOption(page, 'Device', 'Hall');
  await auditScreen(page, 'activity-no-matches', 'No matching activity');
  await pressButton(page, 'Clear filters');
  await chooseOption(page, 'Kind', 'Setup and sharing');
  await expect(getButton(page, /accepted the invitation/)).toBeVisible();
  await expect(unlockEntry).toBeHidden();

  await openTab(page, 'Devices');
  await openDevice(page, 'Front door');
  const card = page.getByRole('region', { name: 'Recent activity' });
  await expect(card).toContainText(`Unlocked${guest.email}`);
  await auditScreen(page, 'activity-recent', 'Recent activity');
  await pressButton(page, 'See all');
  await expect(getButton(page, 'Device, Front door')).toBeVisible();
});
