import type { Node } from '@sdc/contracts';
import { t } from '../../i18n';
import { isNodeActionAllowed } from '../../services';
import { Screen } from '../../ui';
import { getNodeHref } from '../device-links';
import { NodeGuard, SnapshotGate } from '../loading-states';
import { ActivityList } from './activity-list';

export function ActivityScreen() {
  return (
    <Screen variant="tab" title={t('activity.title')} isScrollable={false}>
      <SnapshotGate>
        <ActivityList emptyMessage={t('activity.empty.message')} />
      </SnapshotGate>
    </Screen>
  );
}

function NodeActivity({ node }: { node: Node }) {
  const { id, name } = node;
  const canManage = isNodeActionAllowed(node, 'manage');
  return (
    <Screen
      title={t('activity.title')}
      subtitle={canManage ? name : t('activity.ownActions', { name })}
      parentHref={getNodeHref(id)}
      isScrollable={false}
    >
      <ActivityList
        nodeId={id}
        emptyMessage={canManage ? t('activity.empty.message') : t('activity.empty.secondary')}
      />
    </Screen>
  );
}

export function NodeActivityScreen() {
  return (
    <NodeGuard title={t('activity.title')}>{(node) => <NodeActivity node={node} />}</NodeGuard>
  );
}
