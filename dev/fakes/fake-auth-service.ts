import { normalizeEmail, type Session } from '@sdc/contracts';
import type { AuthService, AuthState } from '@sdc/mobile/src/services/auth/auth-service';
import { createStore } from 'zustand/vanilla';
import { createApiError, rejectServerRequest, type RequestRunner } from './fake-request';
import { getTimestamp } from './relative-time';
import { OWNER, SAMPLE_PASSWORD, SAMPLE_SERVER_URL } from './sample-users';

const SIGNED_IN_STATE = { status: 'signedIn', user: OWNER, serverUrl: SAMPLE_SERVER_URL } as const;
const SIGNED_OUT_STATE = { status: 'signedOut', user: null, isSessionExpired: false } as const;

interface FakeAuthService extends AuthService {
  /** Ends the session as a revocation on the server does. */
  expireSession: () => void;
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

/** Signs `OWNER` in with `SAMPLE_PASSWORD`. A test scripts any change to the account. */
export function createFakeAuthService(
  runRequest: RequestRunner,
  { isSignedIn }: { isSignedIn: boolean },
): FakeAuthService {
  const state = createStore<AuthState>(() => (isSignedIn ? SIGNED_IN_STATE : SIGNED_OUT_STATE));

  return {
    state,
    signIn: ({ email, password }) =>
      runRequest(() => {
        if (normalizeEmail(email) !== OWNER.email || password !== SAMPLE_PASSWORD) {
          const hint = `The demo account is ${OWNER.email}, password ${SAMPLE_PASSWORD}`;
          throw createApiError('invalid_credentials', `Wrong e-mail or password. ${hint}`);
        }
        state.setState(SIGNED_IN_STATE, true);
      }),
    signOut() {
      state.setState(SIGNED_OUT_STATE, true);
      return Promise.resolve();
    },
    expireSession: () => state.setState({ ...SIGNED_OUT_STATE, isSessionExpired: true }, true),
    listSessions: () => runRequest(buildSessions),
    listApiTokens: () => runRequest(() => []),
    signUp: rejectServerRequest,
    verifySignUp: rejectServerRequest,
    requestPasswordReset: rejectServerRequest,
    confirmPasswordReset: rejectServerRequest,
    changePassword: rejectServerRequest,
    deleteAccount: rejectServerRequest,
    revokeSession: rejectServerRequest,
    createApiToken: rejectServerRequest,
    revokeApiToken: rejectServerRequest,
  };
}
