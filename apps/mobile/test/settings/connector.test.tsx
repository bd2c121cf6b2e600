import { buildDevice, buildLightNode, buildNode } from '@sdc/dev/fakes/node-builders';
import { buildParam } from '@sdc/dev/fakes/param-builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { NewConnectorScreen } from '../../src/features/connector';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('omits a garage door from the token, even if it is shown as another kind', async () => {
  const params = [buildParam('Open', { dataType: 'bool', uiType: 'trigger' })];
  const devices = [buildDevice('Garage', { type: 'esp.device.garage-door', params })];
  const createApiToken = jest.fn(async () => ({ token: 'sdc_secret' }));
  await renderWithServices(<NewConnectorScreen />, {
    nodes: [buildLightNode({ id: 'lamp' }), buildNode({ id: 'garage', devices })],
    overrideServices: ({ authService }) => ({ authService: { ...authService, createApiToken } }),
  });
  await advanceTimers(10);
  expect(screen.getByText(/^Locks and garage doors are left out/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('checkbox', { name: /^Home Assistant/ }));
  await pressButton('Create token');
  expect(createApiToken.mock.calls).toMatchObject([[{ nodeIds: ['lamp'] }]]);
});
