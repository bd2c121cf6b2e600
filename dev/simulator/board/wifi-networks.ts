export interface SimulatedNetwork {
  ssid: string;
  /** Empty for an open network; null if no password is accepted. */
  password: string | null;
  /** ESP-IDF's `wifi_auth_mode_t`. */
  authMode: number;
  channel: number;
  rssi: number;
  isHidden?: boolean;
}

const AUTH_MODES = { open: 0, wpa2: 3, enterprise: 5, wpa3: 6 };

export const HOME_NETWORK = {
  ssid: 'Home',
  password: 'home-wifi-24',
  authMode: AUTH_MODES.wpa2,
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
    authMode: AUTH_MODES.wpa3,
    channel: 1,
    rssi: -61,
  },
  { ssid: 'Café Guest', password: '', authMode: AUTH_MODES.open, channel: 11, rssi: -74 },
  { ssid: 'Office', password: null, authMode: AUTH_MODES.enterprise, channel: 1, rssi: -85 },
  {
    ssid: 'Attic',
    password: 'hidden-wifi-24',
    authMode: AUTH_MODES.wpa2,
    channel: 3,
    rssi: -58,
    isHidden: true,
  },
];
