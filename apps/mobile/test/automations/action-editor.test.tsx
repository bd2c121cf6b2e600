import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { buildStandardServices } from '@sdc/dev/fakes/service-builders';
import { screen } from '@testing-library/react-native';
import { measureLists } from '../support/measure-lists';
import { renderApp } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';

/** Returns a function that saves the form and resolves with the light's stored settings. */
async function openEditor(settings) {
  const triggers = [{ m: 420, d: 31 }];
  const schedules = [
    { id: 'a1', name: 'Morning', enabled: true, triggers, action: { Light: settings } },
  ];
  const { writes } = await renderApp({
    nodes: [buildLightNode({ power: false, services: buildStandardServices({ schedules }) })],
    initialUrl: `/nodes/${DEFAULT_NODE_ID}/schedules/edit?id=a1`,
  });
  await measureLists();
  return async () => {
    await pressButton('Save');
    return writes.receivedWrites[0]?.value[0].action.Light ?? settings;
  };
}

it('offers no other setting beside Off', async () => {
  const saveSettings = await openEditor({ Power: true, Brightness: 30 });
  await pressControl('switch', 'Power');
  expect(screen.getByRole('checkbox', { name: 'Set Brightness' })).toBeDisabled();
  expect(await saveSettings()).toEqual({ Power: false });
});

it('saves no brightness when the power of a light that is off is added', async () => {
  const saveSettings = await openEditor({ Brightness: 30 });
  await pressControl('checkbox', 'Set Power');
  expect(await saveSettings()).toEqual({ Power: false });
});

it.each([
  ['switch', 'Power', { Power: true, Brightness: 30 }],
  ['checkbox', 'Set Power', { Brightness: 30 }],
])('restores the other settings when the %s "%s" ends Off', async (role, name, expected) => {
  const saveSettings = await openEditor({ Power: true, Brightness: 30 });
  await pressControl('switch', 'Power');
  await pressControl(role, name);
  expect(await saveSettings()).toEqual(expected);
});

it('warns of a stored action that combines Off with a brightness', async () => {
  const saveSettings = await openEditor({ Power: false, Brightness: 30 });
  expect(screen.getByText(/Remove them to keep it off/)).toBeOnTheScreen();
  await pressControl('checkbox', 'Set Brightness');
  expect(await saveSettings()).toEqual({ Power: false });
});
