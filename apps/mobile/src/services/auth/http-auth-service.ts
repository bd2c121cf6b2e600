import type { ApiClient, SignInResponse } from '@sdc/contracts';
import { createServerClient } from '../gateway/request-sender';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import type { ServerState } from '../server/server-service';
import type { AuthService } from './auth-service';
import { createRevocationQueue } from './revocation-queue';
import type { SessionManager } from './session-manager';

export function createHttpAuthService(
  platform: AppPlatform,
  serverState: ReadonlyStore<ServerState>,
  sessionManager: SessionManager,
): AuthService {
  const { fetch, getClientName } = platform;
  const useCookie = platform.secureStorage === null;
  const revocationQueue = createRevocationQueue(platform);
  void revocationQueue.processRevocations();

  function requireServerUrl(): string {
    const { url } = serverState.getState();
    if (url === null) throw new Error('No server is selected: call selectServer first');
    return url;
  }

  const getPublicApi = () => createServerClient({ fetch, serverUrl: requireServerUrl() });
  const getSessionApi = () => sessionManager.sessionScope.requireSession().gateway.api;

  async function createSession(requestSession: (api: ApiClient) => Promise<SignInResponse>) {
    const serverUrl = requireServerUrl();
    const sendRequest = () => requestSession(createServerClient({ fetch, serverUrl }));
    const response = await (useCookie ? revocationQueue.replaceCookie(sendRequest) : sendRequest());
    await sessionManager.startSession(serverUrl, response);
  }

  return {
    state: sessionManager.state,
    signUp: async ({ email, password }) => getPublicApi().signUp({ body: { email, password } }),
    verifySignUp: ({ email, password, code }) =>
      createSession((api) =>
        api.verifySignUp({
          body: { email, password, code, useCookie, clientName: getClientName() },
        }),
      ),
    signIn: ({ email, password }) =>
      createSession((api) =>
        api.signIn({ body: { email, password, useCookie, clientName: getClientName() } }),
      ),
    async signOut() {
      const record = sessionManager.getRecord();
      if (record === null) return;
      await Promise.all([
        revocationQueue.enqueueRevocation(record),
        sessionManager.endSession({ isSessionExpired: false }),
      ]);
    },
    requestPasswordReset: async (body) => getPublicApi().requestPasswordReset({ body }),
    confirmPasswordReset: async (body) => getPublicApi().confirmPasswordReset({ body }),
    changePassword: async (body) => getSessionApi().changePassword({ body }),
    async deleteAccount(body) {
      await getSessionApi().deleteAccount({ body });
      await sessionManager.endSession({ isSessionExpired: false });
    },
    listSessions: async () => (await getSessionApi().listSessions()).sessions,
    revokeSession: async (id) => getSessionApi().revokeSession({ params: { id } }),
  };
}
