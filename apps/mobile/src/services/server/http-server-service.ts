import { createRequestSender } from '@sdc/client';
import {
  ApiError,
  buildApiRequest,
  endpoints,
  executeApiRequest,
  serverInfoSchema,
} from '@sdc/contracts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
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

  /**
   * Returns the target of a redirect. Through the redirect, a request would lose its Authorization
   * header, and send its password to an `http://` address first.
   */
  async function resolveServer(url: string): Promise<ServerRecord> {
    const { responseUrl, info } = await fetchServerInfo(fetch, url);
    return { url: originUrl ?? normalizeServerAddress(responseUrl), info };
  }

  async function refreshInfo() {
    const { url } = state.getState();
    if (url === null) return;
    const server = await resolveServer(url);
    if (state.getState().url === url) await saveServer(server);
  }

  platform.subscribeToLifecycle((event) => {
    if (isRetryTrigger(event)) refreshInfo().catch(ignoreError);
  });

  return {
    state,
    canSelectServer: originUrl === null,
    async selectServer(address) {
      await saveServer(await resolveServer(normalizeServerAddress(address)));
    },
    async restoreServer() {
      const server = await storedServer.loadValue();
      if (server !== null) state.setState(server);
      refreshInfo().catch(ignoreError);
    },
  };
}
