import type { ProvisioningTarget, SecureSession } from '../device-connector';
import type { ProvisioningDependencies } from '../machine/dependencies';
import type { DeviceLink } from './device-link';

/** What every step works with. `signal` aborts when the machine leaves the step's state. */
export interface StepScope extends ProvisioningDependencies {
  target: ProvisioningTarget;
  link: DeviceLink;
  signal: AbortSignal;
}

/** Returns the open session, reconnecting first if it was lost or closed for a server call. */
export function acquireSession({ link, target, signal }: StepScope): Promise<SecureSession> {
  return link.connect(target, signal);
}
