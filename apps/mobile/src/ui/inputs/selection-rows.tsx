import { StyleSheet } from 'react-native';
import { RowContent, rowStyles, type RowContentProps } from '../layout/row-content';
import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { radii, sizes } from '../theme';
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

function CheckboxIcon({ value }: Pick<CheckboxRowProps, 'value'>) {
  const checkedIcon = value === 'mixed' ? 'minus-box' : 'checkbox-marked';
  return (
    <Icon
      name={value ? checkedIcon : 'checkbox-blank-outline'}
      color={value ? 'primary' : 'outline'}
    />
  );
}

interface CheckboxProps extends Pick<CheckboxRowProps, 'value' | 'onValueChange'> {
  /** The accessible name. */
  label: string;
}

/** For a row whose own press does something else. */
export function Checkbox({ label, value, onValueChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(value !== true)}
      style={styles.checkbox}
    >
      <CheckboxIcon value={value} />
    </Touchable>
  );
}

export function CheckboxRow({ value, onValueChange, disabled, ...contentProps }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(value !== true)}
      style={[rowStyles.row, disabled && rowStyles.disabledRow]}
    >
      <RowContent {...contentProps} />
      <CheckboxIcon value={value} />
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

const styles = StyleSheet.create({
  checkbox: {
    padding: (sizes.touchTarget - sizes.icon) / 2,
    borderRadius: radii.full,
    outlineOffset: -2,
  },
});
