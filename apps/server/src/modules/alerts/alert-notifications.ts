import { OFFLINE_ALERT_DELAY_MS, type Node } from '@sdc/contracts';
import { MINUTE_MS } from '../../platform/clock';
import { describeNodes, type NotificationContent } from '../notifications';

export type NamedNode = Pick<Node, 'id' | 'name'>;

export function buildFirmwareNotification(node: NamedNode, text: string): NotificationContent {
  return {
    type: 'node.alert',
    title: node.name,
    body: text,
    nodeId: node.id,
    shareRequestId: null,
  };
}

export function buildConflictNotification(node: NamedNode): NotificationContent {
  return {
    type: 'node.associationConflict',
    title: `Someone tried to add ${node.name}`,
    body: 'It is still in your account. If you gave it away, remove it so that its new owner can add it.',
    nodeId: node.id,
    shareRequestId: null,
  };
}

export function buildOfflineNotification(nodes: NamedNode[]): NotificationContent {
  const { nodeId, nameList } = describeNodes(nodes);
  const duration = `more than ${OFFLINE_ALERT_DELAY_MS / MINUTE_MS} minutes`;
  const isSingleNode = nodes.length === 1;
  return {
    type: 'node.offline',
    title: isSingleNode ? `${nameList} is offline` : `${nodes.length} devices are offline`,
    body: isSingleNode
      ? `It has been offline for ${duration}. Check its power and Wi-Fi.`
      : `${nameList} have been offline for ${duration}. Check their power and Wi-Fi.`,
    nodeId,
    nodeIds: nodes.map(({ id }) => id),
    shareRequestId: null,
  };
}
