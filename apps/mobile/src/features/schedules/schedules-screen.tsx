import type { Node } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../i18n';
import { useIsServerReachable, useNodeTimeZone } from '../../services';
import { Button, EmptyState, ListCard, Notice, Screen, Text } from '../../ui';
import { TimeZoneSection } from '../maintenance';
import { getNodeHref } from '../device-links';
import { NodeGuard } from '../loading-states';
import { findScheduleFault } from './schedule-faults';
import { findScheduleList, type ScheduleList } from './schedule-list';
import { FaultNotice, UnsetClockNotice } from './schedule-notices';
import { ScheduleRow } from './schedule-row';
import { canHaveSchedules, describeAccessRestriction, isClockUnset } from './schedule-rules';

/** Returns why no schedule can be added now, or null if one can. */
function describeRestriction(node: Node, { reachedLimit }: ScheduleList): string | null {
  const accessRestriction = describeAccessRestriction(node);
  if (accessRestriction !== null) return accessRestriction;
  if (!node.online) return t('schedules.restrictions.offline');
  return reachedLimit === null ? null : t('schedules.restrictions.limit', { count: reachedLimit });
}

function NodeSchedules({ node }: { node: Node }) {
  const timeZone = useNodeTimeZone(node);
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
  const canEdit = describeAccessRestriction(node) === null;
  const canWrite = canEdit && isReachable;
  const openEditor = (id?: string) =>
    router.push({ pathname: `${getNodeHref(node.id, 'schedules')}/edit`, params: { id } });

  return (
    <Screen
      {...screenProps}
      footer={
        restriction === null && (
          <Button
            icon="plus"
            label={t('automations.create.schedule')}
            disabled={!isReachable}
            onPress={openEditor}
          />
        )
      }
    >
      <Notice message={restriction} />
      {isClockUnset(list.entries) && <UnsetClockNotice list={list} canWrite={canWrite} />}
      {list.entries.map((entry) => {
        const fault = findScheduleFault(entry, node, timeZone);
        return (
          fault && (
            <FaultNotice
              key={entry.id}
              nodeId={node.id}
              entry={entry}
              fault={fault}
              canWrite={canWrite}
            />
          )
        );
      })}
      {list.entries.length === 0 ? (
        <EmptyState
          illustration="icon"
          icon="clock-outline"
          title={t('schedules.empty')}
          message={t('schedules.introduction')}
        />
      ) : (
        <>
          <ListCard dividerInset="disc">
            {list.entries.map((entry) => (
              <ScheduleRow
                key={entry.id}
                nodeId={node.id}
                entry={entry}
                timeZone={timeZone}
                isReachable={isReachable}
                onEdit={canEdit ? () => openEditor(entry.id) : undefined}
              />
            ))}
          </ListCard>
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
