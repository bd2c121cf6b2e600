import type { ApiClient } from '@sdc/contracts';
import type { DeviceConnector, RandomBytesGenerator, TransportType } from '../device-connector';
import type { ProvisioningErrorCode } from '../provisioning-error';
import type { PendingAssociation } from './pending-association';

/** The server calls of the flow. They reject with `ApiError` and have their own timeout. */
export interface ProvisioningBackend extends Pick<
  ApiClient,
  | 'getClaimReadiness'
  | 'initiateClaim'
  | 'verifyClaim'
  | 'createAssociation'
  | 'submitChallengeResponse'
  | 'getAssociation'
  | 'getNode'
  | 'removeNode'
> {
  /** Resolves as soon as the server is reachable. After `signal` aborts the result is ignored. */
  waitUntilReachable(signal: AbortSignal): Promise<void>;
}

/** Keeps one user's unfinished associations across app restarts, one per `nodeId`. */
export interface PendingAssociationStore {
  listAssociations(): Promise<PendingAssociation[]>;
  saveAssociation(association: PendingAssociation): Promise<void>;
  removeAssociation(nodeId: string): Promise<void>;
}

interface Claim {
  deviceName: string;
  nodeId: string;
}

/**
 * Keeps the devices that were claimed but have not joined Wi-Fi across app restarts. They advertise
 * claiming until they reboot, but a second claim would crash them.
 */
export interface ClaimStore {
  listClaims(): Promise<Claim[]>;
  saveClaim(claim: Claim): Promise<void>;
  removeClaim(nodeId: string): Promise<void>;
}

export type ProvisioningStep =
  'connecting' | 'secured' | 'scanning' | 'sending' | 'applying' | 'associating' | 'confirming';

/** Analytics event. It has no field that could hold a device name, SSID, password or code. */
export type ProvisioningAnalyticsEvent = { transport: TransportType } & (
  | { type: 'provisioning_step'; step: ProvisioningStep | 'done' }
  | { type: 'provisioning_failed'; step: ProvisioningStep; errorCode: ProvisioningErrorCode }
);

/** What the user chose for the node before it existed. */
export interface NodeSettings {
  name?: string;
  room?: string;
}

export interface ProvisioningDependencies {
  userId: string;
  connector: DeviceConnector;
  backend: ProvisioningBackend;
  associationStore: PendingAssociationStore;
  claimStore: ClaimStore;
  getRandomBytes: RandomBytesGenerator;
  /** The IANA zone for new nodes, whose schedules would otherwise run in Asia/Shanghai. */
  getTimeZone: () => string;
  trackEvent: (event: ProvisioningAnalyticsEvent) => void;
}
