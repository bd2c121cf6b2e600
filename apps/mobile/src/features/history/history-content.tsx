import { useMemo } from 'react';
import { View } from 'react-native';
import { Line } from 'react-native-svg';
import { t } from '../../i18n';
import { useDeviceAppearance, useTheme } from '../../ui';
import { useValueFormat } from '../controls';
import { ChartFooter, FooterItem, SWATCH_SIZE } from './chart-footer';
import type { Trace } from './chart-layout';
import { areQueriesLoaded, EmptyChart, LoadingChart } from './chart-placeholder';
import { COMPARED_LINE_DASHES } from './chart-plots';
import { HistoryChart } from './history-chart';
import type { HistoryViewProps } from './history-params';
import { buildPeriodRequests, useHistoryQuery, type PeriodRequest } from './history-query';
import { PeriodStepper } from './period-stepper';
import { formatCalendarPeriod } from './period-text';
import { summarizeSeries } from './series-text';

const SWATCH_LINE = { x2: SWATCH_SIZE, y1: SWATCH_SIZE / 2, y2: SWATCH_SIZE / 2, strokeWidth: 2 };

function useTrace(request: PeriodRequest, label: string) {
  const { device, param } = request;
  const { temperatureUnit } = useValueFormat();
  const query = useHistoryQuery(request);
  const series = query.data?.series;
  const trace = useMemo(
    (): Trace | undefined =>
      series && { series, param, label, context: { device, temperatureUnit } },
    [series, param, label, device, temperatureUnit],
  );
  return [trace, query] as const;
}

/** Charts a measurement, a setting or a state. */
export function HistoryContent(props: HistoryViewProps) {
  const { source, comparison, period, onPeriodChange, width } = props;
  const { device, param } = source;
  const { range } = period;
  const { colors } = useTheme();
  const palette = useDeviceAppearance(device);
  const [request, comparedRequest] = buildPeriodRequests(props);
  const comparedLabel = comparison === 'period' ? t(`history.before.${range}`) : comparison?.label;
  const [trace, query] = useTrace(request, param.label);
  const [comparedTrace, comparedQuery] = useTrace(comparedRequest, comparedLabel ?? '');
  const isCurrent = period.startMs === null;
  const title = isCurrent ? t(`history.latest.${range}`) : formatCalendarPeriod(period);

  function renderChart() {
    const queries = [query, comparedQuery];
    if (!trace || !query.data || !areQueriesLoaded(queries) || width === 0)
      return <LoadingChart queries={queries} />;
    if (trace.series.segments.length === 0) return <EmptyChart message={t('history.empty')} />;

    const summaryTexts = summarizeSeries(trace.series, param, trace.context);
    const label = t(`history.chartLabels.${isCurrent ? range : 'calendar'}`, {
      name: param.label,
      period: title,
      summary: summaryTexts.join('. '),
    });
    return (
      <View>
        <HistoryChart key={title} {...{ trace, comparedTrace, label, range, palette, width }} />
        <ChartFooter device={device} query={query.data.query}>
          {comparedTrace && (
            <>
              <FooterItem text={comparison === 'period' ? title : trace.label}>
                <Line {...SWATCH_LINE} stroke={palette.accentColor} />
              </FooterItem>
              <FooterItem text={comparedTrace.label}>
                <Line
                  {...SWATCH_LINE}
                  stroke={colors.onSurfaceVariant}
                  strokeDasharray={COMPARED_LINE_DASHES}
                />
              </FooterItem>
            </>
          )}
          {summaryTexts.map((text) => (
            <FooterItem key={text} text={text} />
          ))}
        </ChartFooter>
      </View>
    );
  }

  return (
    <>
      <PeriodStepper {...{ title, period, onPeriodChange }} />
      {renderChart()}
    </>
  );
}
