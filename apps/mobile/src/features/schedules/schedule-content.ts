import { parseTrigger, type ParamValues, type Timing } from '@sdc/contracts';
import { areValuesEqual } from './entry-comparison';
import type { ScheduleEntry } from './schedule-list';

/** What the editor can change. Each field is written only if the user has changed it. */
export interface ScheduleContent {
  name: string;
  timing: Timing;
  actions: ParamValues;
}

const FIELD_NAMES = ['name', 'timing', 'actions'] as const;
export type ContentFieldName = (typeof FIELD_NAMES)[number];

export function getEntryContent({ name, triggers, action }: ScheduleEntry): ScheduleContent {
  return { name: name.trim(), timing: parseTrigger(triggers[0]), actions: action };
}

export function listChangedFields(
  previousContent: ScheduleContent | undefined,
  content: ScheduleContent,
): ContentFieldName[] {
  return FIELD_NAMES.filter((name) => !areValuesEqual(previousContent?.[name], content[name]));
}
