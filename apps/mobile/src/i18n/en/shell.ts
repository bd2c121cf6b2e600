export const shell = {
  tabs: {
    devices: 'Devices',
    scenes: 'Scenes',
    activity: 'Activity',
    settings: 'Settings',
  },
  noConnection: {
    title: 'No connection',
    cachedAt: 'Showing your devices as of {{time}}',
    reconnecting: 'Trying to reach your server',
  },
  notFound: {
    title: 'Page not found',
    heading: 'Nothing here',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to Devices',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your devices are not affected.',
  },
} as const;
