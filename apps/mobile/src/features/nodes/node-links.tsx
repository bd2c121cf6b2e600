import type { Node } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { isNodeActionAllowed } from '../../services';
import { ListCard, ListRow } from '../../ui';
import { getNodeHref } from '../device-links';
import { canHaveSchedules } from '../schedules';

export function SchedulesRow({ nodeId }: { nodeId: string }) {
  return (
    <ListRow
      icon="calendar-clock-outline"
      title={t('nodes.links.schedules')}
      onPress={() => router.navigate(getNodeHref(nodeId, 'schedules'))}
    />
  );
}

export function NodeLinks({ node }: { node: Node }) {
  const count = node.shares.length;
  return (
    <ListCard dividerInset="icon">
      {isNodeActionAllowed(node, 'manage') && (
        <ListRow
          icon="account-multiple-outline"
          title={t('nodes.links.sharing')}
          value={count === 0 ? t('nodes.links.notShared') : t('nodes.links.shareCount', { count })}
          onPress={() => router.navigate(getNodeHref(node.id, 'sharing'))}
        />
      )}
      {canHaveSchedules(node) && <SchedulesRow nodeId={node.id} />}
      <ListRow
        icon="history"
        title={t('nodes.links.activity')}
        onPress={() => router.navigate(getNodeHref(node.id, 'activity'))}
      />
    </ListCard>
  );
}
