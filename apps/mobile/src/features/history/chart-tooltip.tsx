import { View } from 'react-native';
import { createThemedStyles, spacing, Text } from '../../ui';
import { CHART_HEIGHT, PLOT_TOP } from './chart-layout';

interface ChartTooltipProps {
  /** The first line is emphasized. */
  lines: string[];
  x: number;
  width: number;
}

/** The two spacers keep the tooltip above the cursor and within the chart's width. */
export function ChartTooltip({ lines, x, width }: ChartTooltipProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={{ flexGrow: x }} />
      <View style={styles.tooltip}>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant={index === 0 ? 'labelLarge' : 'labelMedium'}
            color="inverseOnSurface"
            align="center"
          >
            {line}
          </Text>
        ))}
      </View>
      <View style={{ flexGrow: width - x }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    right: 0,
    bottom: CHART_HEIGHT - PLOT_TOP,
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.inverseSurface,
  },
}));
