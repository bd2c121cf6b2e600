import type {
  ClaimStore,
  DeviceConnector,
  PendingAssociationStore,
  ProvisioningBackend,
  RandomBytesGenerator,
} from '@sdc/provisioning';
import { createContext, use } from 'react';
import type { ActivityService } from './activity/activity-service';
import type { Analytics } from './analytics/analytics';
import type { AuthService } from './auth/auth-service';
import type { FileService } from './files/file-service';
import type { HistoryService } from './history/history-service';
import type { NodeStore } from './nodes/node-store';
import type { NotificationService } from './notifications/notification-service';
import type { Permission, TransportPermissions } from './permissions/permission';
import type { SearchPrefixStore } from './provisioning/search-prefix-store';
import type { WifiCredentialStore } from './provisioning/wifi-credential-store';
import type { PushService } from './push/push-service';
import type { ServerService } from './server/server-service';
import type { SharingService } from './sharing/sharing-service';

/** Everything that screens use to reach the server or the platform. An entry point supplies it. */
export interface Services {
  serverService: ServerService;
  authService: AuthService;
  nodeStore: NodeStore;
  sharingService: SharingService;
  notificationService: NotificationService;
  activityService: ActivityService;
  historyService: HistoryService;
  pushService: PushService;
  fileService: FileService;
  analytics: Analytics;
  provisioningBackend: ProvisioningBackend;
  associationStore: PendingAssociationStore;
  claimStore: ClaimStore;
  wifiCredentialStore: WifiCredentialStore;
  searchPrefixStore: SearchPrefixStore;
  getRandomBytes: RandomBytesGenerator;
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
