import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';

const POWER_ADDRESS = { nodeId: DEFAULT_NODE_ID, deviceName: 'Light', param: 'Power' };

it('reports an unconfirmed write on any screen, and resends it only on Retry', async () => {
  const { services, writes } = await renderApp({
    initialUrl: '/settings',
    nodes: [buildLightNode()],
  });
  writes.suspendAcknowledgements();
  act(() => void services.nodeStore.writeParam(POWER_ADDRESS, true));
  await advanceTimers(12_000);
  expect(screen.getByText("Couldn't turn on Light. The device didn't confirm.")).toBeOnTheScreen();
  expect(writes.receivedWrites).toHaveLength(1);

  await pressButton('Retry');
  expect(writes.receivedWrites.map(({ value }) => value)).toEqual([true, true]);
});

it.each([
  ['shareRequest.received', '/sharing-requests'],
  ['node.alert', '/notifications'],
])('a tap on the push notification %s opens %s', async (type, expectedPathname) => {
  const { services, view } = await renderApp({ initialUrl: '/settings' });
  act(() => services.pushService.tapNotification({ type, nodeId: null, shareRequestId: null }));
  await advanceTimers(0);
  expect(view.getPathname()).toBe(expectedPathname);
});

it('explains a session that the server ended', async () => {
  const { services, view } = await renderApp({ initialUrl: '/settings' });
  act(() => services.authService.expireSession());
  await advanceTimers(0);
  expect(view.getPathname()).toBe('/sign-in');
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

it("discards the previous user's queries when another tab signs in", async () => {
  const { services } = await renderApp({ initialUrl: '/settings/sessions' });
  expect(await screen.findByText('Tablet')).toBeOnTheScreen();

  jest.spyOn(services.authService, 'listSessions').mockResolvedValue([]);
  act(() => services.authService.state.setState({ user: GUEST }));
  await advanceTimers(0);
  expect(screen.queryByText('Tablet')).toBeNull();
});

it('leads from an unknown path back to the tabs', async () => {
  const { view } = await renderApp({ initialUrl: '/unknown/path' });
  await pressButton('Go to Devices');
  expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();

  await pressControl('tab', 'Settings');
  expect(view.getPathname()).toBe('/settings');
});

it('switches tabs that are stacked on a deep-linked screen', async () => {
  const { view } = await renderApp({ initialUrl: '/settings/password' });
  act(() => router.push('/'));
  await pressControl('tab', 'Settings');
  expect(view.getPathname()).toBe('/settings');
});
