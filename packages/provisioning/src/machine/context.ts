import type { ClaimReadiness, Node } from '@sdc/contracts';
import type { ProvisioningTarget } from '../device-connector';
import type { DeviceCapabilities } from '../protocol/capabilities';
import type { WifiCredentials } from '../protocol/wifi-credentials';
import type { WifiNetwork } from '../protocol/wifi-networks';
import type { ProvisioningError, ProvisioningErrorCode } from '../provisioning-error';
import type { IssuedChallenge } from '../steps/association-steps';
import type { DeviceLink } from '../steps/device-link';
import type { NodeSettings, ProvisioningDependencies, ProvisioningStep } from './dependencies';
import type { PendingAssociation } from './pending-association';

/** Everything that belongs to one device, from `start` until `cancel`. */
interface AttemptState {
  target: ProvisioningTarget | null;
  nodeSettings: NodeSettings;
  /** The current step; in `failed`, the step that failed. */
  step: ProvisioningStep;
  capabilities: DeviceCapabilities | null;
  claimReadiness: ClaimReadiness | null;
  networks: WifiNetwork[];
  credentials: WifiCredentials | null;
  association: PendingAssociation | null;
  /** False also while the result is unknown because the link dropped. */
  isWifiConnected: boolean;
  node: Node | null;
  /** Set in `failed`, and at the network prompt after a Wi-Fi failure. */
  error: ProvisioningError | null;
}

export const INITIAL_ATTEMPT_STATE: AttemptState = {
  target: null,
  nodeSettings: {},
  step: 'connecting',
  capabilities: null,
  claimReadiness: null,
  networks: [],
  credentials: null,
  association: null,
  isWifiConnected: false,
  node: null,
  error: null,
};

export interface ProvisioningContext extends AttemptState {
  dependencies: ProvisioningDependencies;
  link: DeviceLink;
  /** Fetched before joining a hotspot. It survives `cancel`, after which the phone may stay there. */
  challenge: IssuedChallenge | null;
}

export type ProvisioningEvent =
  /** Send in `idle` before the user joins a hotspot in system settings and loses the server. */
  | { type: 'prepareHotspot' }
  /** With `credentials`, the scan and the network prompt are skipped. */
  | {
      type: 'start';
      target: ProvisioningTarget;
      credentials?: WifiCredentials | null;
      nodeSettings?: NodeSettings;
    }
  | { type: 'resume'; association: PendingAssociation }
  | { type: 'submitPop'; pop: string }
  | { type: 'confirmClaim' }
  | { type: 'rescan' }
  | { type: 'submitCredentials'; credentials: WifiCredentials }
  /** `pop` and `credentials` replace those of the failed attempt. */
  | { type: 'retry'; pop?: string | null; credentials?: WifiCredentials | null }
  /** Ends a prompt as a failure that can be retried. */
  | { type: 'dismissPrompt'; code: ProvisioningErrorCode }
  /** Disconnects and returns to `idle` from any state: Cancel, Start over and Add another. */
  | { type: 'cancel' };
