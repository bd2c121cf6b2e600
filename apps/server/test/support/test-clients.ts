import { createApiClient } from '@sdc/contracts';
import type { TestMailbox } from './test-mailbox';

export const TEST_PASSWORD = 'correct horse 1';

type RequestSender = (path: string, init?: RequestInit) => Promise<Response>;

/** The API clients of a server: an anonymous one, and one per session. */
export function createTestClients(sendRequest: RequestSender, mailbox: TestMailbox) {
  let userCount = 0;

  function createApi(getAccessToken: () => string) {
    return createApiClient(({ path, init }) => {
      const headers = { ...init.headers, authorization: `Bearer ${getAccessToken()}` };
      return sendRequest(path, { ...init, headers });
    });
  }

  const api = createApiClient(({ path, init }) => sendRequest(path, init));

  function createSessionClient(session: Awaited<ReturnType<typeof api.signIn>>, password: string) {
    const user = {
      id: session.user.id,
      email: session.user.email,
      password,
      accessToken: session.accessToken,
      refreshToken: session.refreshToken!,
      api: createApi((): string => user.accessToken),
      /** Needed after the clock has moved by 30 minutes or more. */
      async refreshAccessToken() {
        const body = { refreshToken: session.refreshToken };
        user.accessToken = (await api.refreshAccessToken({ body })).accessToken;
      },
    };
    return user;
  }

  return {
    createApi,
    api,
    sendRequest,
    async createUser(email = `user-${++userCount}@example.com`) {
      const body = { email, password: TEST_PASSWORD };
      await api.signUp({ body });
      const code = await mailbox.takeCode(email);
      return createSessionClient(
        await api.verifySignUp({ body: { ...body, code } }),
        body.password,
      );
    },
    /** Starts another session of an existing user. */
    async signIn({ email, password }: { email: string; password: string }) {
      return createSessionClient(await api.signIn({ body: { email, password } }), password);
    },
  };
}
