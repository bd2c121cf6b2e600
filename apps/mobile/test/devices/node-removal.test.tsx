import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

it.each([
  [true, /schedules, scenes and names are also erased/],
  [false, /its schedules keep running/],
])('says what stays on a removed board with online=%s', async (online, expectedText) => {
  await renderApp({ initialUrl: `/nodes/${DEFAULT_NODE_ID}`, nodes: [buildLightNode({ online })] });
  await pressButton('Remove node');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(
    screen.getByText(/keeps your Wi-Fi password and any code for local control/),
  ).toBeOnTheScreen();
});

it('says what a transfer deletes and what stays on the board', async () => {
  await renderApp({ initialUrl: `/nodes/${DEFAULT_NODE_ID}/sharing`, nodes: [buildLightNode()] });
  await pressButton(/^Transfer ownership/);
  await fillFields({ 'New owner': 'buyer@example.com' });
  await pressButton('Continue');
  for (const expectedText of [
    /node name, room, history and activity are deleted/,
    /device names and schedules stay on it, and the schedules keep running/,
    /code for local control stays the same/,
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

it('says what stays on the boards of a deleted account', async () => {
  await renderApp({ initialUrl: '/settings/delete-account', nodes: [buildLightNode()] });
  expect(screen.getByText(/schedules keep running.*keeps your Wi-Fi password/)).toBeOnTheScreen();
});
