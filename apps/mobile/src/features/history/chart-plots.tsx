import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { memo, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme, type DevicePalette } from '../../ui';
import { CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './chart-layout';
import { listStateSpans, type Series, type SeriesPoint } from './series';

const LINE_WIDTH = 2;
export const COMPARED_LINE_DASHES = '4 3';
/** Keeps a state that lasted for seconds visible in a long range. */
const MIN_BAR_WIDTH = 2;

interface PlotProps {
  series: Series;
  layout: ChartLayout;
  palette: DevicePalette;
}

export function PointMarker({ x, y, color }: { x: number; y: number; color: string }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />;
}

export const LinePlot = memo(function LinePlot({ series, layout, palette }: PlotProps) {
  const { timeScale, valueScale } = layout;
  const curve = series.isStepped ? curveStepAfter : curveMonotoneX;
  const getX = ({ timeMs }: SeriesPoint) => timeScale(timeMs);
  const getY = ({ value }: SeriesPoint) => valueScale(value);
  const drawLine = line(getX, getY).curve(curve);
  const drawFill = area(getX, () => PLOT_BOTTOM, getY).curve(curve);
  const drawSpread = area<SeriesPoint>(
    getX,
    ({ min }) => valueScale(min),
    ({ max }) => valueScale(max),
  ).curve(curve);
  const buildPath = (drawSegment: (points: SeriesPoint[]) => string | null) =>
    series.segments.map((points) => drawSegment(points)).join('');
  const lastPoint = series.segments.at(-1)?.at(-1);

  return (
    <>
      <Path d={buildPath(drawFill)} fill={palette.containerColor} fillOpacity={0.8} />
      <Path
        d={buildPath(drawSpread)}
        fill={palette.accentColor}
        fillOpacity={0.25}
        stroke={palette.accentColor}
        strokeOpacity={0.5}
      />
      {/* The round caps draw a segment of one point as a dot. */}
      <Path
        d={buildPath(drawLine)}
        fill="none"
        stroke={palette.accentColor}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastPoint?.timeMs === series.endMs && (
        <PointMarker x={getX(lastPoint)} y={getY(lastPoint)} color={palette.accentColor} />
      )}
    </>
  );
});

/** Draws a dashed line, later by `offsetMs`. The end of a longer month is cut off. */
export const ComparedPlot = memo(function ComparedPlot({
  series,
  layout,
  offsetMs,
}: Omit<PlotProps, 'palette'> & { offsetMs: number }) {
  const { colors } = useTheme();
  const clipId = useId();
  const timeScale = layout.timeScale.copy().clamp(false);
  const drawLine = line<SeriesPoint>(
    ({ timeMs }) => timeScale(timeMs + offsetMs),
    ({ value }) => layout.comparedScale(value),
  ).curve(series.isStepped ? curveStepAfter : curveMonotoneX);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={layout.right} height={CHART_HEIGHT} />
        </ClipPath>
      </Defs>
      <Path
        d={series.segments.map((points) => drawLine(points)).join('')}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.5}
        strokeDasharray={COMPARED_LINE_DASHES}
        strokeLinecap="round"
      />
    </>
  );
});

/** Draws on as a bar and off as a line on the axis. A bar without a top line is a mix of both. */
export const TimelinePlot = memo(function TimelinePlot({ series, layout, palette }: PlotProps) {
  const { colors } = useTheme();
  return listStateSpans(series).map(({ state, startMs, endMs }, index) => {
    const x = layout.timeScale(startMs);
    const width = Math.max(MIN_BAR_WIDTH, layout.timeScale(endMs) - x);
    const y = state === 'off' ? PLOT_BOTTOM - LINE_WIDTH : PLOT_TOP;
    return (
      <G key={index} transform={`translate(${x} ${y})`}>
        <Rect
          width={width}
          height={PLOT_BOTTOM - y}
          fill={state === 'off' ? colors.outline : palette.fillColor}
          fillOpacity={state === 'mixed' ? 0.45 : 1}
        />
        {state === 'on' && <Rect width={width} height={LINE_WIDTH} fill={palette.accentColor} />}
      </G>
    );
  });
});
