import { createAdminService } from './admin/create-admin-service';
import { createPostHogAnalytics } from './analytics/posthog-analytics';
import { createHttpAuthService } from './auth/http-auth-service';
import { createPendingCodeStore } from './auth/pending-code-store';
import { createPendingInvitationStore } from './auth/pending-invitation-store';
import { createSessionManager } from './auth/session-manager';
import { startNodeCache } from './cache/node-cache';
import { createNodeServices } from './create-node-services';
import { createNodeStateStore } from './nodes/node-state';
import { createPeopleService } from './people/people-service';
import type { AppPlatform } from './platform/app-platform';
import { createAssociationStore, createClaimStore } from './provisioning/node-record-stores';
import { createProvisioningBackend } from './provisioning/provisioning-backend';
import { createWifiCredentialStore } from './provisioning/wifi-credential-store';
import { createHttpServerService } from './server/http-server-service';
import { createPublicApi } from './server/public-api';

/** Builds the services that depend on the selected server, and restores the stored session. */
export function createServerServices(platform: AppPlatform) {
  const { subscribeToLifecycle } = platform;
  const { restoreServer, ...serverService } = createHttpServerService(platform);
  const sessionManager = createSessionManager(platform);
  const { sessionScope } = sessionManager;
  const pendingCodeStore = createPendingCodeStore(platform.storage, sessionScope);
  const getServerUrl = () => serverService.state.getState().url;
  const pendingInvitationStore = createPendingInvitationStore(platform.storage, getServerUrl);
  const nodeStateStore = createNodeStateStore();
  sessionScope.addEffect(({ storage }) =>
    startNodeCache(nodeStateStore, storage, subscribeToLifecycle),
  );

  const services = {
    ...createNodeServices(nodeStateStore, sessionScope, subscribeToLifecycle),
    serverService,
    authService: createHttpAuthService(
      platform,
      serverService.state,
      sessionManager,
      pendingCodeStore,
      pendingInvitationStore,
    ),
    pendingCodeStore,
    pendingInvitationStore,
    peopleService: createPeopleService(
      () => sessionScope.requireSession().gateway.api,
      () => createPublicApi(platform, serverService.state),
    ),
    adminService: createAdminService(platform, serverService.state, sessionScope),
    analytics: createPostHogAnalytics(platform, serverService.state, sessionScope),
    provisioningBackend: createProvisioningBackend(sessionScope),
    associationStore: createAssociationStore(sessionScope),
    claimStore: createClaimStore(sessionScope),
    wifiCredentialStore: createWifiCredentialStore(platform.secureStorage, sessionScope),
  };

  // Its token is not passed on, since the target of a redirect can be another server.
  function endRedirectedSession() {
    const record = sessionManager.getRecord();
    if (record === null || record.serverUrl === serverService.state.getState().url) return;
    void sessionManager.endSession({ isSessionExpired: true });
  }

  serverService.state.subscribe(endRedirectedSession);
  void restoreServer()
    .then(() => sessionManager.restoreSession(serverService.state.getState().url))
    .then(endRedirectedSession);
  return { services, sessionScope };
}
