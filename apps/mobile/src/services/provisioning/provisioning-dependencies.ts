import { getViewerTimeZone } from '@sdc/contracts';
import type { ProvisioningDependencies } from '@sdc/provisioning';
import type { Services } from '../services';

/** Returns the input of the provisioning machine and of the batch queue. */
export function buildProvisioningDependencies(
  services: Services,
  userId: string,
): ProvisioningDependencies {
  return {
    userId,
    connector: services.deviceConnector,
    backend: services.provisioningBackend,
    associationStore: services.associationStore,
    claimStore: services.claimStore,
    getRandomBytes: services.getRandomBytes,
    getTimeZone: getViewerTimeZone,
    trackEvent: services.analytics.trackEvent,
  };
}
