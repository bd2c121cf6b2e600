import { hasErrorCode, type DeviceConnector } from '@sdc/provisioning';

import { hasNamePrefix } from '../name-prefix';
import { ExclusiveRadio } from '../radio-operation';
import {
  NativeLink,
  SCAN_CALL_OPTIONS,
  showsHotspotPrompt,
  type PlatformDriver,
} from './native-link';
import {
  PREFERRED_SECURITY_VERSION,
  rethrowNativeError,
  type NativeProvisioningModule,
} from './native-module';

/** A search closes an open session, because it clears the native module's device list. */
export function createPhoneConnector(
  nativeModule: NativeProvisioningModule,
  driver: PlatformDriver,
): DeviceConnector {
  const radio = new ExclusiveRadio();

  async function scanAllDevices() {
    try {
      return await nativeModule
        .searchESPDevices('', 'ble', PREFERRED_SECURITY_VERSION)
        .catch(rethrowNativeError);
    } catch (error) {
      if (hasErrorCode(error, 'device_not_found')) return [];
      throw error;
    }
  }

  return {
    async searchDevices(prefix, signal) {
      const operation = radio.startOperation(() => nativeModule.stopESPDevicesSearch());
      const devices = await operation.runAbortableTask(signal, () =>
        operation.runCall('searchESPDevices', scanAllDevices, SCAN_CALL_OPTIONS),
      );
      // Android's own prefix filter is case-sensitive.
      return devices
        .filter(({ name }) => hasNamePrefix(name, prefix))
        .map(({ name }) => ({ name }))
        .sort((first, second) => first.name.localeCompare(second.name));
    },

    openSession(target, signal) {
      let { name } = target;
      const operation = radio.startOperation(() => {
        if (target.transport === 'ble') nativeModule.stopESPDevicesSearch();
        nativeModule.disconnect(name);
      });

      // A call that is pending at `disconnect` can still join the hotspot: on iOS, `connect` does
      // after its prompt, and `sendData` reconnects when it loses the network.
      function leaveUnusedHotspot() {
        if (target.transport === 'softap' && radio.isIdle) nativeModule.disconnect(name);
      }

      return operation.runAbortableTask(signal, async () => {
        if (target.isHotspotJoined) {
          name = await operation.runCall('getJoinedHotspotName', () =>
            driver.getJoinedHotspotName(),
          );
        }
        const link = new NativeLink(
          nativeModule,
          operation,
          { ...target, name },
          leaveUnusedHotspot,
        );
        return {
          capabilities: await driver.establishSession(link),
          sendRequest: (endpoint, request) =>
            link.sendRequest(endpoint, request, 'connection_lost'),
          close() {
            operation.close();
            return Promise.resolve();
          },
        };
      });
    },

    hasStageTimeouts: true,
    requiresUserGesture: showsHotspotPrompt,
    blocksServerAccess: (transport) => transport === 'softap',
  };
}
