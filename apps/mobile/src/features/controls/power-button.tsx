import { StyleSheet } from 'react-native';
import { Icon, radii, sizes, Spinner, Touchable, useTheme } from '../../ui';
import type { ControlProps } from './control-props';

interface PowerButtonProps extends ControlProps {
  size?: number;
}

/** A round button that switches a bool param. */
export function PowerButton({
  param,
  value,
  onChange,
  disabled,
  isBusy,
  palette,
  size = sizes.powerButton,
}: PowerButtonProps) {
  const { colors, palettes } = useTheme();
  const isOn = value === true;
  const enabledColors = isOn
    ? { container: (palette ?? palettes.blue).fillColor, content: colors.onFill }
    : { container: colors.surfaceVariant, content: colors.onSurface };
  const { container, content } = disabled
    ? { container: colors.disabledFill, content: colors.outline }
    : enabledColors;

  return (
    <Touchable
      role="switch"
      aria-label={param.label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.button, { width: size, height: size, backgroundColor: container }]}
    >
      {isBusy ? (
        <Spinner size={size > sizes.field ? 'large' : 'small'} tintColor={content} isDecorative />
      ) : (
        <Icon name="power" size={size / 2} tintColor={content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
