import type { FleetNode } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../../i18n';
import { StatusBadge, Tag, useTimeAgo } from '../../../ui';
import { useAdminQuery } from '../admin-queries';

export function openFleetNode(nodeId: string): void {
  router.navigate(`/admin/nodes/${encodeURIComponent(nodeId)}`);
}

export function useFleetNodeQuery(nodeId: string) {
  return useAdminQuery(['node', nodeId], (api) => api.getFleetNode({ params: { nodeId } }));
}

export function NodeStatus({ node }: { node: FleetNode }) {
  if (node.isRevoked) return <Tag tone="error" label={t('admin.fleet.revoked')} />;
  return <StatusBadge isOnline={node.online} />;
}

/** The text of each column, with a word or a dash for what the node lacks. */
export function useNodeTexts(node: FleetNode) {
  const timeAgo = useTimeAgo(node.onlineChangedAt ?? 0);
  const offlineText = node.onlineChangedAt === null ? t('admin.fleet.never') : timeAgo;
  return {
    name: node.name || t('admin.fleet.unnamed'),
    id: node.id,
    macAddress: node.macAddress ?? '–',
    owner: node.ownerEmail ?? t('admin.fleet.noOwner'),
    model: node.model || '–',
    fwVersion: node.fwVersion || '–',
    lastSeen: node.online ? t('admin.fleet.now') : offlineText,
  };
}
