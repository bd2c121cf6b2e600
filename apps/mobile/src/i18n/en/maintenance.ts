export const maintenance = {
  title: 'Maintenance',
  offline: 'Available when the node is online.',
  sent: '{{name}}: {{label}} was sent, not confirmed.',
  restart: {
    label: 'Restart',
    title: 'Restart {{name}}?',
    message: 'It is offline for a moment, and its devices may switch off or on.',
    done: '{{name}} is restarting',
    failed: "Couldn't restart {{name}}. {{reason}}",
  },
  wifiReset: {
    label: 'Reset Wi-Fi',
    title: 'Reset the Wi-Fi of {{name}}?',
    message:
      'It forgets its network and stays offline until you set it up again with Add device, standing next to it. Names, history, schedules and sharing are kept.',
    done: '{{name}} is ready for a new network',
    failed: "Couldn't reset the Wi-Fi of {{name}}. {{reason}}",
  },
  factoryReset: {
    label: 'Factory reset',
    title: 'Erase {{name}}?',
    message:
      "It forgets its network, schedules, scenes and settings, and leaves your account. Everyone you shared it with loses access. This can't be undone.",
    done: '{{name}} is being erased. If it stays in your list, remove it.',
    failed: "Couldn't erase {{name}}. {{reason}}",
  },
  timeZone: {
    section: 'Clock',
    label: 'Time zone',
    search: 'City, country or time zone',
    searchHint: 'Search for any other time zone.',
    yours: 'Your time zone',
    offset: 'UTC{{offset}}',
    default: "Factory setting. The node hasn't confirmed another time zone.",
    use: 'Use {{name}}',
    done: 'Time zone set to {{name}}',
    failed: "Couldn't set the time zone. {{reason}}",
  },
} as const;
