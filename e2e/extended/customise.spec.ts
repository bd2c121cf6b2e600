import { getTile, openDevice } from '../support/device-steps';
import { expect, signInUser, test } from '../support/fixtures';
import { fillFields, openTab, pressButton } from '../support/page-steps';
import { auditScreen } from '../support/screen-audit';

async function selectOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}, ` }).click();
  await page
    .getByRole('radiogroup', { name: label })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}

async function saveSheet(page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the owner turns a relay into a garage door in a room of its own', async ({
  page,
  user,
  addNode,
}) => {
  const { board, node } = await addNode(user, { model: 'relay-board' });
  await signInUser(page, user);
  await openDevice(page, 'Relay 2');
  await pressButton(page, 'Customise');
  await selectOption(page, 'Show as', 'Garage door or gate');
  await expect(getTile(page, 'Preview')).toContainText('Closed');
  await page.getByRole('switch', { name: 'Reverse direction' }).click();
  await expect(getTile(page, 'Preview')).not.toContainText('Closed');
  await fillFields(page, { 'Room (optional)': 'Garage' });

  const devices = [{ name: 'Relay 2', params: [{ name: 'Power', label: 'Motor' }] }];
  await user.api.updateNode({ params: { nodeId: node.id }, body: { devices } });
  await auditScreen(page, 'customise-relay', 'just customised elsewhere');
  await saveSheet(page);

  expect((await user.api.getNode({ params: { nodeId: node.id } })).devices[1]).toMatchObject({
    kind: 'garageDoor',
    isInverted: true,
    room: 'Garage',
    params: [{}, { label: 'Motor' }],
  });
  expect(board.getParamValue('Relay 2', 'Power')).toBe(false);
});

test('sensors show true units, which the owner corrects and each user converts', async ({
  page,
  user,
  addNode,
}) => {
  await addNode(user, { model: 'plant-monitor' });
  await signInUser(page, user);
  await expect(getTile(page, 'Humidity')).toContainText(/63\s?%/);
  await expect(getTile(page, 'LDR')).toContainText('812');
  await expect(page.getByText('°')).toHaveCount(0);

  await openDevice(page, 'Humidity');
  await pressButton(page, 'Customise');
  await auditScreen(page, 'customise-sensor', 'Sent as “Temperature”: 63');
  await selectOption(page, 'Unit', '°C');
  await selectOption(page, 'Decimals', '2');
  await expect(getTile(page, 'Preview')).toContainText(/63\.00\s?°C/);
  await saveSheet(page);
  await pressButton(page, 'Back');

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Fahrenheit (°F)' }).click();
  await auditScreen(page, 'settings-temperature', 'Fahrenheit');
  await openTab(page, 'Devices');
  await expect(getTile(page, 'Humidity')).toContainText(/145\.40\s?°F/);
});
