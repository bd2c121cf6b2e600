import {
  createApiClient,
  type ApiClient,
  type ApiRequest,
  type SignInResponse,
} from '@sdc/contracts';
import type { MailInbox } from './mail-inbox';

export interface UserCredentials {
  email: string;
  password: string;
}

export interface UserSession extends UserCredentials {
  id: string;
  /** As issued at sign-in; `api` renews its own. */
  accessToken: string;
  api: ApiClient;
}

/** Signs users up and in through the public API, as the app does. */
export function createUserSessionFactory(serverUrl: string, mailInbox: MailInbox) {
  let requestCount = 0;
  const publicApi = createApiClient(({ path, init }) => {
    // A test run signs up more users than the server allows for one IP address.
    const headers = { ...init.headers, 'x-forwarded-for': `192.0.2.${requestCount++ % 256}` };
    return fetch(serverUrl + path, { ...init, headers });
  });

  function createSession(credentials: UserCredentials, signIn: SignInResponse): UserSession {
    let { accessToken } = signIn;
    const sendRequest = ({ path, init }: ApiRequest) =>
      fetch(serverUrl + path, {
        ...init,
        headers: { ...init.headers, authorization: `Bearer ${accessToken}` },
      });

    const api = createApiClient(async (request) => {
      const response = await sendRequest(request);
      if (response.status !== 401) return response;
      ({ accessToken } = await publicApi.refreshAccessToken({
        body: { refreshToken: signIn.refreshToken },
      }));
      return sendRequest(request);
    });
    return { ...credentials, id: signIn.user.id, accessToken, api };
  }

  return {
    signInUser: async (credentials: UserCredentials) =>
      createSession(credentials, await publicApi.signIn({ body: credentials })),

    signUpUser: async (credentials: UserCredentials) => {
      await publicApi.signUp({ body: credentials });
      const code = await mailInbox.readMailedCode(credentials.email);
      return createSession(
        credentials,
        await publicApi.verifySignUp({ body: { ...credentials, code } }),
      );
    },
  };
}
