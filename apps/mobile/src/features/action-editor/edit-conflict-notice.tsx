import { t } from '../../i18n';
import { Button, Notice } from '../../ui';

const BUTTON_PROPS = { variant: 'destructiveText', size: 'small' } as const;

interface EditConflictNoticeProps {
  /** The stored values that saving would replace. */
  storedTexts: string[];
  keepEdits: () => void;
  discardEdits: () => void;
}

export function EditConflictNotice({
  storedTexts,
  keepEdits,
  discardEdits,
}: EditConflictNoticeProps) {
  return (
    <Notice
      tone="error"
      title={t('automations.conflict.title')}
      message={storedTexts.join('\n')}
      action={
        <>
          <Button {...BUTTON_PROPS} label={t('automations.conflict.keep')} onPress={keepEdits} />
          <Button
            {...BUTTON_PROPS}
            label={t('automations.conflict.discard')}
            onPress={discardEdits}
          />
        </>
      }
    />
  );
}
