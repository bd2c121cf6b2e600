import type { Assignment, ParamValue, Scene } from '@sdc/contracts';
import { OWNER } from '../sample-users';

function buildActions(
  nodeId: string,
  values: Record<string, ParamValue>,
  deviceName = 'Light',
): Assignment[] {
  return Object.entries(values).map(([param, value]) => ({ nodeId, deviceName, param, value }));
}

const COMMON_FIELDS = { creatorId: OWNER.id, version: 1 };

export const HOUSEHOLD_SCENES: Scene[] = [
  {
    ...COMMON_FIELDS,
    id: 'movie',
    name: 'Movie night',
    icon: 'film',
    actions: [
      ...buildActions('floor-lamp', { Power: true, Brightness: 15 }),
      ...buildActions('ceiling-fan', { Power: true }, 'Fan'),
    ],
  },
  {
    ...COMMON_FIELDS,
    id: 'bedtime',
    name: 'Bedtime',
    icon: 'night',
    actions: [
      ...buildActions('floor-lamp', { Power: false }),
      ...buildActions('porch-light', { Power: false }),
      ...buildActions('bedside-lamp', { Power: true, Brightness: 20 }),
    ],
  },
];
