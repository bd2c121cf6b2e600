export const kinds = {
  lock: {
    lockDevice: 'Lock {{name}}',
    unlockDevice: 'Unlock {{name}}…',
    hold: 'Hold to unlock',
    holdHint: 'Hold for a second, or tap and confirm.',
    holdingHint: 'Keep holding. Let go to cancel.',
    access: 'Who can unlock',
    personCount_one: 'Only you',
    personCount_other: '{{count}} people',
  },
  cover: { moveDevice: '{{action}} {{name}}' },
  thermostat: {
    now: 'Now',
    current: 'Now {{value}}',
    lastKnownTarget: 'Last known target: {{value}}',
    captions: {
      heating: 'Heating to',
      cooling: 'Cooling to',
      idle: 'Set to',
      off: 'Off · Set to',
      lastKnown: 'Last known',
    },
  },
} as const;
