import NetInfo from '@react-native-community/netinfo';
import { ProvisioningError, TIMEOUTS_MS, type DeviceCapabilities } from '@sdc/provisioning';
import { retryAfterLocalNetworkPrompt } from '../../permissions/local-network-prompt';
import { waitForDelay } from '../../promises';
import type { NativeLink, PlatformDriver } from './native-link';
import { PREFERRED_SECURITY_VERSION, type SecurityVersion } from './native-module';

const VERSION_POLL_INTERVAL_MS = 250;
const HOTSPOT_JOIN_ERROR_MESSAGE = 'Failed to connect device SoftAp network';

/**
 * `connect` covers link and handshake, and stays pending if the device answers a wrong PoP by
 * closing the link. The version info arrives between the two, so it tells their failures apart.
 */
async function waitForVersionInfo(link: NativeLink, connection: Promise<unknown>): Promise<void> {
  const settlement = Promise.allSettled([connection]).then(() => true);
  let isSettled = false;
  while (!isSettled) {
    const pollDelay = waitForDelay(VERSION_POLL_INTERVAL_MS).then(() => false);
    isSettled = await Promise.race([settlement, pollDelay]);
    if (await link.getVersionInfo()) return;
  }
  await connection;
}

/** Resolves when the link is up. `connection` settles with the handshake. */
function connectDevice(link: NativeLink) {
  const isHotspot = link.target.transport === 'softap';
  return link.runCall(
    'connect',
    () =>
      retryAfterLocalNetworkPrompt(
        async () => {
          const connection = link.startConnection();
          await waitForVersionInfo(link, connection);
          return { connection };
        },
        (error) => isHotspot && !String(error).includes(HOTSPOT_JOIN_ERROR_MESSAGE),
      ),
    { ...link.connectCallOptions, ...(isHotspot && { timeoutMs: TIMEOUTS_MS.promptedConnect }) },
  );
}

async function establishSession(
  link: NativeLink,
  securityVersion: SecurityVersion = PREFERRED_SECURITY_VERSION,
): Promise<DeviceCapabilities> {
  await link.createDevice(securityVersion);
  const { connection } = await connectDevice(link);

  const capabilities = await link.readCapabilities();
  if (capabilities.securityVersion === 0 && securityVersion !== 0) {
    // Creating the device scans again, and a connected device does not advertise.
    if (link.target.transport === 'ble') link.disconnectDevice();
    return establishSession(link, 0);
  }
  await link.runCall('handshake', () => connection, { errorCode: 'handshake_failed' });
  return capabilities;
}

/** Requires NetInfo's `shouldFetchWiFiSSID` option and access to the precise location. */
async function getJoinedHotspotName(): Promise<string> {
  const { details } = await NetInfo.fetch('wifi');
  if (details && 'ssid' in details && typeof details.ssid === 'string') return details.ssid;
  throw new ProvisioningError('hotspot_join_failed', 'No Wi-Fi network is joined: ssid=null');
}

export const iosDriver: PlatformDriver = { getJoinedHotspotName, establishSession };
