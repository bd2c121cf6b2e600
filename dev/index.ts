import { registerApp } from '@sdc/mobile/src/register-app';
import { loadDeferredModules } from '@sdc/mobile/src/deferred';
import type { Services } from '@sdc/mobile/src/services';
import { createServices } from '@sdc/mobile/src/services/create-services';
import { createFixedPermission } from '@sdc/mobile/src/services/permissions/permission';
import { createDemoServices } from './fakes/demo-services';
import { createSimulatorConnector } from './radio/simulator-connector';

/** The production services, with the radio replaced by the simulator's. */
function createDevelopmentServices(): Services {
  const services = createServices(loadDeferredModules);
  const permission = createFixedPermission('available');
  return {
    ...services,
    deviceConnector: createSimulatorConnector(() => services.serverService.state.getState().url),
    transportPermissions: { ble: permission, softap: permission, openWifiSettings: null },
  };
}

// An Expo project has one entry file, so `npm run demo` selects its services with this variable.
registerApp(process.env.EXPO_PUBLIC_DEMO ? createDemoServices() : createDevelopmentServices());
