import { HOUR_MS, MINUTE_MS } from '../../platform/clock';
import type { NodeAccessService } from '../nodes';
import type { AddressedNotification } from './notifications.repository';

/** Their sum is a day. */
export const RETRY_DELAYS_MS = [
  2000,
  10_000,
  ...[1, 5, 15, 40].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 4, 4, 4, 4, 4].map((hours) => hours * HOUR_MS),
];

/** A queue with this many waiting deliveries gets no further ones. */
export const MAX_BACKLOG_LENGTH = 1000;

/** A notification on its way out of the server. */
export interface Delivery extends AddressedNotification {
  /** The nodes that its text is about. */
  nodeIds: string[];
}

/** Keeps those of one user's `deliveries` whose nodes the user may still read. */
export async function selectPermittedDeliveries<Item extends Delivery>(
  nodeAccessService: NodeAccessService,
  deliveries: Item[],
): Promise<Item[]> {
  const userId = deliveries[0]?.userId;
  const allNodeIds = [...new Set(deliveries.flatMap(({ nodeIds }) => nodeIds))];
  if (userId === undefined || allNodeIds.length === 0) return deliveries;
  const grants = await nodeAccessService.listGrants({ userId }, allNodeIds, 'read');
  const readableIds = new Set(grants.map(({ nodeId }) => nodeId));
  return deliveries.filter(({ nodeIds }) => nodeIds.every((nodeId) => readableIds.has(nodeId)));
}

export async function isDeliveryPermitted(accessService: NodeAccessService, delivery: Delivery) {
  return (await selectPermittedDeliveries(accessService, [delivery])).length > 0;
}
