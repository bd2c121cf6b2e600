import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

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
