import type * as Provisioning from '@sdc/provisioning';

/** Loads the parts of the set-up protocol that are too large for a browser's first load. */
export type ProvisioningLoader = () => Promise<
  Pick<typeof Provisioning, 'openSecureSession' | 'resumePendingAssociations'>
>;

export type DeviceConnectorFactory = (
  loadProvisioning: ProvisioningLoader,
) => Provisioning.DeviceConnector;
