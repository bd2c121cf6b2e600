import {
  mdiAirConditioner,
  mdiBlinds,
  mdiChip,
  mdiDoor,
  mdiFan,
  mdiGarage,
  mdiHubOutline,
  mdiLightbulb,
  mdiLightningBolt,
  mdiLock,
  mdiMotionSensor,
  mdiPower,
  mdiPowerPlug,
  mdiSprout,
  mdiThermometer,
  mdiThermostat,
  mdiWaves,
} from '@mdi/js';
import type { BoardView } from '../http/board-view';

export const MODEL_LABELS: Record<BoardView['model'], string> = {
  light: 'Light',
  switch: 'Switch',
  fan: 'Fan',
  sensor: 'Temperature sensor',
  'multi-device': 'Multi-device node',
  'all-controls': 'Every control type',
  outlet: 'Outlet',
  lock: 'Lock (the button jams it)',
  'simple-lock': 'Lock with an on/off value',
  blinds: 'Blinds',
  'garage-door': 'Garage door',
  thermostat: 'Thermostat',
  'air-conditioner': 'Air conditioner',
  'contact-sensor': 'Contact sensor',
  'motion-sensor': 'Motion sensor',
  tank: 'Water tank with pump',
  'energy-meter': 'Energy meter',
  'plant-monitor': 'Plant monitor',
  'relay-board': 'Four relays',
  'minimal-light': 'Bulb with a minimal config',
  'stepper-motor': 'Stepper motor',
};

export const MODEL_ICONS: Record<BoardView['model'], string> = {
  light: mdiLightbulb,
  switch: mdiPower,
  fan: mdiFan,
  sensor: mdiThermometer,
  'multi-device': mdiHubOutline,
  'all-controls': mdiChip,
  outlet: mdiPowerPlug,
  lock: mdiLock,
  'simple-lock': mdiLock,
  blinds: mdiBlinds,
  'garage-door': mdiGarage,
  thermostat: mdiThermostat,
  'air-conditioner': mdiAirConditioner,
  'contact-sensor': mdiDoor,
  'motion-sensor': mdiMotionSensor,
  tank: mdiWaves,
  'energy-meter': mdiLightningBolt,
  'plant-monitor': mdiSprout,
  'relay-board': mdiHubOutline,
  'minimal-light': mdiLightbulb,
  'stepper-motor': mdiChip,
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
