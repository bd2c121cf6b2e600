import type { ApiClient, ApiTokenRequest } from '@sdc/contracts';
import { onTestFinished } from 'vitest';
import { connectEventClient } from './event-client';
import type { TestServer } from './test-server';

/** Creates an API token of `user`, by default with the scope `control`, and its clients. */
export async function createTokenClient(
  server: TestServer,
  user: { api: ApiClient },
  fields: Partial<ApiTokenRequest> = {},
) {
  const apiToken = await user.api.createApiToken({
    body: { name: 'Script', scopes: ['control'], ...fields },
  });
  return {
    ...apiToken,
    api: server.createApi(() => apiToken.token),
    async connectEvents() {
      const client = await connectEventClient(server, { accessToken: apiToken.token });
      onTestFinished(client.close);
      return client;
    },
  };
}
