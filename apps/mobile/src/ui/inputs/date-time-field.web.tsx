import { lightFormat } from 'date-fns/lightFormat';
import { useId, useState } from 'react';
import { sizes, typography, useTheme } from '../theme';
import type { DateTimeFieldProps } from './date-time-field-props';
import { Field, FieldBox } from './field';

function formatInputValues(date: Date) {
  return { date: lightFormat(date, 'yyyy-MM-dd'), time: lightFormat(date, 'HH:mm') };
}

export function DateTimeField({
  mode,
  value,
  onValueChange,
  minimumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { label, hint, error, disabled } = fieldProps;
  const { colors, dark } = useTheme();
  const messageId = useId();
  // The input's value is empty while a segment is incomplete; restoring it would undo the typing.
  const [draftText, setDraftText] = useState<string | null>(null);
  const inputValues = formatInputValues(value);

  function changeText(text: string) {
    setDraftText(text);
    const parts = { ...inputValues, [mode]: text };
    const newValue = new Date(`${parts.date}T${parts.time}`);
    if (!Number.isNaN(newValue.getTime())) onValueChange(newValue);
  }

  return (
    <Field {...fieldProps} messageId={messageId}>
      <FieldBox isFocused={draftText !== null} error={error} disabled={disabled}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) === undefined ? undefined : messageId}
          disabled={disabled}
          min={minimumDate && mode === 'date' ? formatInputValues(minimumDate).date : undefined}
          value={draftText ?? inputValues[mode]}
          onChange={(event) => changeText(event.target.value)}
          onFocus={() => setDraftText(inputValues[mode])}
          onBlur={() => setDraftText(null)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: sizes.field,
            padding: 0,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: colors.onSurface,
            colorScheme: dark ? 'dark' : 'light',
            fontFamily: typography.bodyLarge.fontFamily,
            fontSize: typography.bodyLarge.fontSize,
          }}
        />
      </FieldBox>
    </Field>
  );
}
