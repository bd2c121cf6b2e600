import { getDisplayUnit, type DataType } from '@sdc/contracts';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { Button, spacing, TextField } from '../../ui';
import type { ControlProps } from './control-props';
import { ControlStack } from './control-row';
import { formatParamValue } from './param-format';
import { formatParamInput, parseParamInput, toInputValue } from './param-input';

type KeyboardProps = Pick<TextInputProps, 'keyboardType' | 'multiline' | 'enterKeyHint'>;

// The decimal keypad of iOS, also in its browsers, has no minus sign.
export const NUMBER_KEYBOARD: KeyboardProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
};
// The default keyboard of iOS types curly quotes, which are invalid in JSON.
const JSON_KEYBOARD: KeyboardProps = {
  keyboardType: Platform.select({ ios: 'ascii-capable' }),
  multiline: true,
  enterKeyHint: 'enter',
};
const KEYBOARD_BY_DATA_TYPE: Partial<Record<DataType, KeyboardProps>> = {
  int: NUMBER_KEYBOARD,
  float: NUMBER_KEYBOARD,
  object: JSON_KEYBOARD,
  array: JSON_KEYBOARD,
};

interface Draft {
  text: string;
  error?: string;
}

/** Edits a string, a number or JSON. Typed text replaces `value` until the node confirms it. */
export function TextControl({
  param,
  value,
  onChange,
  disabled,
  isBusy,
  isFormField,
  isLastKnown,
  temperatureUnit,
}: ControlProps) {
  const [draft, setDraft] = useState<Draft | null>(null);
  const submittedDraft = useRef<Draft>(null);
  const label = param.label;
  const valueText = formatParamInput(toInputValue(param, value, temperatureUnit));

  function changeText(text: string) {
    setDraft({ text });
    if (!isFormField) return;
    const result = parseParamInput(param, text, temperatureUnit);
    onChange(result.isValid ? result.value : null);
  }

  function submitDraft() {
    if (disabled || (draft === null && !isLastKnown)) return;
    const submission = { text: draft?.text ?? valueText };
    const result = parseParamInput(param, submission.text, temperatureUnit);
    setDraft(result.isValid ? null : { ...submission, error: result.message });
    if (!result.isValid) return;
    submittedDraft.current = submission;
    onChange(result.value, () => {
      if (submittedDraft.current === submission) setDraft((newerDraft) => newerDraft ?? submission);
    });
  }

  return (
    <ControlStack
      param={param}
      isBusy={isBusy}
      valueText={isLastKnown ? t('controls.notConfirmed') : undefined}
    >
      <TextField
        type="verbatim"
        label={label}
        isLabelHidden
        autoComplete="off"
        enterKeyHint="done"
        {...KEYBOARD_BY_DATA_TYPE[param.dataType]}
        value={draft?.text ?? valueText}
        placeholder={value === null && !isFormField ? formatParamValue(param, null) : undefined}
        suffix={getDisplayUnit(param, temperatureUnit) ?? undefined}
        error={draft?.error}
        disabled={disabled}
        onChangeText={changeText}
        onSubmitEditing={submitDraft}
        onBlur={isFormField ? submitDraft : undefined}
      />
      {draft && !isFormField && (
        <View style={styles.actions}>
          <Button
            variant="text"
            size="small"
            label={t('common.cancel')}
            aria-label={t('controls.cancel', { label })}
            onPress={() => setDraft(null)}
          />
          <Button
            size="small"
            label={t('common.save')}
            aria-label={t('controls.save', { label })}
            disabled={disabled}
            onPress={submitDraft}
          />
        </View>
      )}
    </ControlStack>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
