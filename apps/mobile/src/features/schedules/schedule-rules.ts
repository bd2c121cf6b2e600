import type { Node } from '@sdc/contracts';
import { t } from '../../i18n';
import {
  buildNodeAction,
  canWriteAutomations,
  findEntry,
  planSave,
  type EntryKey,
} from '../action-editor';
import type { ScheduleValues } from './schedule-form';
import { buildTrigger } from './schedule-timing';

/** Saving always starts a timer anew, and a new time enables a schedule that was disabled. */
export function planScheduleSave(
  node: Node,
  key: EntryKey,
  { name, actions, timing }: ScheduleValues,
) {
  const { id } = key;
  const triggers = timing ? [buildTrigger(timing)] : undefined;
  const operations = planSave(node, key, {
    name,
    action: buildNodeAction(node.id, actions),
    triggers,
  });
  const isTimer = timing?.type === 'delay';
  if (isTimer && operations.length === 0) operations.push({ id, operation: 'edit', triggers });
  const hasNewTime = isTimer || operations.some((operation) => 'triggers' in operation);
  if (hasNewTime && findEntry(node, key)?.enabled === false)
    operations.push({ id, operation: 'enable' });
  return operations;
}

/** Returns why the user may not change the schedules of `node`, or null if they may. */
export function describeAccessRestriction(node: Node): string | null {
  if (canWriteAutomations(node, 'schedule')) return null;
  const isViewOnly = node.access.accessLevel === 'view';
  return t(`schedules.restrictions.${isViewOnly ? 'viewOnly' : 'timeLimited'}`);
}
