import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { t } from '../../i18n';
import { Text, useDeviceAppearance, useTheme } from '../../ui';
import { ChartFooter, FooterItem, SWATCH_SIZE } from './chart-footer';
import { areQueriesLoaded, EmptyChart, LoadingChart } from './chart-placeholder';
import type { HistoryViewProps } from './history-params';
import { buildHistoryQuery, buildPeriodRequests } from './history-query';
import { getEarlierPeriod } from './period';
import { PeriodStepper } from './period-stepper';
import { formatCalendarPeriod } from './period-text';
import { UsageChart } from './usage-chart';
import { useUsageQuery } from './usage-query';
import { describeUsageChange, formatUsage } from './usage-text';

const SWATCH = {
  transform: 'translate(2 2)',
  width: SWATCH_SIZE - 4,
  height: SWATCH_SIZE - 4,
  rx: 3,
};

/** Charts what a counter has counted per hour, day or month. */
export function UsageContent(props: HistoryViewProps) {
  const { source, comparison, period, onPeriodChange, width } = props;
  const { device, param } = source;
  const { colors } = useTheme();
  const palette = useDeviceAppearance(device);
  const [request, comparedRequest] = buildPeriodRequests(props);
  const query = useUsageQuery(request);
  const comparedQuery = useUsageQuery(comparedRequest);
  const [usage, comparedUsage] = [query.data, comparedQuery.data];
  const title = formatCalendarPeriod(period);
  const totalText = usage ? formatUsage(param, usage.total) : '–';
  const change =
    comparison === 'period' && usage && comparedUsage
      ? describeUsageChange(usage.total, comparedUsage.total, period)
      : null;

  function renderChart() {
    const queries = [query, comparedQuery];
    if (!usage || !areQueriesLoaded(queries) || width === 0)
      return <LoadingChart queries={queries} />;
    const { bars, interval } = usage;
    const drawnBars = [...bars, ...(comparedUsage?.bars ?? [])].filter(
      ({ value }) => value !== null,
    );
    if (drawnBars.length === 0) return <EmptyChart message={t('history.usage.empty')} />;

    const comparedTrace =
      comparison !== null && comparedUsage
        ? {
            bars: comparedUsage.bars,
            param: comparedRequest.param,
            label:
              comparison === 'period'
                ? formatCalendarPeriod(getEarlierPeriod(period))
                : comparison.label,
          }
        : undefined;
    const trace = { bars, param, label: comparison === 'period' ? title : param.label };
    const label = t('history.chartLabels.calendar', {
      name: param.label,
      period: title,
      summary: totalText,
    });
    return (
      <View>
        <UsageChart
          key={title}
          range={period.range}
          {...{ trace, comparedTrace, label, interval, palette, width }}
        />
        <ChartFooter
          device={device}
          query={buildHistoryQuery(source, { ...interval, endMs: interval.endMs - 1 })}
        >
          {comparedTrace && (
            <>
              <FooterItem text={trace.label}>
                <Rect {...SWATCH} fill={palette.fillColor} stroke={palette.accentColor} />
              </FooterItem>
              <FooterItem text={comparedTrace.label}>
                <Rect {...SWATCH} fill={colors.surfaceVariant} stroke={colors.outline} />
              </FooterItem>
            </>
          )}
          {drawnBars.some(({ isEstimated, isIncomplete }) => isEstimated || isIncomplete) && (
            <FooterItem text={t('history.usage.uncertain')}>
              <Rect
                {...SWATCH}
                fill="none"
                stroke={colors.onSurfaceVariant}
                strokeDasharray="3 2"
              />
            </FooterItem>
          )}
        </ChartFooter>
      </View>
    );
  }

  return (
    <>
      <View>
        <PeriodStepper {...{ title, period, onPeriodChange }}>
          <Text variant="titleLarge" weight="bold" align="center">
            {totalText}
          </Text>
        </PeriodStepper>
        {change && (
          <Text
            variant="labelMedium"
            color={change.isLess ? 'success' : 'onSurfaceVariant'}
            align="center"
          >
            {change.text}
          </Text>
        )}
      </View>
      {renderChart()}
    </>
  );
}
