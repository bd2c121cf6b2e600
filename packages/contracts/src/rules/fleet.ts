import { MAX_ADMIN_PAGE_SIZE } from '../api/admin-actions';
import type { FleetFilter, FleetNode, FleetPage, FleetQuery } from '../api/admin-fleet';

export function getFleetNodeStatus({ isRevoked, online }: FleetNode) {
  if (isRevoked) return 'revoked';
  return online ? 'online' : 'offline';
}

/** A node that is renamed between two pages can be on both, and is returned once. */
export async function listAllFleetNodes(
  filter: FleetFilter,
  loadPage: (query: FleetQuery) => Promise<FleetPage>,
): Promise<FleetNode[]> {
  const nodesById = new Map<string, FleetNode>();
  let cursor: string | undefined;
  do {
    const page = await loadPage({ ...filter, cursor, limit: MAX_ADMIN_PAGE_SIZE });
    for (const node of page.nodes) nodesById.set(node.id, node);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return [...nodesById.values()];
}
