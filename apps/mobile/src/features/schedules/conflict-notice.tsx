import { parseTrigger } from '@sdc/contracts';
import { t } from '../../i18n';
import { Button, Notice } from '../../ui';
import { listDeviceActions, useActionSummary, type AutomationEntry } from '../action-editor';
import type { ContentFieldName } from './schedule-content';
import { describeTiming } from './timing-text';

interface ConflictNoticeProps {
  nodeId: string;
  entry: AutomationEntry;
  conflictingFields: ContentFieldName[];
  keepEdits: () => void;
  discardEdits: () => void;
}

/** Shows the stored values that saving would replace. */
export function ConflictNotice({
  nodeId,
  entry,
  conflictingFields,
  keepEdits,
  discardEdits,
}: ConflictNoticeProps) {
  const textByField = {
    name: entry.name,
    timing: describeTiming(parseTrigger(entry.triggers[0])),
    actions: useActionSummary(listDeviceActions(nodeId, entry.action)),
  };
  const buttonProps = { variant: 'destructiveText', size: 'small' } as const;
  return (
    <Notice
      tone="error"
      title={t('schedules.conflict.title')}
      message={conflictingFields.map((field) => textByField[field]).join('\n')}
      action={
        <>
          <Button {...buttonProps} label={t('schedules.conflict.keep')} onPress={keepEdits} />
          <Button {...buttonProps} label={t('schedules.conflict.discard')} onPress={discardEdits} />
        </>
      }
    />
  );
}
