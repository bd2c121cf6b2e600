import { buildLightNode, DEFAULT_NODE_ID } from '@sdc/dev/fakes/node-builders';
import { OWNER, SAMPLE_PASSWORD } from '@sdc/dev/fakes/sample-users';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { pressControl } from '../support/user-actions';

// The presets' mocks discard listeners. The router subscribes through expo-linking.
beforeAll(() => {
  for (const linkingModule of [Linking, jest.requireMock('expo-linking')]) {
    jest
      .spyOn(linkingModule, 'addEventListener')
      .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
  }
});

async function renderSignedOutApp(initialUrl = '/') {
  const { services, view } = await renderApp({
    isSignedIn: false,
    initialUrl,
    nodes: [buildLightNode()],
  });
  const { authService } = services;

  async function runAction(action) {
    await act(async () => void action());
    await advanceTimers(0);
  }

  return {
    view,
    receiveLink: (path) =>
      runAction(() => DeviceEventEmitter.emit('url', { url: `smartdevicecontrol://${path}` })),
    signIn: () =>
      runAction(() => authService.signIn({ email: OWNER.email, password: SAMPLE_PASSWORD })),
    signOut: () => runAction(authService.signOut),
  };
}

describe('a link that arrives while the user is signed out', () => {
  it.each([
    'settings',
    `nodes/${DEFAULT_NODE_ID}/devices/Light`,
    `share?nodeId=${DEFAULT_NODE_ID}`,
  ])('opens %s after sign-in, but not again for the next session', async (path) => {
    const app = await renderSignedOutApp();
    await app.receiveLink(path);
    expect(app.view.getPathname()).toBe('/sign-in');

    await app.signIn();
    expect(app.view.getPathnameWithParams()).toBe(`/${path}`);

    await app.signOut();
    await app.signIn();
    expect(app.view.getPathname()).toBe('/');
  });

  it('replaces the launch link and earlier links', async () => {
    const app = await renderSignedOutApp('/settings');
    await app.receiveLink('notifications');
    await app.receiveLink('sharing-requests');
    await app.signIn();
    expect(app.view.getPathname()).toBe('/sharing-requests');
  });

  it('opens also after an earlier session', async () => {
    const app = await renderSignedOutApp();
    await app.signIn();
    await app.signOut();
    await app.receiveLink('notifications');
    await app.signIn();
    expect(app.view.getPathname()).toBe('/notifications');
  });

  it('shows Page not found only once', async () => {
    const app = await renderSignedOutApp();
    await app.receiveLink('unknown-page');
    await pressControl('button', 'Sign in');
    await app.signIn();
    expect(app.view.getPathname()).toBe('/');
  });

  it('opens at once if it needs no session', async () => {
    const app = await renderSignedOutApp();
    await app.receiveLink('sign-up');
    expect(app.view.getPathname()).toBe('/sign-up');
    await app.signIn();
    expect(app.view.getPathname()).toBe('/');
  });
});

it('does not keep a link that arrived during a session', async () => {
  const app = await renderSignedOutApp();
  await app.signIn();
  await app.receiveLink('notifications');
  expect(app.view.getPathname()).toBe('/notifications');

  await app.signOut();
  await app.signIn();
  expect(app.view.getPathname()).toBe('/');
});
