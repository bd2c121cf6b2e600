import { openDevice } from '../support/device-steps';
import { signInUser, test } from '../support/fixtures';
import { pressButton } from '../support/page-steps';
import { auditDialog, auditScreen } from '../support/screen-audit';

async function auditDevice(page, deviceName, expectedText) {
  await openDevice(page, deviceName);
  await auditScreen(page, `device-${deviceName.toLowerCase().replaceAll(' ', '-')}`, expectedText);
  await pressButton(page, 'Back');
}

test('the tiles and detail screens of appliances', async ({ page, user, addNode }) => {
  test.slow();
  const { board } = await addNode(user, { model: 'simple-lock' });
  const models = [
    'lock',
    'thermostat',
    'energy-meter',
    'minimal-light',
    'blinds',
    'tank',
    'garage-door',
    'plant-monitor',
  ];
  for (const model of models) await addNode(user, { model });
  board.pressButton();
  await signInUser(page, user);
  await auditScreen(page, 'devices-appliances', 'Unlocked');
  await auditDevice(page, 'Thermostat', 'Heat');
  await auditDevice(page, 'Blinds', '40% open');
  await auditDevice(page, 'Water Tank', 'Pump');
  await auditDevice(page, 'Energy Meter', 'Voltage');
});

test('a lock in each state', async ({ page, user, addNode }) => {
  test.slow();
  const { board } = await addNode(user, { model: 'lock' });
  await signInUser(page, user);
  await openDevice(page, 'Lock');
  await auditScreen(page, 'device-locked', 'Hold to unlock');
  await auditDialog(page, 'device-unlock-dialog', 'Hold to unlock', 'Unlock Lock?');
  board.pressButton();
  await auditScreen(page, 'device-jammed', 'Jammed');
});

test('an air conditioner that is off, and its typed target', async ({ page, user, addNode }) => {
  const { board } = await addNode(user, { model: 'air-conditioner' });
  board.pressButton();
  await signInUser(page, user);
  await openDevice(page, 'Air Conditioner');
  await auditScreen(page, 'device-air-conditioner', 'Off · Set to');
  await auditDialog(
    page,
    'device-exact-value',
    '23°, Type a value for Setpoint',
    'From 10 °C to 30 °C',
  );
});
