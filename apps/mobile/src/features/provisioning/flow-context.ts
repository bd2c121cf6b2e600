import type {
  ProvisioningActor,
  ProvisioningErrorCode,
  ProvisioningTarget,
} from '@sdc/provisioning';
import { createContext, use } from 'react';

export type DeviceResult = 'added' | ProvisioningErrorCode;

/** State that the Add device routes share. It holds secrets, so it never goes into route params. */
interface AddDeviceFlow {
  actor: ProvisioningActor;
  /** The device that was chosen last. */
  target: ProvisioningTarget | null;
  /** The latest result of each device since Add device was opened. */
  resultByDeviceName: ReadonlyMap<string, DeviceResult>;
  /** Opens the setup route for `target`. */
  selectTarget: (target: ProvisioningTarget) => void;
}

export const AddDeviceFlowContext = createContext<AddDeviceFlow | null>(null);

export function useAddDeviceFlow(): AddDeviceFlow {
  const flow = use(AddDeviceFlowContext);
  if (flow === null) throw new Error('useAddDeviceFlow requires an AddDeviceLayout ancestor');
  return flow;
}
