import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, opacities, useTheme, type ColorName } from '../theme';
import { preventDoubleTap } from './double-tap-guard';
import { bindKeyboardActions } from './keyboard-actions';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For a control that stays in position and is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Colour of the hover and press overlay; normally the colour of the content. */
  stateLayerColor?: ColorName;
  /** Insets the overlay where the touch target is larger than the visible control. */
  stateLayerStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: hover and press feedback, a focus ring and keyboard activation. */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable = role === 'switch' || role === 'checkbox',
  disabled,
  style,
  stateLayerColor = 'onSurface',
  stateLayerStyle,
  children,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  // react-native-web handles Enter for every role, but Space only for buttons.
  const needsSpaceKey = !disabled && role !== 'button' && role !== 'link';

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (!isRepeatable) preventDoubleTap(event);
        onPress();
      }}
      style={[styles.focusRing, style]}
      {...(needsSpaceKey && bindKeyboardActions({ ' ': onPress }))}
      {...pressableProps}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[
                styles.stateLayer,
                {
                  backgroundColor: colors[stateLayerColor],
                  borderRadius: StyleSheet.flatten([style]).borderRadius,
                  opacity: pressed ? opacities.pressed : opacities.hovered,
                },
                stateLayerStyle,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The browser draws the outline only for :focus-visible.
  focusRing: { outlineColor: colors.primary, outlineOffset: 2 },
  stateLayer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
}));
