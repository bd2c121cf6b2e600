import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';
import { createThemedStyles, opacities, radii, sizes, spacing, typography } from '../theme';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name where the context already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  messageId,
  style,
  children,
}: PropsWithChildren<FieldProps & { messageId?: string }>) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="labelLarge">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text id={messageId} role="alert" aria-live="polite" variant="bodyMedium" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text id={messageId} variant="bodyMedium" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldBoxProps extends Pick<FieldProps, 'error' | 'disabled'> {
  isFocused?: boolean;
}

/** The outlined box of an input. The border is an overlay, so its width never moves the content. */
export function FieldBox({
  isFocused,
  error,
  disabled,
  children,
}: PropsWithChildren<FieldBoxProps>) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, disabled && styles.disabledBox]}>
      {children}
      <View
        style={[
          styles.border,
          isFocused && styles.focusedBorder,
          error !== undefined && styles.invalidBorder,
          disabled && styles.disabledBorder,
        ]}
      />
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  disabledBox: { backgroundColor: colors.nodeGroup },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  invalidBorder: { borderColor: colors.error },
  disabledBorder: { opacity: opacities.disabled },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.onSurface,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: sizes.field * 2, verticalAlign: 'top' },
  trailingButton: { marginHorizontal: -spacing.md },
}));
