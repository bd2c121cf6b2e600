import { getTile, openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { fillFields, getButton, pressButton } from '../support/page-steps';

function expectBoardValue(board, deviceName, paramName) {
  return expect.poll(() => board.getParamValue(deviceName, paramName));
}

function expectText(page, text) {
  return expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

test('a lock unlocks by a hold or a confirmation, and reports a jam', async ({
  page,
  user,
  addNode,
}) => {
  const { board } = await addNode(user, { model: 'lock' });
  await signInUser(page, user);
  await pressButton(page, 'Unlock Lock…');
  const holdButton = getButton(page, 'Hold to unlock');
  await holdButton.click();
  await pressButton(page.getByRole('dialog'), 'Cancel');
  expect(board.getParamValue('Lock', 'Lock State')).toBe(1);

  await holdButton.hover();
  await page.mouse.down();
  await expectBoardValue(board, 'Lock', 'Lock State').toBe(0);
  await page.mouse.up();
  await pressButton(page, 'Back');
  await pressButton(page, 'Lock Lock');
  await expectBoardValue(board, 'Lock', 'Lock State').toBe(1);

  await pressButton(page, 'Unlock Lock…');
  await holdButton.press('Enter');
  await pressButton(page.getByRole('dialog'), 'Unlock');
  await expectBoardValue(board, 'Lock', 'Lock State').toBe(0);
  board.pressButton();
  await expectText(page, 'Jammed');
});

test('a thermostat follows its stepper, dial and modes', async ({ page, user, addNode }) => {
  const { board } = await addNode(user, { model: 'thermostat' });
  await signInUser(page, user);
  await expect(getTile(page, 'Thermostat')).toContainText('21°');
  await pressButton(page, 'Increase Thermostat');
  await expectBoardValue(board, 'Thermostat', 'Setpoint').toBe(21.5);

  await openDevice(page, 'Thermostat');
  await expectText(page, 'Heating to');
  const handle = page.getByRole('slider', { name: 'Setpoint' });
  await handle.hover();
  const { y } = await handle.boundingBox();
  await page.mouse.down();
  // The top of the dial is the middle of the range from 10 to 30.
  await page.mouse.move(page.viewportSize().width / 2, y, { steps: 5 });
  await expect(handle).toHaveAttribute('aria-valuenow', '20');
  expect(board.getParamValue('Thermostat', 'Setpoint')).toBe(21.5);
  await page.mouse.up();
  await expectBoardValue(board, 'Thermostat', 'Setpoint').toBe(20);
  await page.getByRole('radio', { name: 'Cool' }).click();
  await expectBoardValue(board, 'Thermostat', 'Mode').toBe('Cool');
});

test('blinds, a garage door and an outlet are operated from their tiles', async ({
  page,
  user,
  addNode,
}) => {
  const [blinds, garageDoor, outlet] = await Promise.all(
    ['blinds', 'garage-door', 'outlet'].map((model) => addNode(user, { model })),
  );
  await signInUser(page, user);
  await expect(getTile(page, 'Blinds')).toContainText('40%');
  await pressButton(page, 'Close Blinds');
  await pressButton(page, 'Open Garage Door');
  await getTile(page, 'Outlet').getByRole('switch').click();
  await expect(getTile(page, 'Blinds')).toContainText('Closed');
  await expectBoardValue(blinds.board, 'Blinds', 'Position').toBe(0);
  await expectBoardValue(garageDoor.board, 'Garage Door', 'Position').toBe(100);
  await expectBoardValue(outlet.board, 'Outlet', 'Power').toBe(true);
});

test("a maker's sensors show true units, and a slider takes a typed value", async ({
  page,
  user,
  addNode,
}) => {
  const models = ['contact-sensor', 'stepper-motor', 'tank', 'energy-meter', 'plant-monitor'];
  const [contactSensor, motor] = await Promise.all(models.map((model) => addNode(user, { model })));
  await signInUser(page, user);
  contactSensor.board.pressButton();
  for (const [name, expectedText] of Object.entries({
    'Contact Sensor': /Open$/,
    'Water Tank': /64\s%$/,
    'Energy Meter': /\d\sW$/,
    Humidity: /63\s%$/,
    LDR: /812$/,
    Plant: /Needs watering$/,
  })) {
    await expect(getTile(page, name)).toHaveText(expectedText);
  }

  await openDevice(page, 'Motor');
  await pressButton(page, 'Type a value for Steps');
  await fillFields(page, { Value: '2500' });
  await pressButton(page, 'Set');
  await expectBoardValue(motor.board, 'Motor', 'Steps').toBe(2500);
});
