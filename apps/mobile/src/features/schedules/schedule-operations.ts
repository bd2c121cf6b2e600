import {
  buildDateValidity,
  buildTrigger,
  canRunOnWrongDay,
  parseTrigger,
  type EditableTiming,
  type Node,
  type ScheduleOperation,
} from '@sdc/contracts';
import { buildNodeAction } from '../action-editor';
import { listChangedFields, type ScheduleContent } from './schedule-content';
import type { ScheduleValues } from './schedule-form';
import { findEntry, type ScheduleEntry } from './schedule-list';
import { planSave } from './schedule-writer';

const NO_VALIDITY = { start: 0, end: 0 };

/** A date brings its `validity`, which must not outlive it. Another app's is otherwise kept. */
export function buildTimingChanges(timing: EditableTiming, entry: ScheduleEntry | undefined) {
  const triggers = [buildTrigger(timing)];
  if (timing.type === 'date') return { triggers, validity: buildDateValidity(timing) };
  const hasDateValidity = entry?.validity && parseTrigger(entry.triggers[0]).type === 'date';
  return hasDateValidity ? { triggers, validity: NO_VALIDITY } : { triggers };
}

export function planEnabling(entry: ScheduleEntry): ScheduleOperation[] {
  const { id } = entry;
  const timing = parseTrigger(entry.triggers[0]);
  const enableOperation = { id, operation: 'enable' } as const;
  return timing.type === 'date' && canRunOnWrongDay(entry)
    ? [enableOperation, { id, operation: 'edit', validity: buildDateValidity(timing) }]
    : [enableOperation];
}

/** Any edit restarts the countdown of an enabled timer, while a disabled one accepts its `ts`. */
export function planCountdownRestoration({
  id,
  enabled,
  triggers,
}: ScheduleEntry): ScheduleOperation[] {
  if (!enabled || triggers[0]?.rsec === undefined) return [];
  return [
    { id, operation: 'disable' },
    { id, operation: 'edit', triggers },
    { id, operation: 'enable' },
  ];
}

/** Writes only the fields that differ from `initialContent`, on which the user's edits are based. */
export function planScheduleSave(
  node: Node,
  id: string,
  { name, actions, timing, shouldEnable }: ScheduleValues,
  initialContent: ScheduleContent | undefined,
) {
  const entry = findEntry(node, id);
  const action = buildNodeAction(node.id, actions);
  const changedFields = listChangedFields(initialContent, {
    name,
    actions: action,
    timing: timing ?? { type: 'unknown' },
  });
  const newTiming = changedFields.includes('timing') ? timing : null;
  const operations = planSave(node, id, {
    ...(changedFields.includes('name') && { name }),
    ...(changedFields.includes('actions') && { action }),
    ...(newTiming && buildTimingChanges(newTiming, entry)),
  });
  if (entry === undefined) return operations;

  if (!newTiming && operations.length > 0) operations.push(...planCountdownRestoration(entry));
  if (!shouldEnable || entry.enabled) return operations;
  return operations.concat(newTiming ? { id, operation: 'enable' } : planEnabling(entry));
}
