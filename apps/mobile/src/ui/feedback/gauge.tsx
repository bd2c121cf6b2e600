import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii } from '../theme';

interface GaugeProps {
  /** The filled part, from 0 to 1. */
  ratio: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the adjacent text states the value. */
export function Gauge({ ratio, color, style }: GaugeProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        testID="gauge-fill"
        style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
