import { createApiError } from '@sdc/dev/fakes/fake-request';
import { buildLightNode, buildSharedFields, UNLIMITED_CONTROL } from '@sdc/dev/fakes/node-builders';
import { GUEST, OWNER, SAMPLE_PASSWORD } from '@sdc/dev/fakes/sample-users';
import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

function scriptAuthService(commands) {
  return ({ authService }) => ({ authService: { ...authService, ...commands } });
}

it('shows the e-mail address and the app version', async () => {
  await renderApp({ initialUrl: '/settings' });
  for (const text of [OWNER.email, '1.2.3']) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('changes the password only with the current one, then returns to Settings', async () => {
  const changePassword = jest
    .fn()
    .mockRejectedValueOnce(createApiError('incorrect_password', 'Wrong password'))
    .mockResolvedValue();
  const { view } = await renderApp({
    initialUrl: '/settings/password',
    overrideServices: scriptAuthService({ changePassword }),
  });
  await fillFields({
    'Current password': 'wrong password 1',
    'New password': 'new password 1',
    'Confirm new password': 'new password 1',
  });
  await pressButton('Change password');
  expect(screen.getByText('Wrong password')).toBeOnTheScreen();

  await fillFields({ 'Current password': SAMPLE_PASSWORD });
  await pressButton('Change password');
  expect(changePassword.mock.lastCall).toMatchObject([
    { currentPassword: SAMPLE_PASSWORD, newPassword: 'new password 1' },
  ]);
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(view.getPathname()).toBe('/settings');
});

it('loads the sessions when the connection returns, and revokes one', async () => {
  const { account, services } = await renderApp({ initialUrl: '/settings' });
  const [currentSession, tabletSession] = await services.authService.listSessions();
  const revokeSession = jest.spyOn(services.authService, 'revokeSession').mockResolvedValue();
  const listSessions = jest.spyOn(services.authService, 'listSessions');
  act(() => account.setServerReachable(false));
  await pressButton(/^Sessions/);
  await advanceTimers(10);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText("Can't load your sessions")).toBeOnTheScreen();

  act(() => account.setServerReachable(true));
  await advanceTimers(10);
  expect(screen.queryByText('No connection')).toBeNull();

  listSessions.mockResolvedValue([currentSession]);
  await pressButton('Sign out Tablet');
  await advanceTimers(10);
  expect(revokeSession.mock.lastCall[0]).toBe(tabletSession.id);
  expect(screen.queryByText('Tablet')).toBeNull();
  expect(screen.getByText('This device')).toBeOnTheScreen();
});

it('lists the released nodes and shares before it deletes the account', async () => {
  const shares = [{ ...UNLIMITED_CONTROL, userId: GUEST.id, email: GUEST.email }];
  const nodes = [
    buildLightNode({ id: 'owned', shares }),
    buildLightNode({ id: 'shared', ...buildSharedFields() }),
  ];
  const deleteAccount = jest.fn(() => services.authService.signOut());
  const { services, view } = await renderApp({
    initialUrl: '/settings/delete-account',
    nodes,
    overrideServices: scriptAuthService({ deleteAccount }),
  });
  expect(screen.getByText('1 node will be released')).toBeOnTheScreen();
  expect(screen.getByText(`${GUEST.email} will lose access`)).toBeOnTheScreen();
  expect(screen.getByText("You'll lose access to 1 shared node")).toBeOnTheScreen();

  await pressButton('Delete account');
  await fillFields({ Password: SAMPLE_PASSWORD });
  await pressButton('Delete');
  expect(deleteAccount.mock.lastCall[0]).toEqual({ password: SAMPLE_PASSWORD });
  expect(view.getPathname()).toBe('/sign-in');
});

it('enables push notifications and tests them', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  await pressControl('button', /^Notifications/);
  await screen.findByText('This phone');
  await pressControl('switch', 'This phone');
  expect(services.pushService.state.getState().status).toBe('enabled');
  expect(screen.getByRole('switch', { name: 'This phone' })).toBeChecked();

  const result = { isDelivered: false, error: 'The push service refused it.' };
  jest.spyOn(services.channelService, 'testPhone').mockResolvedValue(result);
  await screen.findByRole('button', { name: 'Send test to This phone' });
  await pressButton('Send test to This phone');
  await screen.findByText(result.error);
});
