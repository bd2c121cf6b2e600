import type { Node } from '@sdc/contracts';
import { router } from 'expo-router';
import { useIsServerReachable, useNodeTimeZone } from '../../services';
import { ListCard } from '../../ui';
import { getNodeHref } from '../device-links';
import { findScheduleFault } from './schedule-faults';
import type { ScheduleList } from './schedule-list';
import { FaultNotice, UnsetClockNotice } from './schedule-notices';
import { ScheduleRow } from './schedule-row';
import { describeAccessRestriction, isClockUnset } from './schedule-rules';

/** Without `id`, the editor creates a schedule. */
export function openScheduleEditor(nodeId: string, id?: string): void {
  router.push({ pathname: `${getNodeHref(nodeId, 'schedules')}/edit`, params: { id } });
}

/** The schedules of one node, under the notices of those that would not run as shown. */
export function ScheduleEntries({ node, list }: { node: Node; list: ScheduleList }) {
  const timeZone = useNodeTimeZone(node);
  const isReachable = useIsServerReachable() && node.online;
  const canEdit = describeAccessRestriction(node) === null;
  const canWrite = canEdit && isReachable;
  return (
    <>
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
      <ListCard dividerInset="disc">
        {list.entries.map((entry) => (
          <ScheduleRow
            key={entry.id}
            nodeId={node.id}
            entry={entry}
            timeZone={timeZone}
            isReachable={isReachable}
            onEdit={canEdit ? () => openScheduleEditor(node.id, entry.id) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
