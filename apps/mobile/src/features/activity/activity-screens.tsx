import type { Node } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n';
import { isNodeActionAllowed } from '../../services';
import { Screen } from '../../ui';
import { getNodeHref, unescapeDeviceName } from '../device-links';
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
  const { device } = useLocalSearchParams();
  const deviceName = typeof device === 'string' ? unescapeDeviceName(device) : undefined;
  const canManage = isNodeActionAllowed(node, 'manage');
  return (
    <Screen
      title={t('activity.title')}
      subtitle={canManage ? name : t('activity.ownActions', { name })}
      parentHref={getNodeHref(id)}
      isScrollable={false}
    >
      <ActivityList
        key={deviceName}
        nodeId={id}
        initialDeviceName={deviceName}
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
