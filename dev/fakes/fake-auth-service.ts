import { normalizeEmail, type Session } from '@sdc/contracts';
import type { AuthService, AuthState } from '@sdc/mobile/src/services/auth/auth-service';
import { createStore } from 'zustand/vanilla';
import { createApiError, type RequestRunner } from './fake-request';
import { getTimestamp } from './relative-time';
import { OWNER, SAMPLE_CODE, SAMPLE_PASSWORD, SAMPLE_SERVER_URL } from './sample-users';

const SIGNED_OUT_STATE = { status: 'signedOut', user: null, isSessionExpired: false } as const;

interface FakeAuthService extends AuthService {
  /** Ends the session as a revocation on the server does. */
  expireSession: () => void;
}

function buildSignedInState(email: string): AuthState {
  return { status: 'signedIn', user: { ...OWNER, email }, serverUrl: SAMPLE_SERVER_URL };
}

function buildSessions(): Session[] {
  const createdAt = getTimestamp(-240);
  return [
    { id: 'current', clientName: 'Phone', createdAt, lastUsedAt: getTimestamp(), isCurrent: true },
    {
      id: 'other',
      clientName: 'Tablet',
      createdAt,
      lastUsedAt: getTimestamp(-30),
      isCurrent: false,
    },
  ];
}

function refuseApiTokens(): never {
  throw createApiError('service_unavailable', 'API tokens need a server, and the demo has none');
}

/** `OWNER` is registered with `SAMPLE_PASSWORD`, and every code is `SAMPLE_CODE`. */
export function createFakeAuthService(
  runRequest: RequestRunner,
  { isSignedIn }: { isSignedIn: boolean },
): FakeAuthService {
  const state = createStore(() =>
    isSignedIn ? buildSignedInState(OWNER.email) : SIGNED_OUT_STATE,
  );
  const passwordsByEmail = new Map([[OWNER.email, SAMPLE_PASSWORD]]);
  let sessions = buildSessions();

  function requireCode(code: string) {
    if (code !== SAMPLE_CODE)
      throw createApiError('invalid_code', `The demo code is ${SAMPLE_CODE}`);
  }

  /** Returns the signed-in user's e-mail address if `password` is theirs. */
  function confirmPassword(password: string): string {
    const email = state.getState().user?.email ?? '';
    if (passwordsByEmail.get(email) === password) return email;
    throw createApiError('incorrect_password', 'Wrong password');
  }

  return {
    state,
    signUp: () => runRequest(() => undefined),
    verifySignUp: ({ email, password, code }) =>
      runRequest(() => {
        requireCode(code);
        passwordsByEmail.set(normalizeEmail(email), password);
        state.setState(buildSignedInState(normalizeEmail(email)), true);
      }),
    signIn: ({ email, password }) =>
      runRequest(() => {
        if (passwordsByEmail.get(normalizeEmail(email)) !== password) {
          const hint = `The demo account is ${OWNER.email}, password ${SAMPLE_PASSWORD}`;
          throw createApiError('invalid_credentials', `Wrong e-mail or password. ${hint}`);
        }
        state.setState(buildSignedInState(normalizeEmail(email)), true);
      }),
    signOut() {
      state.setState(SIGNED_OUT_STATE, true);
      return Promise.resolve();
    },
    expireSession: () => state.setState({ ...SIGNED_OUT_STATE, isSessionExpired: true }, true),
    requestPasswordReset: () => runRequest(() => undefined),
    confirmPasswordReset: ({ email, password, code }) =>
      runRequest(() => {
        requireCode(code);
        passwordsByEmail.set(normalizeEmail(email), password);
      }),
    changePassword: ({ currentPassword, newPassword }) =>
      runRequest(() => {
        passwordsByEmail.set(confirmPassword(currentPassword), newPassword);
        sessions = sessions.filter((session) => session.isCurrent);
      }),
    deleteAccount: ({ password }) =>
      runRequest(() => {
        passwordsByEmail.delete(confirmPassword(password));
        state.setState(SIGNED_OUT_STATE, true);
      }),
    listSessions: () => runRequest(() => sessions),
    revokeSession: (sessionId) =>
      runRequest(() => {
        sessions = sessions.filter((session) => session.id !== sessionId);
      }),
    listApiTokens: () => runRequest(() => []),
    createApiToken: () => runRequest(refuseApiTokens),
    revokeApiToken: () => runRequest(refuseApiTokens),
  };
}
