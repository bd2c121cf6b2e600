import { createServerClient } from '@sdc/client';
import type { HttpSession } from '../gateway/http-gateway';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import type { ServerState } from '../server/server-service';
import type { SessionScope } from '../session/session-scope';
import type { AdminService } from './admin-service';

export function createAdminService(
  { fetch }: AppPlatform,
  serverState: ReadonlyStore<ServerState>,
  sessionScope: SessionScope<HttpSession>,
): AdminService {
  return {
    getApi: () => sessionScope.requireSession().gateway.api,
    getFirstRunApi() {
      const { url: serverUrl } = serverState.getState();
      if (serverUrl === null) throw new Error('The first run requires a selected server');
      return createServerClient({ fetch, serverUrl });
    },
  };
}
