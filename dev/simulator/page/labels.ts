import { mdiChip, mdiFan, mdiHubOutline, mdiLightbulb, mdiPower, mdiThermometer } from '@mdi/js';
import type { BoardView } from '../http/board-view';

export const MODEL_LABELS: Record<BoardView['model'], string> = {
  light: 'Light',
  switch: 'Switch',
  fan: 'Fan',
  sensor: 'Temperature sensor',
  'multi-device': 'Multi-device node',
  'all-controls': 'Every control type',
};

export const MODEL_ICONS: Record<BoardView['model'], string> = {
  light: mdiLightbulb,
  switch: mdiPower,
  fan: mdiFan,
  sensor: mdiThermometer,
  'multi-device': mdiHubOutline,
  'all-controls': mdiChip,
};

export const PROFILE_LABELS: Record<BoardView['profile'], string> = {
  'esp-idf': 'ESP-IDF',
  arduino: 'Arduino',
  'esp-idf-4': 'ESP-IDF 4',
};

export const TRANSPORT_LABELS: Record<BoardView['transport'], string> = {
  ble: 'Bluetooth',
  softap: 'Hotspot',
};

export const STATUS_LABELS: Record<BoardView['status'], string> = {
  poweredOff: 'No power',
  booting: 'Starting',
  provisioning: 'Ready for setup',
  provisioningStopped: 'Setup ended: switch it off and on',
  joiningWifi: 'Joining Wi-Fi',
  connectingToServer: 'Not connected to the server',
  online: 'Online',
};
