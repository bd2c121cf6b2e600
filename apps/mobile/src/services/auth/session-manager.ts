import { createServerClient } from '@sdc/client';
import { userSchema, type SignInResponse } from '@sdc/contracts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAccessTokenProvider } from '../gateway/access-token-provider';
import { createHttpGateway, type HttpSession } from '../gateway/http-gateway';
import { isResponseLost } from '../gateway/lost-responses';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import {
  createSessionScope,
  createSignedOutError,
  type SessionScope,
} from '../session/session-scope';
import {
  createAccountStorage,
  getAccountKey,
  removeAllAccountData,
} from '../storage/account-storage';
import { createStoredValue } from '../storage/stored-value';
import type { AuthState, SignOutCause } from './auth-service';
import { sessionCredentialSchema } from './revocation-queue';

const SESSION_KEY = 'session';
const DELETION_CAUSE = { isSessionExpired: false, isAccountDeleted: true };

const sessionRecordSchema = sessionCredentialSchema.extend({
  user: userSchema.omit({ pushToken: true }),
});
type SessionRecord = z.infer<typeof sessionRecordSchema>;

interface ActiveSession {
  record: SessionRecord;
  lifetime: AbortController;
  /** A request to delete the account got no response, and the session has not been renewed since. */
  isDeletionUnanswered: boolean;
}

/** Owns the local side of the session: its stored record, its resources and `AuthState`. */
export interface SessionManager {
  state: ReadonlyStore<AuthState>;
  sessionScope: SessionScope<HttpSession>;
  getRecord: () => SessionRecord | null;
  /** Activates the stored session if it belongs to `serverUrl`. Needs no network. */
  restoreSession: (serverUrl: string | null) => Promise<void>;
  startSession: (serverUrl: string, response: SignInResponse) => Promise<void>;
  /** Removes the session and all account data from this client. */
  endSession: (cause: SignOutCause) => Promise<void>;
  /** Ends the session once the server has deleted the account, even if its response is lost. */
  deleteAccount: (requestDeletion: () => Promise<void>) => Promise<void>;
}

export function createSessionManager(platform: AppPlatform): SessionManager {
  const { fetch, storage } = platform;
  const state = createStore<AuthState>(() => ({ status: 'restoring', user: null }));
  const sessionScope = createSessionScope<HttpSession>();
  const storedRecord = createStoredValue(
    platform.secureStorage ?? storage,
    SESSION_KEY,
    sessionRecordSchema,
  );
  let activeSession: ActiveSession | null = null;

  function activateSession(record: SessionRecord, initialAccessToken: string | null) {
    const { serverUrl, user, refreshToken } = record;
    const lifetime = new AbortController();
    activeSession?.lifetime.abort();
    const session: ActiveSession = { record, lifetime, isDeletionUnanswered: false };
    activeSession = session;

    const tokenProvider = createAccessTokenProvider({
      initialAccessToken,
      async requestAccessToken() {
        // After this session ends, a browser's cookie may belong to another user.
        if (lifetime.signal.aborted) throw createSignedOutError();
        const api = createServerClient({ fetch, serverUrl });
        const response = await api.refreshAccessToken({ body: { refreshToken } });
        session.isDeletionUnanswered = false;
        return response;
      },
      onSessionRevoked() {
        if (lifetime.signal.aborted) return;
        void endSession(session.isDeletionUnanswered ? DELETION_CAUSE : { isSessionExpired: true });
      },
    });
    const accountKey = getAccountKey(serverUrl, user.id);
    sessionScope.setSession({
      userId: user.id,
      accountKey,
      gateway: createHttpGateway(platform, serverUrl, tokenProvider),
      storage: createAccountStorage(storage, accountKey, lifetime.signal),
    });
    state.setState({ status: 'signedIn', user, serverUrl }, true);
  }

  function deactivateSession(cause: SignOutCause) {
    activeSession?.lifetime.abort();
    activeSession = null;
    sessionScope.setSession(null);
    state.setState({ status: 'signedOut', user: null, ...cause }, true);
  }

  async function endSession(cause: SignOutCause) {
    deactivateSession(cause);
    await Promise.all([storedRecord.saveValue(null), removeAllAccountData(storage)]);
  }

  async function deleteAccount(requestDeletion: () => Promise<void>) {
    const session = activeSession;
    try {
      await requestDeletion();
    } catch (error) {
      if (session === null || !isResponseLost(error)) throw error;
      session.isDeletionUnanswered = true;
      // The WebSocket reports the end of the session, possibly before the request fails.
      const authState = state.getState();
      if (authState.status !== 'signedOut' || !authState.isSessionExpired) throw error;
    }
    await endSession(DELETION_CAUSE);
  }

  // Tabs share one cookie, so each follows a sign-in or sign-out in another.
  async function reloadStoredSession() {
    const record = await storedRecord.loadValue();
    if (record !== null) {
      activateSession(record, null);
      return;
    }
    deactivateSession({ isSessionExpired: false });
    await removeAllAccountData(storage);
  }

  platform.subscribeToStorageChanges((key) => {
    if (key === SESSION_KEY || key === null) void reloadStoredSession();
  });

  return {
    state,
    sessionScope,
    getRecord: () => activeSession?.record ?? null,
    endSession,
    deleteAccount,
    async restoreSession(serverUrl) {
      const record = await storedRecord.loadValue();
      // The iOS keychain outlives an uninstall, unlike the stored server address.
      if (record?.serverUrl === serverUrl) activateSession(record, null);
      else await endSession({ isSessionExpired: false });
    },
    async startSession(serverUrl, { accessToken, refreshToken, user }) {
      const record = sessionRecordSchema.parse({ serverUrl, refreshToken, user });
      await storedRecord.saveValue(record);
      activateSession(record, accessToken);
    },
  };
}
