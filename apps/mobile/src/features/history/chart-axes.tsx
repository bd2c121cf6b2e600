import { Fragment, useId } from 'react';
import { Defs, Line, Path, Pattern, Rect, Text } from 'react-native-svg';
import { typography, useTheme } from '../../ui';
import {
  CHART_HEIGHT,
  PLOT_BOTTOM,
  PLOT_MARGIN,
  PLOT_TOP,
  type Axes,
  type ChartLayout,
} from './chart-layout';
import type { Interval } from './intervals';

const { fontFamily, fontSize } = typography.labelMedium;

/** Draws a hatched band for each of `gaps`. */
export function GapBands({
  layout: { timeScale },
  gaps,
}: {
  layout: ChartLayout;
  gaps: Interval[];
}) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M0 6L6 0" stroke={colors.disabledFill} />
        </Pattern>
      </Defs>
      {gaps.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          transform={`translate(${timeScale(startMs)} ${PLOT_TOP})`}
          width={timeScale(endMs) - timeScale(startMs)}
          height={PLOT_BOTTOM - PLOT_TOP}
          fill={`url(#${patternId})`}
        />
      ))}
    </>
  );
}

/** Draws the labels and the grid. */
export function ChartAxes({ axes }: { axes: Axes }) {
  const { colors } = useTheme();
  const { left, right, valueTicks, rightTicks, timeTicks } = axes;
  const textProps = { fontFamily, fontSize, fill: colors.onSurfaceVariant };
  const lineProps = { x1: left, x2: right, stroke: colors.outlineVariant };

  return (
    <>
      {valueTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line {...lineProps} y1={y} y2={y} strokeDasharray="3 4" />
          <Text {...textProps} transform={`translate(0 ${y + fontSize / 3})`}>
            {label}
          </Text>
        </Fragment>
      ))}
      {rightTicks?.map(({ y, label }) => (
        <Text
          key={y}
          {...textProps}
          transform={`translate(${right + PLOT_MARGIN} ${y + fontSize / 3})`}
        >
          {label}
        </Text>
      ))}
      <Line {...lineProps} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} />
      {timeTicks.map(({ x, label }) => (
        <Text
          key={x}
          {...textProps}
          transform={`translate(${x} ${CHART_HEIGHT - fontSize / 2})`}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </>
  );
}
