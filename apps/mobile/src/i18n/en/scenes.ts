export const scenes = {
  title: 'Scenes',
  create: 'New scene',
  edit: 'Edit scene',
  editLabel: 'Edit {{name}}',
  runLabel: 'Run {{name}}',
  namePlaceholder: 'Movie night',
  devices: 'Devices',
  introduction:
    'Set your devices the way you like them, then choose them here. The scene starts from their current state.',
  useCurrentState: 'Use current state',
  offlineCount: '{{count}} offline',
  viewOnly: "You can only view these devices, so you can't run or edit this scene.",
  saved: '{{name}} was saved',
  empty: {
    title: 'No scenes yet',
    message: 'Set several devices with one tap, such as everything off at night.',
    noDevices: 'Add a device first. A scene then sets several devices with one tap.',
    unsupported: 'None of your devices has firmware that supports scenes.',
    viewOnly: 'You can only view the devices that support scenes. Ask their owner for control.',
  },
  loadFailure: {
    title: "Can't load your scenes",
    message: 'Check your connection and that your server is running.',
  },
  unavailable: 'This scene is no longer available',
  run: {
    done: '{{name}} ran',
    success: 'Done',
    partial: 'Ran on {{successCount}} of {{nodeCount}}',
    dismiss: 'Dismiss',
  },
  delete: {
    label: 'Delete scene',
    title: 'Delete {{name}}?',
    message: 'It is deleted from each of its devices, for everyone who uses them.',
    done: '{{name}} was deleted',
  },
} as const;
