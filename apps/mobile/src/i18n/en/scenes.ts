export const scenes = {
  title: 'Scenes',
  editLabel: 'Edit {{name}}',
  runLabel: 'Run {{name}}',
  namePlaceholder: 'Such as Movie night',
  devices_zero: 'Devices',
  devices_one: '{{count}} device',
  devices_other: '{{count}} devices',
  introduction:
    'Set your devices the way you like them, then choose them here. The scene starts from their current state.',
  useCurrentState: 'Use current state',
  offlineCount: '{{count}} offline',
  viewOnly: "You can only view these devices, so you can't run or edit this scene.",
  empty: {
    title: 'No scenes yet',
    message: 'Set several devices with one tap, such as everything off at night.',
    noDevices: 'Add a device first. A scene then sets several devices with one tap.',
    unsupported: 'None of your devices has firmware that supports scenes.',
    viewOnly: 'You can only view the devices that support scenes. Ask their owner for control.',
  },
  loadFailed: "Can't load your scenes",
  unavailable: 'This scene is no longer available',
  run: {
    done: '{{name}} ran',
    success: 'Done',
    partial: 'Ran on {{successCount}} of {{nodeCount}}',
    dismiss: 'Dismiss',
  },
} as const;
