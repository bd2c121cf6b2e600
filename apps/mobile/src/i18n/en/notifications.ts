export const notifications = {
  title: 'Notifications',
  androidChannel: 'Alerts and sharing',
  unread: 'New',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all read',
  empty: {
    title: 'No notifications',
    message: 'Alerts from your devices and answers to your requests appear here.',
  },
  release: {
    action: 'Release device',
    title: 'Release {{name}}?',
    message:
      'It is removed from your account with its names, history and activity, and everyone you shared it with loses access. The other person can then add it.',
    warning: "If you didn't give this device away, keep it and check who can get to it.",
    keep: 'Keep',
    confirm: 'Release',
    done: '{{name}} was released',
  },
} as const;
