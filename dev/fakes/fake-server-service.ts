import { PRODUCT_ID, type ServerInfo } from '@sdc/contracts';
import { normalizeServerAddress } from '@sdc/mobile/src/services/server/server-address';
import type { ServerService, ServerState } from '@sdc/mobile/src/services/server/server-service';
import { createStore } from 'zustand/vanilla';
import { SAMPLE_SERVER_URL } from './sample-users';

export const SAMPLE_SERVER_INFO: ServerInfo = {
  product: PRODUCT_ID,
  version: '0.1.0',
  canSendEmail: true,
  analytics: null,
};

export type FakeServerOptions = Partial<ServerState & Pick<ServerService, 'canSelectServer'>>;

/** Every well-formed address counts as a server. */
export function createFakeServerService({
  url = SAMPLE_SERVER_URL,
  info = url === null ? null : SAMPLE_SERVER_INFO,
  canSelectServer = true,
}: FakeServerOptions = {}): ServerService {
  const state = createStore<ServerState>(() => ({ url, info }));
  return {
    state,
    canSelectServer,
    selectServer: (address) =>
      Promise.resolve().then(() =>
        state.setState({ url: normalizeServerAddress(address), info: SAMPLE_SERVER_INFO }),
      ),
  };
}
