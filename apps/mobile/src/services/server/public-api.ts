import { createServerClient } from '@sdc/client';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import type { ServerState } from './server-service';

export function requireServerUrl(serverState: ReadonlyStore<ServerState>): string {
  const { url } = serverState.getState();
  if (url === null) throw new Error('No server is selected: call selectServer first');
  return url;
}

/** Returns a client for the routes of the selected server that need no session. */
export function createPublicApi({ fetch }: AppPlatform, serverState: ReadonlyStore<ServerState>) {
  return createServerClient({ fetch, serverUrl: requireServerUrl(serverState) });
}
