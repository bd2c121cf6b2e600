import { bytesToHex } from '@noble/hashes/utils.js';
import { WifiAuthMode, type ScanEntry } from '../messages/wifi-scan_pb';
import { decodeUtf8 } from '../utf8';

const MAX_2_4_GHZ_CHANNEL = 14;

export interface WifiNetwork {
  /** Unique in a list and stable across scans. */
  id: string;
  /** For display only: an SSID need not be valid UTF-8. */
  ssid: string;
  ssidBytes: Uint8Array;
  rssi: number;
  /** Firmware cannot join `enterprise` networks. */
  security: 'open' | 'password' | 'enterprise';
}

type AccessPoint = Pick<ScanEntry, 'ssid' | 'channel' | 'rssi' | 'authMode'>;

function getSecurity(authMode: WifiAuthMode): WifiNetwork['security'] {
  if (authMode === WifiAuthMode.OPEN) return 'open';
  return authMode === WifiAuthMode.ENTERPRISE ? 'enterprise' : 'password';
}

/** Lists named 2.4 GHz networks, one per SSID and auth mode, strongest first. */
export function mergeAccessPoints(accessPoints: AccessPoint[]): WifiNetwork[] {
  const sortedAccessPoints = accessPoints
    .filter(({ ssid, channel }) => ssid.length > 0 && channel <= MAX_2_4_GHZ_CHANNEL)
    .sort((left, right) => right.rssi - left.rssi);
  const networksById = new Map<string, WifiNetwork>();
  for (const { ssid, rssi, authMode } of sortedAccessPoints) {
    const id = `${bytesToHex(ssid)}:${authMode}`;
    if (networksById.has(id)) continue;
    const security = getSecurity(authMode);
    networksById.set(id, { id, ssid: decodeUtf8(ssid), ssidBytes: ssid, rssi, security });
  }
  return [...networksById.values()];
}
