import type { Device, Param } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { t } from '../../i18n';
import {
  Card,
  Icon,
  OptionDialog,
  SegmentedControl,
  SelectChip,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { HistoryContent } from './history-content';
import { listHistoryParams } from './history-params';
import { findPeriod, HISTORY_RANGES, type Period } from './period';
import { UsageContent } from './usage-content';
import { useComparison } from './use-comparison';

export function HistoryCard({ device }: { device: Device }) {
  const params = listHistoryParams(device);
  const [mainParam] = params;
  return mainParam ? (
    <ParamHistoryCard
      key={JSON.stringify([device.nodeId, device.name])}
      {...{ device, params, mainParam }}
    />
  ) : null;
}

interface ParamHistoryCardProps {
  device: Device;
  params: Param[];
  mainParam: Param;
}

function ParamHistoryCard({ device, params, mainParam }: ParamHistoryCardProps) {
  const [paramName, setParamName] = useState<string>();
  const [period, setPeriod] = useState<Period>({
    range: mainParam.isCounter ? 'week' : 'day',
    startMs: null,
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [width, setWidth] = useState(0);
  const param = params.find(({ name }) => name === paramName) ?? mainParam;
  const source = { device, param };
  const { comparison, selectorProps } = useComparison(source, period.range);
  const Content = param.isCounter ? UsageContent : HistoryContent;

  const titles = (
    <>
      <Text variant="titleMedium">{t('history.title')}</Text>
      <View style={styles.paramLine}>
        <Text
          variant="labelMedium"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.paramName}
        >
          {param.label}
        </Text>
        {params.length > 1 && <Icon name="chevron-down" size={16} />}
      </View>
    </>
  );

  return (
    <Card role="region" aria-label={t('history.title')}>
      <View style={styles.header}>
        {params.length > 1 ? (
          <Touchable
            aria-label={t('common.labelWithValue', {
              label: t('history.title'),
              value: param.label,
            })}
            aria-haspopup="dialog"
            onPress={() => setIsPickerOpen(true)}
            style={styles.titles}
            stateLayerStyle={styles.titleStateLayer}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        <SegmentedControl
          size="small"
          label={t('history.period')}
          options={HISTORY_RANGES.map((value) => ({ value, label: t(`history.ranges.${value}`) }))}
          value={period.range}
          onValueChange={(range) => setPeriod(findPeriod(range, period.startMs))}
          style={styles.ranges}
        />
      </View>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.content}
      >
        <Content
          key={param.name}
          {...{ source, comparison, period, width }}
          onPeriodChange={setPeriod}
        />
      </View>
      <Divider bold style={styles.divider} />
      <View style={styles.header}>
        <Text weight="medium">{t('history.compareWith')}</Text>
        <SelectChip label={t('history.compareWith')} {...selectorProps} />
      </View>
      {isPickerOpen && (
        <OptionDialog
          title={t('history.paramPicker')}
          options={params.map(({ name, label }) => ({ value: name, label }))}
          value={param.name}
          onValueChange={setParamName}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  titles: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  titleStateLayer: { marginHorizontal: -spacing.xs },
  paramLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  paramName: { flexShrink: 1 },
  content: { gap: spacing.sm },
  divider: { marginHorizontal: -spacing.lg },
  ranges: { maxWidth: '100%' },
});
