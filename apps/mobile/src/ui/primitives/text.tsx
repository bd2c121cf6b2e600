import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeightName;
  align?: 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

const variantStyles = StyleSheet.create(typography);

/** As in the systems' own type scales, text that is already large grows less than body text. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.1,
  displaySmall: 1.5,
  headlineMedium: 1.5,
  headlineSmall: 1.5,
};

export function Text({
  variant = 'bodyLarge',
  color = 'onSurface',
  weight,
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
