import { useState } from 'react';
import { t } from '../../../i18n';
import { Dialog, OptionDialog, Text } from '../../../ui';
import { TimeZoneDialog } from '../../maintenance';
import { listSources, listTargets } from '../sentence/device-params';
import type { Choice, PhraseInput } from '../sentence/phrase';
import { useServices } from '../../../services';
import { ComparisonDialog } from './comparison-dialog';
import { DeviceParamDialog } from './device-param-dialog';
import { DurationDialog } from './duration-dialog';
import { LocationDialog } from './location-dialog';
import { DaysDialog, TimeDialog } from './time-dialogs';
import { ParamValueDialog, TextDialog } from './value-dialogs';

interface InputDialogProps<Result, Input = PhraseInput<Result>> {
  input: Input;
  onChange: (result: Result) => void;
  onClose: () => void;
}

type PropsOfType<Result, Type> = InputDialogProps<
  Result,
  Extract<PhraseInput<Result>, { type: Type }>
>;

function NoChoicesDialog(dialogProps: { title: string; onClose: () => void }) {
  return (
    <Dialog {...dialogProps}>
      <Text color="onSurfaceVariant">{t('rules.fields.noChoices')}</Text>
    </Dialog>
  );
}

function ChoiceDialog<Result>({ input, onChange, onClose }: PropsOfType<Result, 'choice'>) {
  const [choices] = useState<Choice<Result>[]>(input.listChoices);
  if (choices.length === 0) return <NoChoicesDialog title={input.title} onClose={onClose} />;
  return (
    <OptionDialog
      title={input.title}
      options={choices.map(({ label }, index) => ({ label, value: index }))}
      value={choices.findIndex(({ isSelected }) => isSelected)}
      onValueChange={(index) => {
        const choice = choices[index];
        if (choice && !choice.isSelected) onChange(choice.result);
      }}
      onClose={onClose}
    />
  );
}

function TargetDialog<Result>(props: PropsOfType<Result, 'source' | 'target'>) {
  const { input, onChange, onClose } = props;
  const { getState } = useServices().nodeStore.state;
  const [items] = useState(() => (input.type === 'source' ? listSources : listTargets)(getState()));
  if (items.length === 0) return <NoChoicesDialog title={input.title} onClose={onClose} />;
  return (
    <DeviceParamDialog
      title={input.title}
      items={items}
      selectedItem={input.value}
      onSelect={(item) => {
        onChange(input.applyValue(item));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

/** The dialog that edits one phrase. It closes after a change. */
export function InputDialog<Result>({ input, onChange, onClose }: InputDialogProps<Result>) {
  function bindInput<Value>({ applyValue }: { applyValue: (value: Value) => Result }) {
    function onSubmit(value: Value) {
      onChange(applyValue(value));
      onClose();
    }
    return { onSubmit, onClose };
  }

  switch (input.type) {
    case 'choice':
      return <ChoiceDialog input={input} onChange={onChange} onClose={onClose} />;
    case 'source':
    case 'target':
      return <TargetDialog input={input} onChange={onChange} onClose={onClose} />;
    case 'comparison':
      return <ComparisonDialog {...input} {...bindInput(input)} />;
    case 'value':
      return <ParamValueDialog {...input} {...bindInput(input)} />;
    case 'duration':
      return <DurationDialog {...input} {...bindInput(input)} />;
    case 'days':
      return <DaysDialog {...input} {...bindInput(input)} />;
    case 'text':
      return <TextDialog {...input} {...bindInput(input)} />;
    case 'time':
      return <TimeDialog {...input} {...bindInput(input)} />;
    case 'location':
      return <LocationDialog {...input} {...bindInput(input)} />;
    case 'timeZone':
      return (
        <TimeZoneDialog
          selectedName={input.value}
          onSelect={(name) => onChange(input.applyValue(name))}
          onClose={onClose}
        />
      );
  }
}
