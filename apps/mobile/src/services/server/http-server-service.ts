import {
  ApiError,
  buildApiRequest,
  endpoints,
  executeApiRequest,
  serverInfoSchema,
} from '@sdc/contracts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createRequestSender } from '../gateway/request-sender';
import { isRetryTrigger, type AppPlatform } from '../platform/app-platform';
import { ignoreError } from '../promises';
import { createStoredValue } from '../storage/stored-value';
import { normalizeServerAddress } from './server-address';
import { ServerSelectionError, type ServerService, type ServerState } from './server-service';

const serverRecordSchema = z.object({ url: z.string(), info: serverInfoSchema });
type ServerRecord = z.infer<typeof serverRecordSchema>;

interface HttpServerService extends ServerService {
  /** Loads the stored server without waiting for the network. */
  restoreServer: () => Promise<void>;
}

async function fetchServerInfo(fetch: AppPlatform['fetch'], serverUrl: string) {
  try {
    return await executeApiRequest(
      createRequestSender({ fetch, serverUrl }),
      buildApiRequest(endpoints.getServerInfo),
      async (response) => ({
        // A phone does not set `response.redirected`.
        responseUrl: response.url || serverUrl,
        info: serverInfoSchema.parse(await response.json()),
      }),
    );
  } catch (error) {
    const status = error instanceof ApiError ? error.status : null;
    throw new ServerSelectionError(
      status === null || status >= 500 ? 'server_unreachable' : 'unrecognized_server',
      `No valid server info: serverUrl=${serverUrl}, status=${String(status)}`,
      { cause: error },
    );
  }
}

export function createHttpServerService(platform: AppPlatform): HttpServerService {
  const { fetch, originUrl } = platform;
  const state = createStore<ServerState>(() => ({ url: originUrl, info: null }));
  const storedServer = createStoredValue(platform.storage, 'server', serverRecordSchema);

  async function saveServer(server: ServerRecord) {
    state.setState(server);
    await storedServer.saveValue(server);
  }

  async function refreshInfo() {
    const { url } = state.getState();
    if (url === null) return;
    const { info } = await fetchServerInfo(fetch, url);
    if (state.getState().url === url) await saveServer({ url, info });
  }

  platform.subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) refreshInfo().catch(ignoreError);
  });

  return {
    state,
    canSelectServer: originUrl === null,
    async selectServer(address) {
      const { responseUrl, info } = await fetchServerInfo(fetch, normalizeServerAddress(address));
      // A redirect drops the Authorization header, so its target is validated and stored instead.
      await saveServer({ url: normalizeServerAddress(responseUrl), info });
    },
    async restoreServer() {
      const server = await storedServer.loadValue();
      if (server !== null) state.setState(server);
      refreshInfo().catch(ignoreError);
    },
  };
}
