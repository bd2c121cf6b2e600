/**
 * `state` names a reported value, `action` the write of it and `pending` that write in progress.
 * `byUser` and `atDevice` are sentences of Activity.
 */
export const writableStates = {
  locked: {
    state: 'Locked',
    action: 'Lock',
    pending: 'Locking…',
    byUser: '{{actor}} locked {{device}}',
    atDevice: '{{device}} was locked at the device',
  },
  unlocked: {
    state: 'Unlocked',
    action: 'Unlock',
    pending: 'Unlocking…',
    byUser: '{{actor}} unlocked {{device}}',
    atDevice: '{{device}} was unlocked at the device',
  },
  open: {
    state: 'Open',
    action: 'Open',
    pending: 'Opening…',
    byUser: '{{actor}} opened {{device}}',
    atDevice: '{{device}} opened',
  },
  partlyOpen: {
    state: '{{percent}}% open',
    action: '{{percent}}% open',
    pending: 'Moving…',
    byUser: '{{actor}} set {{device}} to {{percent}}% open',
    atDevice: '{{device}} moved to {{percent}}% open',
  },
  closed: {
    state: 'Closed',
    action: 'Close',
    pending: 'Closing…',
    byUser: '{{actor}} closed {{device}}',
    atDevice: '{{device}} closed',
  },
} as const;

export const reportedStates = {
  jammed: { state: 'Jammed', atDevice: '{{device}} jammed' },
  motion: { state: 'Motion', atDevice: '{{device}} detected motion' },
  noMotion: { state: 'No motion', atDevice: '{{device}} stopped detecting motion' },
  leak: { state: 'Leak', atDevice: '{{device}} detected a leak' },
  dry: { state: 'Dry', atDevice: '{{device}} stopped detecting a leak' },
  smoke: { state: 'Smoke', atDevice: '{{device}} detected smoke' },
  noSmoke: { state: 'No smoke', atDevice: '{{device}} stopped detecting smoke' },
  ringing: { state: 'Ringing', atDevice: '{{device}} rang' },
  notRinging: { state: 'Not ringing', atDevice: '{{device}} stopped ringing' },
} as const;
