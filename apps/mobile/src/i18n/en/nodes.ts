export const nodes = {
  title: 'Node details',
  unavailable: 'This device is no longer available',
  loadFailed: "Can't load this device",
  since: 'since {{time}}',
  name: 'Name',
  rename: 'Rename',
  roles: { primary: 'Owner', secondary: 'Shared with you' },
  sections: {
    devices: 'Devices on this node',
    settings: 'Settings',
    access: 'Your access',
    about: 'About',
  },
  setupUnfinished: {
    title: 'Set-up not finished',
    message:
      "It hasn't connected yet. Check that it is on, add it again, or remove it here. Until it connects, another account can add it too.",
  },
  noDevices: {
    title: 'No devices reported',
    message: 'They appear here once the node has sent its configuration.',
  },
  room: {
    label: 'Room',
    none: 'No room',
    title: 'Change room',
    hint: 'Choose a room or type a new one. Leave it empty for no room.',
  },
  links: {
    sharing: 'Sharing',
    notShared: 'Only you',
    shareCount_one: '{{count}} person',
    shareCount_other: '{{count}} people',
    schedules: 'Schedules',
    activity: 'Activity',
  },
  offlineAlert: {
    label: 'Offline alert',
    description: 'Tell me when it has been offline for {{count}} minutes',
  },
  access: {
    owner: 'Shared by',
    level: 'Access',
    levels: { control: 'View and control', view: 'View only' },
    end: 'Ends',
    noEnd: 'No end date',
  },
  fields: {
    id: 'Node ID',
    type: 'Type',
    model: 'Model',
    fwVersion: 'Firmware version',
    configVersion: 'Configuration version',
    createdAt: 'Added',
  },
  wifi: {
    title: 'Change Wi-Fi',
    introduction: 'The node keeps its names, history and sharing when you set it up again.',
    steps: {
      reset: 'Reset its Wi-Fi. On most devices, hold the button for 4 seconds.',
      scan: 'Choose Add device and scan its QR code again.',
      join: 'Pick the new network and enter its password.',
    },
  },
  remove: {
    label: 'Remove node',
    title: 'Remove {{name}}?',
    message:
      'Its names, history and activity are deleted, and everyone you shared it with loses access.',
    onlineEffect: 'Its schedules, scenes and names are also erased from the device.',
    offlineEffect:
      "It's offline, so its schedules keep running until it next connects. They are then erased, with its scenes and names.",
    reset:
      'It keeps your Wi-Fi password and any code for local control. Before you add it again or pass it on, reset it to factory settings: on most devices, hold the button for more than 10 seconds.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  leave: {
    label: 'Leave',
    title: 'Leave {{name}}?',
    message: 'It disappears from your devices. {{email}} can share it with you again.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
} as const;
