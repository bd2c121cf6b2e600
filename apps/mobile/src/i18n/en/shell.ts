export const shell = {
  tabs: {
    devices: 'Devices',
    automations: 'Automations',
    activity: 'Activity',
    settings: 'Settings',
    admin: 'Admin',
  },
  noConnection: {
    title: 'No connection',
    connecting: 'Connecting…',
    cachedAt: 'Showing your devices as of {{time}}',
    reconnecting: 'Trying to reach your server',
  },
  loadFailed: "Can't reach your server",
  writeFailure: {
    turnOn: "Couldn't turn on {{name}}. {{reason}}",
    turnOff: "Couldn't turn off {{name}}. {{reason}}",
    action: '{{name}}: {{action}} failed. {{reason}}',
    change: "Couldn't change {{name}}. {{reason}}",
    reasons: {
      not_confirmed: "The device didn't confirm.",
      node_offline: 'The device is offline.',
      server_unreachable: "The server can't be reached.",
      forbidden: "You don't have permission to control this device.",
    },
  },
  writeUnconfirmed: {
    turnOn: '{{name}}: On was sent, not confirmed.',
    turnOff: '{{name}}: Off was sent, not confirmed.',
    action: '{{name}}: {{action}} was sent, not confirmed.',
    change: '{{name}}: your change was sent, not confirmed.',
  },
  notFound: {
    title: 'Page not found',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to Devices',
  },
  screenLoadFailed: {
    title: "Can't load this screen",
    message:
      'Check your connection, then retry. If the app was updated, Retry opens the new version.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your devices are not affected.',
  },
} as const;
