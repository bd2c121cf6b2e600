import type { WifiCredentials, WifiNetwork } from '@sdc/provisioning';

/** A listed network, or `other` for a typed SSID. */
export type NetworkSelection = WifiNetwork | 'other';

/** The weakest signal that shows each bar. */
export const BAR_THRESHOLDS_DBM = [-Infinity, -78, -67, -55];

export function countSignalBars(rssi: number): number {
  return BAR_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
}

/** Compares bytes, because different SSIDs that are not UTF-8 can decode to the same text. */
export function hasSameSsid(network: WifiNetwork, credentials: WifiCredentials): boolean {
  return network.ssidBytes.join() === credentials.ssidBytes.join();
}

/** Preselects the last network; one that is not listed may be hidden, so it is offered as typed. */
export function getInitialSelection(
  { networks, canScan }: { networks: WifiNetwork[]; canScan: boolean },
  lastNetwork: WifiCredentials | null,
): NetworkSelection | null {
  if (lastNetwork === null) return canScan ? null : 'other';
  const security = lastNetwork.password === '' ? 'open' : 'password';
  return (
    networks.find(
      (network) => network.security === security && hasSameSsid(network, lastNetwork),
    ) ?? 'other'
  );
}

/** A rescan can miss the selected network, which must keep its row and its typed password. */
export function includeSelection(
  networks: WifiNetwork[],
  selection: NetworkSelection | null,
): WifiNetwork[] {
  if (selection === null || selection === 'other') return networks;
  return networks.some(({ id }) => id === selection.id) ? networks : [...networks, selection];
}

export function getSelectionId(selection: NetworkSelection): string {
  return selection === 'other' ? selection : selection.id;
}
