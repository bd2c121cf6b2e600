import { Fragment, useId } from 'react';
import { Defs, Line, Path, Pattern, Rect, Text } from 'react-native-svg';
import { typography, useTheme } from '../../ui';
import { CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './chart-layout';
import type { Interval } from './intervals';

const { fontFamily, fontSize } = typography.labelMedium;

/** Draws the labels, the grid and a hatched band for each of `gaps`. */
export function ChartAxes({ layout, gaps }: { layout: ChartLayout; gaps: Interval[] }) {
  const { colors } = useTheme();
  const patternId = useId();
  const { left, right, timeScale } = layout;
  const textProps = { fontFamily, fontSize, fill: colors.onSurfaceVariant };
  const lineProps = { x1: left, x2: right, stroke: colors.outlineVariant };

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
      {layout.valueTicks.map(({ y, label }) => (
        <Fragment key={y}>
          <Line {...lineProps} y1={y} y2={y} strokeDasharray="3 4" />
          <Text {...textProps} transform={`translate(0 ${y + fontSize / 3})`}>
            {label}
          </Text>
        </Fragment>
      ))}
      <Line {...lineProps} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} />
      {layout.timeTicks.map(({ x, label }) => (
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
