export const adminCommands = {
  releaseNode: {
    action: 'Release',
    title: 'Release {{name}}?',
    message:
      "It leaves its owner's account, and its shares and history are deleted. Anyone who has the board can then add it.",
    done: 'Released {{name}}',
  },
  revokeNode: {
    action: 'Revoke',
    title: 'Revoke {{name}}?',
    message: "It is disconnected now and needs a cable to connect again. You can't undo this.",
    done: 'Revoked {{name}}',
  },
  grantAdmin: {
    action: 'Make administrator',
    title: 'Make {{name}} an administrator?',
    message: 'They will see all users and nodes, and can reset any password, including yours.',
    done: '{{name}} is an administrator',
  },
  revokeAdmin: {
    action: 'Remove as administrator',
    title: 'Remove {{name}} as administrator?',
    message: 'The account and its devices stay as they are.',
    done: '{{name}} is no longer an administrator',
  },
  disableUser: {
    action: 'Disable',
    title: 'Disable {{name}}?',
    message:
      "They are signed out and can't sign in. Their API tokens are revoked and their rules are turned off. Their devices stay theirs.",
    done: 'Disabled {{name}}',
  },
  enableUser: {
    action: 'Enable',
    title: 'Enable {{name}}?',
    message: 'They can sign in again. Their rules stay off until they turn them on.',
    done: 'Enabled {{name}}',
  },
  deleteUser: {
    action: 'Delete',
    title: 'Delete {{name}}?',
    message:
      "Their nodes are released, and their shares and history are deleted. You can't undo this.",
    done: 'Deleted {{name}}',
  },
  resetPassword: {
    action: 'Reset password',
    message:
      '{{name}} is signed out everywhere, loses their API tokens and is told about the reset. Give them the new password yourself.',
    done: 'Reset the password of {{name}}',
  },
} as const;

export const adminLog = {
  emptyTitle: 'Nothing logged yet',
  emptyMessage: 'What administrators change appears here.',
  author: '{{name}} · {{time}}',
  commandLine: 'Command line',
  actions: {
    user: {
      created: 'Created {{target}}',
      passwordReset: 'Reset the password of {{target}}',
      disabled: 'Disabled {{target}}',
      enabled: 'Enabled {{target}}',
      deleted: 'Deleted {{target}}',
      adminGranted: 'Made {{target}} an administrator',
      adminRevoked: 'Removed {{target}} as administrator',
    },
    node: { released: 'Released node {{target}}', revoked: 'Revoked node {{target}}' },
    signupPolicy: { changed: 'Set who may create accounts: {{target}}' },
    firmwareImage: {
      uploaded: 'Uploaded firmware {{target}}',
      renamed: 'Renamed firmware to {{target}}',
      deleted: 'Deleted firmware {{target}}',
    },
    rollout: {
      started: 'Started a roll-out: {{target}}',
      stopped: 'Stopped a roll-out: {{target}}',
      retried: 'Retried an update: {{target}}',
    },
  },
} as const;
