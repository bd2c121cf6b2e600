import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { IconButton, spacing, Text } from '../../ui';
import { getEarlierPeriod, getLaterPeriod, type Period } from './period';

interface PeriodStepperProps {
  title: string;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function PeriodStepper({
  title,
  period,
  onPeriodChange,
  children,
}: PropsWithChildren<PeriodStepperProps>) {
  return (
    <View style={styles.row}>
      <IconButton
        isRepeatable
        variant="tonal"
        icon="chevron-left"
        label={t(`history.earlier.${period.range}`)}
        onPress={() => onPeriodChange(getEarlierPeriod(period))}
      />
      <View style={styles.texts}>
        <Text aria-live="polite" variant="labelLarge" color="onSurfaceVariant" align="center">
          {title}
        </Text>
        {children}
      </View>
      <IconButton
        isRepeatable
        variant="tonal"
        icon="chevron-right"
        label={t(`history.later.${period.range}`)}
        disabled={period.startMs === null}
        onPress={() => onPeriodChange(getLaterPeriod(period))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
});
