import { WifiAuthMode } from '@sdc/provisioning/messages/wifi-scan_pb';

export interface SimulatedNetwork {
  ssid: string;
  /** Empty for an open network; null if no password is accepted. */
  password: string | null;
  authMode: WifiAuthMode;
  channel: number;
  rssi: number;
  isHidden?: boolean;
}

export const HOME_NETWORK = {
  ssid: 'Home',
  password: 'home-wifi-24',
  authMode: WifiAuthMode.WPA2,
  channel: 6,
  rssi: -44,
} satisfies SimulatedNetwork;

/** The second entry is another access point of the same mesh network. */
export const DEFAULT_NETWORKS: SimulatedNetwork[] = [
  HOME_NETWORK,
  { ...HOME_NETWORK, channel: 11, rssi: -69 },
  {
    ssid: 'Workshop',
    password: 'solder-iron-350',
    authMode: WifiAuthMode.WPA3,
    channel: 1,
    rssi: -61,
  },
  { ssid: 'Café Guest', password: '', authMode: WifiAuthMode.OPEN, channel: 11, rssi: -74 },
  { ssid: 'Office', password: null, authMode: WifiAuthMode.ENTERPRISE, channel: 1, rssi: -85 },
  {
    ssid: 'Attic',
    password: 'hidden-wifi-24',
    authMode: WifiAuthMode.WPA2,
    channel: 3,
    rssi: -58,
    isHidden: true,
  },
];
