import { kinds } from './kinds';

export const devices = {
  title: 'Devices',
  summary: '{{poweredOnCount}} of {{deviceCount}} on',
  summaryWithOffline: '{{poweredOnCount}} of {{deviceCount}} on · {{offlineCount}}\u00A0offline',
  add: 'Add device',
  search: 'Search devices',
  refresh: 'Refresh',
  rooms: 'Rooms',
  allRooms: 'All',
  deviceCount_one: '{{count}} device',
  deviceCount_other: '{{count}} devices',
  empty: {
    title: 'No devices yet',
    message: 'Plug in your device and have its QR code and your Wi-Fi password ready.',
  },
  noResults: {
    title: 'No matching devices',
    message: 'Try another name or room.',
    action: 'Show all devices',
  },
  loadFailed: "Can't load your devices",
  tile: {
    shared: 'Shared',
    lastSeen: 'Last seen {{time}}',
    turningOn: 'Turning on…',
    turningOff: 'Turning off…',
    onWithLevel: 'On · {{level}}',
    onWithSpeed: 'On · Speed {{level}}',
    noDevices: 'No devices reported',
  },
  kinds,
  detail: {
    title: 'Device',
    updated: 'Updated {{time}}',
    neverUpdated: 'No update yet',
    offlineAdvice: 'Check its power and Wi‑Fi',
    viewOnly: 'You can view this device, but not control it.',
  },
} as const;
