import type { PlatformDriver } from './native-link';
import { PREFERRED_SECURITY_VERSION } from './native-module';

/** The prov-config message `get_status {}`, which all firmware versions answer. */
const GET_STATUS_REQUEST = Uint8Array.of(0x52, 0x00);

/** The module reports a mismatch once the link is up, and leaves the link open. */
function ignoreSecurityMismatch(error: unknown): void {
  if (!String(error).includes('Security mismatch')) throw error;
}

export const androidDriver: PlatformDriver = {
  // For an empty SSID, the patched module uses the current Wi-Fi network.
  getJoinedHotspotName: () => Promise.resolve(''),

  async establishSession(link) {
    await link.createDevice(PREFERRED_SECURITY_VERSION);
    await link.runCall(
      'connect',
      (nativeModule, name) => nativeModule.connect(name).catch(ignoreSecurityMismatch),
      link.connectCallOptions,
    );

    // The library reads neither `no_sec` nor `no_pop`.
    const capabilities = await link.readCapabilities();
    if (capabilities.securityVersion === 0) {
      await link.runCall('setSecurityType', (nativeModule, name) =>
        nativeModule.setSecurityType(name, 0),
      );
    }
    if (!capabilities.requiresPop) {
      await link.runCall('setProofOfPossession', (nativeModule, name) =>
        nativeModule.setProofOfPossession(name, ''),
      );
    }

    // The library defers the handshake to the first request.
    await link.sendRequest('prov-config', GET_STATUS_REQUEST, 'handshake_failed');
    return capabilities;
  },
};
