import { createPendingCodeStore } from '@sdc/mobile/src/services/auth/pending-code-store';
import { createPendingInvitationStore } from '@sdc/mobile/src/services/auth/pending-invitation-store';
import { createNodeServices } from '@sdc/mobile/src/services/create-node-services';
import { createNodeStateStore } from '@sdc/mobile/src/services/nodes/node-state';
import { createEmitter } from '@sdc/mobile/src/services/observable';
import { createFixedPermission } from '@sdc/mobile/src/services/permissions/permission';
import type { LifecycleEvent } from '@sdc/mobile/src/services/platform/app-platform';
import { createWakeLockStore } from '@sdc/mobile/src/services/preferences/wake-lock-store';
import {
  createAssociationStore,
  createClaimStore,
} from '@sdc/mobile/src/services/provisioning/node-record-stores';
import { createSearchPrefixStore } from '@sdc/mobile/src/services/provisioning/search-prefix-store';
import { createWifiCredentialStore } from '@sdc/mobile/src/services/provisioning/wifi-credential-store';
import type { Services } from '@sdc/mobile/src/services/services';
import { createSessionScope } from '@sdc/mobile/src/services/session/session-scope';
import type { ProvisioningAnalyticsEvent } from '@sdc/provisioning';
import { FakeAccount, type AccountData } from './fake-account';
import { createFakeAuthService } from './fake-auth-service';
import { createFakeGateway } from './fake-gateway';
import { createFakePeopleService } from './fake-people-service';
import { createFakeProvisioning } from './fake-provisioning';
import { createFakePushService } from './fake-push-service';
import { rejectServerRequest } from './fake-request';
import { createFakeServerService, type FakeServerOptions } from './fake-server-service';
import { FakeWrites, type OperationReportBuilder } from './fake-writes';
import { createMemoryStorage } from './memory-storage';

interface FakeServicesOptions extends AccountData {
  isSignedIn?: boolean;
  server?: FakeServerOptions;
  /** Default: such writes are refused. */
  buildOperationReports?: OperationReportBuilder;
}

function refuseAdminApi(): never {
  throw new Error('The admin area requires a server');
}

/**
 * Builds in-memory services and the controls that tests use. The `NodeStore` is the app's own,
 * over an in-memory gateway, and has its snapshot when this function returns.
 */
export function createFakeServices({
  isSignedIn = true,
  server,
  buildOperationReports,
  ...data
}: FakeServicesOptions = {}) {
  const account = new FakeAccount(data);
  const writes = new FakeWrites(account, buildOperationReports);
  const gateway = createFakeGateway(account, writes);
  const authService = createFakeAuthService(account.runRequest, { isSignedIn });
  const serverService = createFakeServerService(server);
  const lifecycle = createEmitter<LifecycleEvent>();
  const trackedEvents: ProvisioningAnalyticsEvent[] = [];
  const permission = createFixedPermission('available');
  const sessionScope = createSessionScope();

  function synchronizeSession() {
    const { user } = authService.state.getState();
    sessionScope.setSession(
      user && { userId: user.id, accountKey: user.email, gateway, storage: createMemoryStorage() },
    );
  }
  synchronizeSession();
  authService.state.subscribe(synchronizeSession);

  const services = {
    ...createNodeServices(createNodeStateStore(), sessionScope, lifecycle.subscribe),
    ...createFakeProvisioning(account),
    serverService,
    authService,
    adminService: {
      uploadFirmwareImage: rejectServerRequest,
      getApi: refuseAdminApi,
      getFirstRunApi: refuseAdminApi,
    },
    pendingCodeStore: createPendingCodeStore(createMemoryStorage(), sessionScope),
    pendingInvitationStore: createPendingInvitationStore(
      createMemoryStorage(),
      () => serverService.state.getState().url,
    ),
    peopleService: createFakePeopleService(account.runRequest),
    pushService: createFakePushService(),
    channelService: {
      listChannels: () => account.runRequest(() => []),
      createChannel: rejectServerRequest,
      updateChannel: rejectServerRequest,
      deleteChannel: rejectServerRequest,
      testChannel: rejectServerRequest,
      getPhoneResult: () => account.runRequest(() => null),
      testPhone: rejectServerRequest,
    },
    fileService: {
      pickBinaryFile: () => Promise.resolve({ status: 'cancelled' }),
      pickTextFile: () => Promise.resolve({ status: 'cancelled' }),
      saveCsvFile: () => Promise.resolve(),
    },
    analytics: { trackEvent: (event) => trackedEvents.push(event) },
    associationStore: createAssociationStore(sessionScope),
    claimStore: createClaimStore(sessionScope),
    wifiCredentialStore: createWifiCredentialStore(createMemoryStorage(), sessionScope),
    searchPrefixStore: createSearchPrefixStore(createMemoryStorage()),
    wakeLockStore: createWakeLockStore(createMemoryStorage()),
    getRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => Math.random() * 256),
    getCoordinates: () => Promise.reject(new Error('Fake services have no location')),
    transportPermissions: { ble: permission, softap: permission, openWifiSettings: null },
    cameraPermission: permission,
  } satisfies Services;

  return { services, account, writes, gateway, trackedEvents, emitLifecycleEvent: lifecycle.emit };
}
