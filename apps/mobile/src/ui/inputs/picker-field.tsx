import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Icon } from '../primitives/icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { radii, spacing } from '../theme';
import { Field, FieldBox, type FieldProps } from './field';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({ valueText, icon, onPress, ...fieldProps }: PickerFieldProps) {
  const { label, error, disabled } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: valueText })}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        style={styles.target}
      >
        <FieldBox error={error} disabled={disabled}>
          <Text style={styles.value}>{valueText}</Text>
          <Icon name={icon} color={disabled ? 'outline' : 'onSurfaceVariant'} />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.field },
  value: { flex: 1, paddingVertical: spacing.sm },
});
