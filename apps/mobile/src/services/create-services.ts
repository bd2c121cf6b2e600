import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChannelService } from './channels/channel-service';
import { createServerServices } from './create-server-services';
import { createDeviceConnector } from './device-connector/create-device-connector';
import { createFileService } from './files/create-file-service';
import { getCoordinates } from './location/get-coordinates';
import { createCameraPermission } from './permissions/camera-permission';
import { createTransportPermissions } from './permissions/transport-permissions';
import { getHostEnvironment } from './platform/host-environment';
import { observeLifecycle } from './platform/observe-lifecycle';
import { createWakeLockStore } from './preferences/wake-lock-store';
import { ignoreError } from './promises';
import { buildProvisioningDependencies } from './provisioning/provisioning-dependencies';
import type { ProvisioningLoader } from './provisioning/provisioning-loader';
import { createSearchPrefixStore } from './provisioning/search-prefix-store';
import { createPushService } from './push/create-push-service';
import { createWebPushService } from './push/create-web-push-service';
import { getRandomBytes } from './random-bytes';
import type { Services } from './services';

export function createServices(loadProvisioning: ProvisioningLoader): Services {
  const hostEnvironment = getHostEnvironment();
  const subscribeToLifecycle = observeLifecycle();
  const { services: serverServices, sessionScope } = createServerServices({
    ...hostEnvironment,
    storage: AsyncStorage,
    subscribeToLifecycle,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    loadPostHog: () => import('posthog-react-native'),
  });

  const services: Services = {
    ...serverServices,
    pushService: hostEnvironment.notifications
      ? createPushService(hostEnvironment.notifications, sessionScope, subscribeToLifecycle)
      : createWebPushService(sessionScope, subscribeToLifecycle),
    channelService: createChannelService(() => sessionScope.requireSession().gateway.api),
    fileService: createFileService(),
    searchPrefixStore: createSearchPrefixStore(AsyncStorage),
    wakeLockStore: createWakeLockStore(AsyncStorage),
    getRandomBytes,
    getCoordinates,
    deviceConnector: createDeviceConnector(loadProvisioning),
    transportPermissions: createTransportPermissions(),
    cameraPermission: createCameraPermission(),
  };

  async function resumeAssociations(userId: string, signal: AbortSignal) {
    const dependencies = buildProvisioningDependencies(services, userId);
    if ((await dependencies.associationStore.listAssociations()).length === 0) return;
    const { resumePendingAssociations } = await loadProvisioning();
    if (!signal.aborted) await resumePendingAssociations(dependencies, signal);
  }

  sessionScope.addEffect(({ userId }) => {
    const lifetime = new AbortController();
    resumeAssociations(userId, lifetime.signal).catch(ignoreError);
    return () => lifetime.abort();
  });

  return services;
}
