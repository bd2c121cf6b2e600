import { useState } from 'react';
import { t } from '../../i18n';
import { OptionDialog, type Option } from '../overlays/option-dialog';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onValueChange: (value: Value) => void;
  /** Shown while `value` matches no option. */
  placeholder?: string;
}

export function Select<Value extends string | number>({
  options,
  value,
  onValueChange,
  placeholder = t('common.choose'),
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label ?? placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onValueChange={onValueChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
