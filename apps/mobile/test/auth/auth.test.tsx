import { OWNER, SAMPLE_PASSWORD, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { SAMPLE_SERVER_INFO } from '@sdc/dev/fakes/fake-server-service';
import { createMemoryStorage } from '@sdc/dev/fakes/memory-storage';
import { CODE_LIFETIME_MS, CODE_RESEND_COOLDOWN_MS } from '@sdc/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { BackHandler } from 'react-native';
import { createPendingCodeStore } from '../../src/services/auth/pending-code-store';
import { createNodeStateStore } from '../../src/services/nodes/node-state';
import { createSessionScope } from '../../src/services/session/session-scope';
import { advanceTimers } from '../support/advance-timers';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

const CODE = '123456';

/** The server accepts every code request and every code. */
function renderSignedOutApp({ serviceOverrides, ...options } = {}) {
  const overrideServices = ({ authService }) => ({
    authService: {
      ...authService,
      signUp: jest.fn().mockResolvedValue(),
      verifySignUp: jest.fn(() =>
        authService.signIn({ email: OWNER.email, password: SAMPLE_PASSWORD }),
      ),
      requestPasswordReset: jest.fn().mockResolvedValue(),
      confirmPasswordReset: jest.fn().mockResolvedValue(),
    },
    ...serviceOverrides,
  });
  return renderApp({ isSignedIn: false, overrideServices, ...options });
}

function expectSubmittedCode(command, email) {
  expect(command.mock.calls).toMatchObject([[{ email, password: 'new password 1', code: CODE }]]);
}

async function signIn(password = SAMPLE_PASSWORD) {
  await fillFields({ 'E-mail': ' Owner@Example.COM ', Password: password });
  await pressButton('Sign in');
}

async function submitSignUp(confirmation = 'new password 1') {
  await fillFields({
    'E-mail': 'guest@example.com',
    Password: 'new password 1',
    'Confirm password': confirmation,
  });
  await pressButton('Sign up');
}

describe('sign in', () => {
  it('submits with the return key of the last field only', async () => {
    const { view } = await renderSignedOutApp();
    await fillFields({ 'E-mail': OWNER.email, Password: SAMPLE_PASSWORD });
    for (const [label, expectedPath] of [
      ['E-mail', '/sign-in'],
      ['Password', '/'],
    ]) {
      fireEvent(screen.getByLabelText(label), 'submitEditing');
      await advanceTimers(0);
      expect(view.getPathname()).toBe(expectedPath);
    }
  });

  it('opens the requested deep link, but not again for the next session', async () => {
    const { view } = await renderSignedOutApp({ initialUrl: '/settings' });
    expect(view.getPathname()).toBe('/sign-in');

    await signIn();
    expect(view.getPathname()).toBe('/settings');

    await pressButton('Sign out');
    await signIn();
    expect(view.getPathname()).toBe('/');
  });

  it('keeps the deep link if the stored session has expired', async () => {
    const { services, view } = await renderApp({
      initialUrl: '/settings',
      overrideServices: ({ nodeStore }) => ({
        nodeStore: { ...nodeStore, state: createNodeStateStore() },
      }),
    });
    act(() => services.authService.expireSession());
    await advanceTimers(0);

    await signIn();
    expect(view.getPathname()).toBe('/settings');
  });

  it("distinguishes the server's refusal from an unreachable server, and keeps the input", async () => {
    const { account } = await renderSignedOutApp();
    await signIn('wrong password 1');
    expect(screen.getByText(/^Wrong e-mail or password/)).toBeOnTheScreen();

    account.setServerReachable(false);
    await pressButton('Sign in');
    expect(screen.getByText("Can't reach sign-in")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password 1');
  });

  it('sends no password until a valid server is chosen', async () => {
    const { services } = await renderSignedOutApp({ server: { url: null } });
    await signIn();
    await fillFields({ 'Server address': 'http://home.example.com' });
    await pressButton('Connect');

    expect(screen.getByText(/starts with https/)).toBeOnTheScreen();
    expect(services.serverService.state.getState().url).toBeNull();
    expect(services.authService.state.getState().status).toBe('signedOut');
  });

  it('selects a scanned server only after the user confirms it', async () => {
    const { services } = await renderSignedOutApp({ server: { url: null } });
    await pressButton('Choose your server');
    await pressButton('Scan code');
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
      data: 'https://lab.example.com',
    });
    await advanceTimers(0);
    expect(services.serverService.state.getState().url).toBeNull();

    await pressButton('Connect');
    expect(services.serverService.state.getState().url).toBe('https://lab.example.com');
  });
});

describe('sign up', () => {
  it('requires a matching confirmation, then accepts a code pasted with a space', async () => {
    const { services, view } = await renderSignedOutApp({ initialUrl: '/sign-up' });
    await submitSignUp('other password 1');
    expect(screen.getByText("The passwords don't match")).toBeOnTheScreen();

    await submitSignUp();
    await fillFields({ 'Verification code': CODE.replace(/^.../, '$& ') });
    await pressButton('Confirm');
    expectSubmittedCode(services.authService.verifySignUp, 'guest@example.com');
    expect(view.getPathname()).toBe('/');
  });

  it("returns from the code to the filled form with Android's Back", async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderSignedOutApp({ initialUrl: '/sign-up' });
    await submitSignUp();

    const [, handleBackPress] = listenerSpy.mock.lastCall;
    act(() => expect(handleBackPress()).toBe(true));
    expect(screen.getByLabelText('Confirm password')).toHaveDisplayValue('new password 1');
  });

  it('resends the code only after the cooldown', async () => {
    const { services } = await renderSignedOutApp({ initialUrl: '/sign-up' });
    const signUpSpy = jest.spyOn(services.authService, 'signUp');
    await submitSignUp();
    expect(screen.getByText('Resend code in 60 s')).toBeOnTheScreen();

    await advanceTimers(CODE_RESEND_COOLDOWN_MS);
    await pressButton('Resend code');
    expect(signUpSpy).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Resend code in 60 s')).toBeOnTheScreen();
  });

  it.each(['/sign-up', '/forgot-password'])(
    'says at %s that mail is not configured',
    async (initialUrl) => {
      await renderSignedOutApp({
        initialUrl,
        server: { info: { ...SAMPLE_SERVER_INFO, canSendEmail: false } },
      });
      expect(screen.getByText("This server can't send e-mail")).toBeOnTheScreen();
    },
  );
});

it('returns to Sign in with the e-mail address after a password reset', async () => {
  const { services, view } = await renderSignedOutApp();
  await pressButton('Forgot password?');
  await fillFields({ 'E-mail': OWNER.email });
  await pressButton('Send code');
  await fillFields({ 'Verification code': CODE, 'New password': 'new password 1' });
  await pressButton('Reset password');
  expectSubmittedCode(services.authService.confirmPasswordReset, OWNER.email);
  expect(view.getPathname()).toBe('/sign-in');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(OWNER.email);
});

describe('after a reload', () => {
  let storage;
  beforeEach(() => void (storage = createMemoryStorage()));

  function loadPage(initialUrl) {
    const pendingCodeStore = createPendingCodeStore(storage, createSessionScope());
    return renderSignedOutApp({ initialUrl, serviceOverrides: { pendingCodeStore } });
  }

  it('continues a sign-up at its code, without having stored the password', async () => {
    await loadPage('/sign-up');
    await submitSignUp();
    expect(JSON.stringify([...storage.items])).not.toContain('new password 1');
    screen.unmount();

    const { services, view } = await loadPage('/sign-up');
    expect(screen.getByText(/code we sent to guest@example.com/)).toBeOnTheScreen();
    await fillFields({ 'Verification code': CODE, Password: 'new password 1' });
    await pressButton('Confirm');
    expectSubmittedCode(services.authService.verifySignUp, 'guest@example.com');
    expect(view.getPathname()).toBe('/');
  });

  it('continues a password reset at its code, and then deletes the stored request', async () => {
    await loadPage('/forgot-password');
    await fillFields({ 'E-mail': OWNER.email });
    await pressButton('Send code');
    screen.unmount();

    const { services, view } = await loadPage('/forgot-password');
    await fillFields({ 'Verification code': CODE, 'New password': 'new password 1' });
    await pressButton('Reset password');
    expectSubmittedCode(services.authService.confirmPasswordReset, OWNER.email);
    expect(view.getPathname()).toBe('/sign-in');
    expect(storage.items.size).toBe(0);
  });

  it('discards a code that has expired', async () => {
    const sentAtMs = jest.getRealSystemTime() - CODE_LIFETIME_MS;
    const request = { flow: 'signUp', serverUrl: SAMPLE_SERVER_URL, email: OWNER.email, sentAtMs };
    await storage.setItem('pending-code', JSON.stringify(request));

    await loadPage('/sign-up');
    expect(screen.getByText('Create your account')).toBeOnTheScreen();
    expect(storage.items.size).toBe(0);
  });
});
