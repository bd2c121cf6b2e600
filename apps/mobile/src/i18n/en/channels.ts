export const channels = {
  section: 'Alerts',
  title: 'Notifications',
  subtitle: 'Where they reach you',
  description: 'Push, e-mail, ntfy and webhooks',
  loadFailed: "Couldn't load your channels",
  add: 'Add channel',
  types: { email: 'E-mail', webPush: 'Another browser', ntfy: 'ntfy', webhook: 'Webhook' },
  test: { action: 'Send test', label: 'Send test to {{name}}' },
  result: {
    none: 'Nothing sent yet',
    sent: 'Sent {{timeAgo}}',
    testSent: 'Test sent {{timeAgo}}',
    failed: 'Failed {{timeAgo}}',
  },
  push: {
    browser: {
      title: 'This browser',
      description: 'Works with the tab closed',
      blocked: "Blocked. Allow notifications in this site's settings.",
    },
    phone: {
      title: 'This phone',
      description: 'Works with the app closed',
      blocked: "Turned off in your phone's settings",
    },
    unavailable:
      'Not available here. It needs https, and on an iPhone or iPad the app must be on the Home Screen.',
    otherBrowser: 'Where you are also signed in',
    openSettings: 'Open settings',
    failed: "Couldn't change push notifications. Try again.",
  },
  mail: {
    unavailable: "This server can't send e-mail",
    mode: 'When to send e-mail',
    fallback: 'If push is off',
    always: 'Always',
  },
  form: {
    type: 'Kind of channel',
    edit: 'Edit channel',
    editLabel: 'Edit {{name}}',
    add: 'Add',
    ntfy: {
      label: 'Topic address',
      hint: 'Subscribe to the same topic in the ntfy app. Choose a name that nobody can guess.',
      example: 'ntfy.sh/my-topic',
    },
    webhook: {
      label: 'Webhook address',
      hint: 'It gets each notification as signed JSON.',
      example: 'https://example.com/hook',
    },
  },
  secret: {
    title: 'Signing secret',
    message: "Your receiver can check each message with it. Copy it now: it isn't shown again.",
    copy: 'Copy',
    copied: 'Copied',
    copyFailed: "Couldn't copy it. Select the text and copy it yourself.",
  },
  removal: {
    action: 'Remove',
    label: 'Remove channel',
    title: 'Remove this channel?',
    message: '{{name}} will get no more notifications.',
  },
} as const;
