import type { HttpSession } from '../gateway/http-gateway';
import type { ReadonlyStore } from '../observable';
import type { AppPlatform } from '../platform/app-platform';
import { createPublicApi } from '../server/public-api';
import type { ServerState } from '../server/server-service';
import type { SessionScope } from '../session/session-scope';
import type { AdminService } from './admin-service';

export function createAdminService(
  platform: AppPlatform,
  serverState: ReadonlyStore<ServerState>,
  sessionScope: SessionScope<HttpSession>,
): AdminService {
  return {
    getApi: () => sessionScope.requireSession().gateway.api,
    async uploadFirmwareImage(body, onProgress) {
      const api = sessionScope.requireSession().gateway.createUploadApi(onProgress);
      return api.uploadFirmwareImage({ query: {}, body });
    },
    getFirstRunApi: () => createPublicApi(platform, serverState),
  };
}
