import { labelSchema } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { formatDuration, ListCard, ListRow } from '../../../ui';
import { formatZoneName } from '../../maintenance';
import { InputDialog } from '../dialogs/input-dialog';
import type { PhraseInput } from '../sentence/phrase';
import type { RuleDraft } from './rule-draft';

function listSettings(draft: RuleDraft): (PhraseInput<RuleDraft> & { text: string })[] {
  return [
    {
      type: 'text',
      title: t('rules.fields.name'),
      text: draft.name,
      schema: labelSchema,
      value: draft.name,
      applyValue: (name) => ({ ...draft, name }),
    },
    {
      type: 'duration',
      title: t('rules.fields.cooldown'),
      text: draft.cooldownSeconds ? formatDuration(draft.cooldownSeconds) : t('rules.fields.none'),
      minSeconds: 0,
      value: draft.cooldownSeconds,
      applyValue: (cooldownSeconds) => ({ ...draft, cooldownSeconds }),
    },
    {
      type: 'timeZone',
      title: t('rules.fields.timeZone'),
      text: formatZoneName(draft.timeZone),
      value: draft.timeZone,
      applyValue: (timeZone) => ({ ...draft, timeZone }),
    },
  ];
}

interface SettingsCardProps {
  draft: RuleDraft;
  onChange: (draft: RuleDraft) => void;
}

export function SettingsCard({ draft, onChange }: SettingsCardProps) {
  const [openInput, setOpenInput] = useState<PhraseInput<RuleDraft>>();
  return (
    <>
      <ListCard>
        {listSettings(draft).map((input) => (
          <ListRow
            key={input.type}
            title={input.title}
            value={input.text}
            onPress={() => setOpenInput(input)}
          />
        ))}
      </ListCard>
      {openInput && (
        <InputDialog
          input={openInput}
          onChange={onChange}
          onClose={() => setOpenInput(undefined)}
        />
      )}
    </>
  );
}
