import type { Device } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  Card,
  Icon,
  OptionDialog,
  SegmentedControl,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { HistoryContent } from './history-content';
import { HISTORY_RANGES, listHistoryParams, type HistoryRange } from './history-query';

export function HistoryCard({ device }: { device: Device }) {
  const [paramName, setParamName] = useState<string>();
  const [range, setRange] = useState<HistoryRange>('day');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [width, setWidth] = useState(0);
  const params = listHistoryParams(device);
  const param = params.find(({ name }) => name === paramName) ?? params[0];
  if (param === undefined) return null;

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
          {param.name}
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
              value: param.name,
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
          value={range}
          onValueChange={setRange}
          style={styles.ranges}
        />
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <HistoryContent key={`${range} ${param.name}`} {...{ device, param, range, width }} />
      </View>
      {isPickerOpen && (
        <OptionDialog
          title={t('history.paramPicker')}
          options={params.map(({ name }) => ({ value: name, label: name }))}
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
  ranges: { maxWidth: '100%' },
});
