import type { ActivityDetail, Node, ParamValue } from '@sdc/contracts';
import type { AccountData } from '../fake-account';
import {
  buildActivityEntry,
  buildIncomingRequest,
  buildNotification,
  buildOutgoingRequest,
} from '../feed-builders';
import { buildNode, buildSharedFields, UNLIMITED_CONTROL } from '../node-builders';
import { getTimestamp } from '../relative-time';
import { GUEST, OWNER } from '../sample-users';
import { buildSwitch } from './devices';
import { buildHouseholdNodes } from './nodes';
import { HOUSEHOLD_SCENES } from './scenes';

type ActivityRow = [
  ageHours: number,
  nodeId: string,
  user: typeof OWNER | null,
  detail: ActivityDetail,
];

function describeChange(deviceName: string, param: string, value: ParamValue): ActivityDetail {
  return { type: 'param.changed', deviceName, param, value };
}

const GUEST_SHARE = { email: GUEST.email, terms: UNLIMITED_CONTROL };

const ACTIVITY_ROWS: ActivityRow[] = [
  [0.2, 'floor-lamp', OWNER, describeChange('Light', 'Brightness', 72)],
  [0.6, 'floor-lamp', GUEST, describeChange('Light', 'Power', true)],
  [1.1, 'kitchen-socket', null, describeChange('Right', 'Power', true)],
  [2, 'porch-light', null, { type: 'node.offline' }],
  [5, 'ceiling-fan', OWNER, describeChange('Fan', 'Power', false)],
  [20, 'ceiling-fan', OWNER, { type: 'share.requested', ...GUEST_SHARE }],
  [26, 'bedroom-climate', OWNER, describeChange('Relay', 'Power', true)],
  [49, 'floor-lamp', GUEST, { type: 'share.accepted', ...GUEST_SHARE }],
  [50, 'floor-lamp', OWNER, { type: 'share.requested', ...GUEST_SHARE }],
  [72, 'pond-pump', null, { type: 'node.online' }],
];

function buildOfferedNode(): Node {
  const devices = [buildSwitch('Switch', 'Garage heater', { isOn: false })];
  return buildNode({
    id: 'garage-heater',
    createdAt: getTimestamp(-24),
    devices,
    ...buildSharedFields(),
  });
}

export function buildHousehold(): AccountData {
  const nodes = buildHouseholdNodes();
  const offeredNode = buildOfferedNode();
  const incomingRequest = buildIncomingRequest([offeredNode], { createdAt: getTimestamp(-1) });
  const fanNodes = nodes.filter((node) => node.id === 'ceiling-fan');

  return {
    nodes,
    scenes: HOUSEHOLD_SCENES,
    shareRequests: [
      incomingRequest,
      buildOutgoingRequest(fanNodes, { createdAt: getTimestamp(-20) }),
    ],
    notifications: [
      buildNotification({
        type: 'shareRequest.received',
        title: 'Sharing request',
        body: `${GUEST.email} wants to share ${offeredNode.name} with you`,
        nodeId: null,
        shareRequestId: incomingRequest.id,
        createdAt: incomingRequest.createdAt,
      }),
      buildNotification({
        type: 'node.offline',
        title: 'Porch light',
        body: 'Offline for 5 minutes',
        nodeId: 'porch-light',
        createdAt: getTimestamp(-1.9),
      }),
      buildNotification({
        title: 'Pond pump',
        body: 'The filter needs cleaning',
        nodeId: 'pond-pump',
        createdAt: getTimestamp(-30),
        isRead: true,
      }),
    ],
    activity: ACTIVITY_ROWS.map(([ageHours, nodeId, user, detail]) =>
      buildActivityEntry({
        nodeId,
        detail,
        createdAt: getTimestamp(-ageHours),
        actor: user && { userId: user.id, email: user.email },
      }),
    ),
  };
}
