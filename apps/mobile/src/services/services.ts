import type {
  ActivityEntry,
  ActivityFilter,
  ActivityPage,
  History,
  HistoryQuery,
  Usage,
  UsageQuery,
} from '@sdc/contracts';
import type {
  ClaimStore,
  DeviceConnector,
  PendingAssociationStore,
  ProvisioningBackend,
  RandomBytesGenerator,
} from '@sdc/provisioning';
import { createContext, use } from 'react';
import type { AdminService } from './admin/admin-service';
import type { Analytics } from './analytics/posthog-analytics';
import type { AuthService } from './auth/auth-service';
import type { PendingCodeStore } from './auth/pending-code-store';
import type { PendingInvitationStore } from './auth/pending-invitation-store';
import type { ChannelService } from './channels/channel-service';
import type { FileService } from './files/file-service';
import type { FirmwareService } from './firmware/firmware-service';
import type { Locator } from './location/locator';
import type { NodeStore } from './nodes/node-store';
import type { Subscribe } from './observable';
import type { PeopleService } from './people/people-service';
import type { Permission, TransportPermissions } from './permissions/permission';
import type { WakeLockStore } from './preferences/wake-lock-store';
import type { SearchPrefixStore } from './provisioning/search-prefix-store';
import type { WifiCredentialStore } from './provisioning/wifi-credential-store';
import type { PushService } from './push/push-service';
import type { RuleService } from './rules/rule-service';
import type { SceneService } from './scenes/scene-service';
import type { ServerService } from './server/server-service';
import type { SharingService } from './sharing/sharing-service';

/** The feed is in `NodeStore.state`. */
export interface NotificationService {
  /** Rejects with `ApiError`. */
  markNotificationsRead: (ids: string[]) => Promise<void>;
}

/** Queries reject with `ApiError`. */
export interface HistoryService {
  getHistory: (nodeId: string, query: HistoryQuery) => Promise<History>;
  getUsage: (nodeId: string, query: UsageQuery) => Promise<Usage>;
  getHistoryCsv: (nodeId: string, query: HistoryQuery) => Promise<string>;
}

export interface ActivityService {
  /** Lists one node's activity or, without `nodeId`, the account's. Rejects with `ApiError`. */
  listActivity: (
    query: ActivityFilter & { nodeId?: string; cursor?: string },
  ) => Promise<ActivityPage>;
  /**
   * Delivers new entries and, under a known `id`, changed ones. Null means that entries may have
   * been missed, so loaded pages are stale.
   */
  subscribeToActivity: Subscribe<ActivityEntry | null>;
}

/** Everything that screens use to reach the server or the platform. An entry point supplies it. */
export interface Services {
  serverService: ServerService;
  authService: AuthService;
  adminService: AdminService;
  pendingCodeStore: PendingCodeStore;
  pendingInvitationStore: PendingInvitationStore;
  nodeStore: NodeStore;
  ruleService: RuleService;
  firmwareService: FirmwareService;
  sceneService: SceneService;
  sharingService: SharingService;
  peopleService: PeopleService;
  notificationService: NotificationService;
  activityService: ActivityService;
  historyService: HistoryService;
  pushService: PushService;
  channelService: ChannelService;
  fileService: FileService;
  analytics: Analytics;
  provisioningBackend: ProvisioningBackend;
  associationStore: PendingAssociationStore;
  claimStore: ClaimStore;
  wifiCredentialStore: WifiCredentialStore;
  searchPrefixStore: SearchPrefixStore;
  wakeLockStore: WakeLockStore;
  getRandomBytes: RandomBytesGenerator;
  getCoordinates: Locator;
  deviceConnector: DeviceConnector;
  transportPermissions: TransportPermissions;
  cameraPermission: Permission;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
