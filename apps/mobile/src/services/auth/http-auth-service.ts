import { createServerClient } from '@sdc/client';
import type { ApiClient, SignInResponse } from '@sdc/contracts';
import { createCommandRunner, hasErrorCode } from '../gateway/lost-responses';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import { createPublicApi, requireServerUrl } from '../server/public-api';
import type { ServerState } from '../server/server-service';
import type { AuthService, Credentials } from './auth-service';
import type { PendingCodeStore } from './pending-code-store';
import type { PendingInvitationStore } from './pending-invitation-store';
import { createRevocationQueue } from './revocation-queue';
import type { SessionManager } from './session-manager';

/** The id comes from the user's own list, so `forbidden` means that it has already been revoked. */
function ignoreEndedCredential(error: unknown): void {
  if (!hasErrorCode(error, 'forbidden')) throw error;
}

export function createHttpAuthService(
  platform: AppPlatform,
  serverState: ReadonlyStore<ServerState>,
  sessionManager: SessionManager,
  pendingCodeStore: PendingCodeStore,
  pendingInvitationStore: PendingInvitationStore,
): AuthService {
  const { fetch, getClientName } = platform;
  const useCookie = platform.secureStorage === null;
  const runCommand = createCommandRunner();
  const revocationQueue = createRevocationQueue(platform);
  void revocationQueue.processRevocations();

  const getPublicApi = () => createPublicApi(platform, serverState);
  const getSessionApi = () => sessionManager.sessionScope.requireSession().gateway.api;
  const isCodeRestored = () => pendingCodeStore.state.getState().pendingCode?.isRestored;

  async function createSession(requestSession: (api: ApiClient) => Promise<SignInResponse>) {
    const serverUrl = requireServerUrl(serverState);
    const sendRequest = () => requestSession(createServerClient({ fetch, serverUrl }));
    const response = await (useCookie ? revocationQueue.replaceCookie(sendRequest) : sendRequest());
    await sessionManager.startSession(serverUrl, response);
  }

  function signIn({ email, password }: Credentials) {
    const body = { email, password, useCookie, clientName: getClientName() };
    return createSession((api) => api.signIn({ body }));
  }

  /** Signs in without keeping the session. */
  async function verifyCredentials({ email, password }: Credentials) {
    const { accessToken } = await getPublicApi().signIn({ body: { email, password } });
    await createServerClient({
      fetch,
      serverUrl: requireServerUrl(serverState),
      accessToken,
    }).signOut();
  }

  return {
    state: sessionManager.state,
    async signUp({ email, password }) {
      const invitationToken = await pendingInvitationStore.loadToken();
      await getPublicApi().signUp({ body: { email, password, invitationToken } });
    },
    async verifySignUp({ email, password, code }) {
      const invitationToken = await pendingInvitationStore.loadToken();
      const body = {
        email,
        password,
        code,
        invitationToken,
        useCookie,
        clientName: getClientName(),
      };
      return runCommand({
        key: `verifySignUp ${email}`,
        sendCommand: () => createSession((api) => api.verifySignUp({ body })),
        repetitionCode: 'invalid_code',
        confirmEffect: () => signIn({ email, password }),
        mayPrecedeLaunch: isCodeRestored(),
      });
    },
    signIn,
    async signOut() {
      const record = sessionManager.getRecord();
      if (record === null) return;
      await Promise.all([
        revocationQueue.enqueueRevocation(record),
        sessionManager.endSession({ isSessionExpired: false }),
      ]);
    },
    requestPasswordReset: async (body) => getPublicApi().requestPasswordReset({ body }),
    confirmPasswordReset: (body) =>
      runCommand({
        key: `confirmPasswordReset ${body.email}`,
        sendCommand: async () => getPublicApi().confirmPasswordReset({ body }),
        repetitionCode: 'invalid_code',
        confirmEffect: () => verifyCredentials(body),
        mayPrecedeLaunch: isCodeRestored(),
      }),
    changePassword({ currentPassword, newPassword }) {
      const replacePassword = async (password: string) =>
        getSessionApi().changePassword({ body: { currentPassword: password, newPassword } });
      return runCommand({
        key: 'changePassword',
        sendCommand: () => replacePassword(currentPassword),
        repetitionCode: 'incorrect_password',
        confirmEffect: () => replacePassword(newPassword),
      });
    },
    deleteAccount: (body) =>
      sessionManager.deleteAccount(() => getSessionApi().deleteAccount({ body })),
    listSessions: async () => (await getSessionApi().listSessions()).sessions,
    revokeSession: async (id) =>
      getSessionApi().revokeSession({ params: { id } }).catch(ignoreEndedCredential),
    listApiTokens: async () => (await getSessionApi().listApiTokens()).tokens,
    createApiToken: async (body) => getSessionApi().createApiToken({ body }),
    revokeApiToken: async (id) =>
      getSessionApi().revokeApiToken({ params: { id } }).catch(ignoreEndedCredential),
  };
}
