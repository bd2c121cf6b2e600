import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { NewTokenScreen, TokensScreen } from '../../src/features/api-tokens';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PAST_TIME = '2020-01-01T00:00:00Z';
const TOKEN = {
  id: 'a',
  name: 'Grafana',
  scopes: ['read'],
  createdAt: PAST_TIME,
  lastUsedAt: null,
};

async function renderScreen(element, commands = {}) {
  await renderWithServices(element, {
    nodes: [buildLightNode({ id: 'lamp' })],
    overrideServices: ({ authService }) => ({ authService: { ...authService, ...commands } }),
  });
  await advanceTimers(10);
}

it('marks an expired token, and counts the nodes that it can no longer reach', async () => {
  const fields = { id: 'b', name: 'Old', expiresAt: PAST_TIME, nodeIds: ['lamp', 'removed'] };
  const listApiTokens = async () => [TOKEN, { ...TOKEN, ...fields }];
  await renderScreen(<TokensScreen />, { listApiTokens });

  const expiredCard = within(screen.getByLabelText('Old'));
  expect(expiredCard.getByText('Expired')).toBeOnTheScreen();
  expect(expiredCard.getByText(/ and 1 unavailable node$/)).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Grafana')).queryByText('Expired')).toBeNull();
});

it('creates a read token by default, and reports a refused copy', async () => {
  const createApiToken = jest.fn(async () => ({ ...TOKEN, token: 'sdc_secret' }));
  await renderScreen(<NewTokenScreen />, { createApiToken });
  await pressButton('Create token');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();

  await fillFields({ Name: ' Grafana ' });
  await pressButton('Create token');
  expect(createApiToken.mock.calls).toEqual([
    [{ name: 'Grafana', scopes: ['read'], idempotencyKey: expect.any(String) }],
  ]);

  setStringAsync.mockResolvedValue(false);
  await pressButton('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('sdc_secret');
  expect(screen.getByText(/^Couldn't copy/)).toBeOnTheScreen();
});

it('keeps the input after a refusal', async () => {
  await renderScreen(<NewTokenScreen />);
  await fillFields({ Name: 'Grafana' });
  await pressButton('Create token');
  expect(screen.getByText(/^This needs a server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grafana');
});
