import { RowContent, rowStyles, type RowContentProps } from '../layout/row-content';
import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { SwitchTrack } from './switch';

interface SelectionRowProps extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  disabled?: boolean;
}

interface ToggleRowProps extends SelectionRowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  isBusy,
  ...contentProps
}: ToggleRowProps & { isBusy?: boolean }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      <SwitchTrack value={value} disabled={disabled} isBusy={isBusy} />
    </Touchable>
  );
}

interface CheckboxRowProps extends Omit<ToggleRowProps, 'value'> {
  /** `mixed` for a group of which only some members are selected. */
  value: boolean | 'mixed';
}

export function CheckboxRow({ value, onValueChange, disabled, ...contentProps }: CheckboxRowProps) {
  const checkedIcon = value === 'mixed' ? 'minus-box' : 'checkbox-marked';
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(value !== true)}
      style={[rowStyles.row, disabled && rowStyles.disabledRow]}
    >
      <RowContent {...contentProps} />
      <Icon
        name={value ? checkedIcon : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

interface RadioRowProps extends SelectionRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, disabled, ...contentProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[rowStyles.row, disabled && rowStyles.disabledRow]}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}
