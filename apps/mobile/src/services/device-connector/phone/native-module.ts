import {
  toProvisioningError,
  type DeviceCapabilities,
  type ProvisioningErrorCode,
  type TransportType,
} from '@sdc/provisioning';
import type { TurboModule } from 'react-native';

export type SecurityVersion = DeviceCapabilities['securityVersion'];

/** Both libraries fall back from version 2 to the device's version 1, but not to version 0. */
export const PREFERRED_SECURITY_VERSION = 2;

/**
 * The native module of @orbital-systems/react-native-esp-idf-provisioning. The package's
 * `ESPDevice` class is not used: its `sendData` treats binary messages as UTF-8 text.
 */
export interface NativeProvisioningModule extends TurboModule {
  searchESPDevices(
    prefix: string,
    transport: TransportType,
    security: SecurityVersion,
  ): Promise<{ name: string }[]>;
  stopESPDevicesSearch(): void;
  createESPDevice(
    name: string,
    transport: TransportType,
    security: SecurityVersion,
    pop: string,
    hotspotPassword: string,
    username: string,
  ): Promise<{ name: string | null }>;
  connect(name: string): Promise<unknown>;
  getVersionInfo(name: string): Promise<object | null | undefined>;
  setProofOfPossession(name: string, pop: string): Promise<unknown>;
  setSecurityType(name: string, security: SecurityVersion): Promise<unknown>;
  sendData(name: string, endpoint: string, requestBase64: string): Promise<string>;
  disconnect(name: string): void;
}

// The module's rejections have no usable code. Other messages take the code of the failed call.
const ERROR_CODE_BY_MESSAGE: [string, ProvisioningErrorCode][] = [
  ['Missing one of the following permissions', 'permission_denied'],
  ['Scan could not be started', 'bluetooth_off'],
  ['No bluetooth device found', 'device_not_found'],
  ['Device not found', 'device_not_found'],
];

export function rethrowNativeError(error: unknown): never {
  const [, code] = ERROR_CODE_BY_MESSAGE.find(([message]) => String(error).includes(message)) ?? [];
  throw code ? toProvisioningError(error, code) : error;
}
