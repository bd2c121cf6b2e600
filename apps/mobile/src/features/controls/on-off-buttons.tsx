import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button, sizes, spacing } from '../../ui';
import type { ControlProps } from './control-props';

interface OnOffButtonsProps extends Pick<ControlProps, 'onChange' | 'disabled'> {
  /** What the buttons switch, for their accessible names. */
  label: string;
  /** Makes each button as narrow as a touch target. */
  isCompact?: boolean;
}

/** Replaces a switch whose state is uncertain, since a switch offers only one of the two values. */
export function OnOffButtons({ label, isCompact, onChange, disabled }: OnOffButtonsProps) {
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {[false, true].map((value) => (
        <Button
          key={String(value)}
          variant="tonal"
          size="small"
          label={t(value ? 'controls.on' : 'controls.off')}
          aria-label={t(value ? 'controls.turnOn' : 'controls.turnOff', { label })}
          disabled={disabled}
          onPress={() => onChange(value)}
          style={isCompact ? styles.compactButton : styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  compactRow: { gap: 2 },
  button: { flexGrow: 1 },
  compactButton: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
