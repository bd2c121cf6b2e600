import type { DeviceConnector } from '@sdc/provisioning';
import { Platform, TurboModuleRegistry } from 'react-native';

import { androidDriver } from './phone/android-driver';
import { iosDriver } from './phone/ios-driver';
import type { NativeProvisioningModule } from './phone/native-module';
import { createPhoneConnector } from './phone/phone-connector';

export function createDeviceConnector(): DeviceConnector {
  return createPhoneConnector(
    TurboModuleRegistry.getEnforcing<NativeProvisioningModule>('EspIdfProvisioning'),
    Platform.OS === 'android' ? androidDriver : iosDriver,
  );
}
