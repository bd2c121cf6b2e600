import { Platform, TurboModuleRegistry } from 'react-native';

import type { DeviceConnectorFactory } from '../provisioning/provisioning-loader';
import { androidDriver } from './phone/android-driver';
import { iosDriver } from './phone/ios-driver';
import type { NativeProvisioningModule } from './phone/native-module';
import { createPhoneConnector } from './phone/phone-connector';

export const createDeviceConnector: DeviceConnectorFactory = () =>
  createPhoneConnector(
    TurboModuleRegistry.getEnforcing<NativeProvisioningModule>('EspIdfProvisioning'),
    Platform.OS === 'android' ? androidDriver : iosDriver,
  );
