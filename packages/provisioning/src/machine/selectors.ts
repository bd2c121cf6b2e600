import type { ClaimReadiness } from '@sdc/contracts';
import type { TransportType } from '../device-connector';
import type { WifiNetwork } from '../protocol/wifi-networks';
import type { ProvisioningErrorCode } from '../provisioning-error';
import type { ProvisioningStep } from './dependencies';
import type { ProvisioningSnapshot } from './provisioning-machine';

type ProvisioningState = 'idle' | ProvisioningStep | 'done' | 'failed';

export interface ProvisionSession {
  transport: TransportType;
  deviceName: string;
  pop: string;
  ssid: string | null;
  state: ProvisioningState;
  error: ProvisioningErrorCode | null;
  /** Empty until a secret has been sent, and for challenge-response. */
  secretKey: string;
}

/** The input that the machine is waiting for. */
export type ProvisioningPrompt =
  | { type: 'pop' }
  | { type: 'claimConfirmation'; readiness: ClaimReadiness }
  | {
      type: 'credentials';
      networks: WifiNetwork[];
      /** False if the SSID must be typed. */
      canScan: boolean;
      /** While true, the prompt accepts no answer. */
      isRescanning: boolean;
      /** Why the previous credentials failed. */
      errorCode: ProvisioningErrorCode | null;
    };

export function selectState(snapshot: ProvisioningSnapshot): ProvisioningState {
  const statesWithoutStep = ['idle', 'done', 'failed'] as const;
  return statesWithoutStep.find((state) => snapshot.matches(state)) ?? snapshot.context.step;
}

/** The step to show. After a lost link, the later steps only serve to learn the Wi-Fi result. */
export function selectUnfinishedStep({ context }: ProvisioningSnapshot): ProvisioningStep {
  const isServerStep = context.step === 'associating' || context.step === 'confirming';
  return isServerStep && !context.isWifiConnected ? 'applying' : context.step;
}

/** Null while no device is selected. */
export function selectProvisionSession(snapshot: ProvisioningSnapshot): ProvisionSession | null {
  const { target, credentials, error, association } = snapshot.context;
  if (target === null) return null;
  return {
    transport: target.transport,
    deviceName: target.name,
    pop: target.pop ?? '',
    ssid: credentials?.ssid ?? null,
    state: selectState(snapshot),
    error: error?.code ?? null,
    secretKey: association?.method === 'secret' ? association.secretKey : '',
  };
}

export function selectPrompt(snapshot: ProvisioningSnapshot): ProvisioningPrompt | null {
  const { capabilities, claimReadiness, networks, error } = snapshot.context;
  if (snapshot.matches({ connecting: 'awaitingPop' })) return { type: 'pop' };
  if (snapshot.matches({ secured: 'awaitingClaimConfirmation' }) && claimReadiness !== null) {
    return { type: 'claimConfirmation', readiness: claimReadiness };
  }
  const isRescanning = snapshot.matches({ scanning: 'refetchingNetworks' });
  if (isRescanning || snapshot.matches({ scanning: 'awaitingCredentials' })) {
    const canScan = capabilities?.canScanWifi === true;
    return { type: 'credentials', networks, canScan, isRescanning, errorCode: error?.code ?? null };
  }
  return null;
}

/** Becomes false only after the session has been closed. */
export function selectIsRadioInUse(snapshot: ProvisioningSnapshot): boolean {
  return snapshot.hasTag('usesRadio');
}

export function selectIsWaitingForServer(snapshot: ProvisioningSnapshot): boolean {
  return snapshot.matches({ associating: 'waitingForServer' });
}

/** Whether a hotspot explains an unreachable server, so that the offline banner is hidden. */
export function selectIsOnHotspot(snapshot: ProvisioningSnapshot): boolean {
  return (
    snapshot.context.target?.transport === 'softap' &&
    (selectIsRadioInUse(snapshot) || selectIsWaitingForServer(snapshot))
  );
}
