import type { Node } from '@sdc/contracts';
import { t } from '../../i18n';
import { useIsServerReachable } from '../../services';
import { Button, EmptyState, Notice, Screen, Text } from '../../ui';
import { TimeZoneSection } from '../maintenance';
import { getNodeHref } from '../device-links';
import { NodeGuard } from '../loading-states';
import { openScheduleEditor, ScheduleEntries } from './schedule-entries';
import { findScheduleList, type ScheduleList } from './schedule-list';
import { canHaveSchedules, describeAccessRestriction } from './schedule-rules';

/** Returns why no schedule can be added now, or null if one can. */
function describeRestriction(node: Node, { reachedLimit }: ScheduleList): string | null {
  const accessRestriction = describeAccessRestriction(node);
  if (accessRestriction !== null) return accessRestriction;
  if (!node.online) return t('schedules.restrictions.offline');
  return reachedLimit === null ? null : t('schedules.restrictions.limit', { count: reachedLimit });
}

function NodeSchedules({ node }: { node: Node }) {
  const isReachable = useIsServerReachable() && node.online;
  const list = findScheduleList(node);
  const screenProps = {
    title: t('schedules.title'),
    subtitle: node.name,
    parentHref: getNodeHref(node.id),
  };
  if (list === undefined || !canHaveSchedules(node)) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration="icon"
          icon="clock-remove-outline"
          title={t('schedules.unsupported.title')}
          message={t(`schedules.unsupported.${list ? 'noSettings' : 'message'}`)}
        />
      </Screen>
    );
  }

  const restriction = describeRestriction(node, list);

  return (
    <Screen
      {...screenProps}
      footer={
        restriction === null && (
          <Button
            icon="plus"
            label={t('automations.create.schedule')}
            disabled={!isReachable}
            onPress={() => openScheduleEditor(node.id)}
          />
        )
      }
    >
      <Notice message={restriction} />
      {list.entries.length === 0 ? (
        <EmptyState
          illustration="icon"
          icon="clock-outline"
          title={t('schedules.empty')}
          message={t('schedules.introduction')}
        />
      ) : (
        <>
          <ScheduleEntries node={node} list={list} />
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t('schedules.introduction')}
          </Text>
        </>
      )}
      {list.unreadableCount > 0 && (
        <Notice message={t('schedules.unreadable', { count: list.unreadableCount })} />
      )}
      <TimeZoneSection node={node} />
    </Screen>
  );
}

export function SchedulesScreen() {
  return (
    <NodeGuard title={t('schedules.title')}>{(node) => <NodeSchedules node={node} />}</NodeGuard>
  );
}
