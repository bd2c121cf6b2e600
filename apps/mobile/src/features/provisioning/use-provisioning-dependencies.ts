import type { ProvisioningDependencies } from '@sdc/provisioning';
import { useState } from 'react';
import { buildProvisioningDependencies, useServices } from '../../services';

/** Reads the user once: a change of user unmounts every signed-in screen. */
export function useProvisioningDependencies(): ProvisioningDependencies {
  const services = useServices();
  const [dependencies] = useState(() => {
    const { status, user } = services.authService.state.getState();
    if (user === null) throw new Error(`Provisioning requires a user: status=${status}`);
    return buildProvisioningDependencies(services, user.id);
  });
  return dependencies;
}
