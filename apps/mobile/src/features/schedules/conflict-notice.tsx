import { parseTrigger } from '@sdc/contracts';
import { EditConflictNotice, listDeviceActions, useActionSummary } from '../action-editor';
import type { ContentFieldName } from './schedule-content';
import type { ScheduleEntry } from './schedule-list';
import { describeTiming } from './timing-text';

interface ConflictNoticeProps {
  nodeId: string;
  entry: ScheduleEntry;
  conflictingFields: ContentFieldName[];
  keepEdits: () => void;
  discardEdits: () => void;
}

/** Shows the stored values that saving would replace. */
export function ConflictNotice({
  nodeId,
  entry,
  conflictingFields,
  ...resolutions
}: ConflictNoticeProps) {
  const textByField = {
    name: entry.name,
    timing: describeTiming(parseTrigger(entry.triggers[0])),
    actions: useActionSummary(listDeviceActions(nodeId, entry.action)),
  };
  const storedTexts = conflictingFields.map((field) => textByField[field]);
  return <EditConflictNotice storedTexts={storedTexts} {...resolutions} />;
}
