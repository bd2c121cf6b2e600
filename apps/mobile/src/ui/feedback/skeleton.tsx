import type { PropsWithChildren } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { t } from '../../i18n';
import { ListCard } from '../layout/card';
import { rowStyles } from '../layout/row-content';
import { AnimatedView, createPulseStyle, useReducedMotion } from '../primitives/native-views';
import { radii, sizes, spacing, useTheme } from '../theme';

const LIST_ROW_COUNT = 3;
const PULSE_ANIMATION = createPulseStyle({ opacity: 0.55, durationMs: 900 });

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One placeholder shape of a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radii.full,
}: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

/** Animates its shapes together and presents them as one loading indicator. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedView
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </AnimatedView>
  );
}

export function ListSkeleton() {
  return (
    <SkeletonGroup>
      <ListCard dividerInset="disc">
        {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
          <View key={index} style={rowStyles.row}>
            <Skeleton width={sizes.iconDisc} height={sizes.iconDisc} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.lg },
});
