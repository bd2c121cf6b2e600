import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, radii, Rings, spacing, useTheme, type IconName } from '../../../ui';

const MAX_SIZE = 200;
const WINDOW_HEIGHT_FRACTION = 0.22;
/** In a view box of 100 by 100. */
const ARC_RADIUS = 47.5;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  icon: IconName;
  color: 'primary' | 'success' | 'error';
}

export function ProgressRing({ progress, icon, color }: ProgressRingProps) {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const discSize = size * 0.6;
  return (
    <View style={styles.ring}>
      <Rings size={size} color={colors[color]}>
        <View
          aria-hidden
          style={[
            styles.disc,
            { width: discSize, height: discSize, backgroundColor: colors.surface },
          ]}
        >
          <Svg viewBox="0 0 100 100" width={discSize} height={discSize} style={styles.arc}>
            <Circle
              cx={50}
              cy={50}
              r={ARC_RADIUS}
              fill="none"
              stroke={colors[color]}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
              transform="rotate(-90 50 50)"
            />
          </Svg>
          <Icon name={icon} size={Math.round(discSize * 0.42)} color={color} />
        </View>
      </Rings>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { paddingTop: spacing.lg },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  arc: { position: 'absolute' },
});
