import { areFloatsEqual, type ScheduleOperation, type ScheduleTrigger } from '@sdc/contracts';
import type { ScheduleEntry } from './schedule-list';

export type EntryFields = Partial<Pick<ScheduleEntry, 'name' | 'action' | 'triggers' | 'validity'>>;

export function areValuesEqual(first: unknown, second: unknown): boolean {
  if (typeof first === 'number' && typeof second === 'number') {
    return [first, second].every(Number.isInteger)
      ? first === second
      : areFloatsEqual(first, second);
  }
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const secondValues = new Map(Object.entries(second));
  return (
    Object.keys(first).length === secondValues.size &&
    Object.entries(first).every(([key, value]) => areValuesEqual(value, secondValues.get(key)))
  );
}

/** The node adds fields of its own to a trigger, such as the time of the next run. */
function hasTrigger(entry: ScheduleEntry, trigger: ScheduleTrigger | undefined): boolean {
  const [reportedTrigger] = entry.triggers;
  return areValuesEqual({ ...reportedTrigger, ...trigger }, reportedTrigger);
}

/** The node omits a limit that is 0. */
function hasValidity(entry: ScheduleEntry | undefined, { start = 0, end = 0 }): boolean {
  return (entry?.validity?.start ?? 0) === start && (entry?.validity?.end ?? 0) === end;
}

/** The node keeps every field that an edit omits exactly as it is, whichever app wrote it. */
export function selectChangedFields(
  entry: ScheduleEntry | undefined,
  { name, action, triggers, validity }: EntryFields,
): EntryFields {
  return {
    ...(name !== undefined && name !== entry?.name && { name }),
    ...(action && !areValuesEqual(action, entry?.action) && { action }),
    ...(triggers && !(entry && hasTrigger(entry, triggers[0])) && { triggers }),
    ...(validity && !hasValidity(entry, validity) && { validity }),
  };
}

/** Whether the reported `entry`, which is undefined if it is not listed, shows `operation`. */
function isOperationReported(
  entry: ScheduleEntry | undefined,
  operation: ScheduleOperation,
): boolean {
  if (entry === undefined) return operation.operation === 'remove';
  switch (operation.operation) {
    case 'add':
    case 'edit':
      return Object.keys(selectChangedFields(entry, operation)).length === 0;
    case 'enable':
    case 'disable':
      return entry.enabled === (operation.operation === 'enable');
    case 'remove':
      return false;
  }
}

export function areOperationsReported(
  entry: ScheduleEntry | undefined,
  operations: ScheduleOperation[],
) {
  const endsEnabled = operations.at(-1)?.operation === 'enable';
  return operations
    .filter(({ operation }) => !(endsEnabled && operation === 'disable'))
    .every((operation) => isOperationReported(entry, operation));
}
