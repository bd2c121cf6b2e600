import type { ProvisioningStep } from '@sdc/provisioning';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { Card, createThemedStyles, spacing, Text } from '../../../ui';
import { getPhase } from './setup-phases';
import { MARKER_SIZE, StepMarker, type StepStatus } from './step-marker';

const CONNECTOR_HEIGHT = 18;
const COLOR_BY_STATUS = { done: 'onSurfaceVariant', active: 'primary', failed: 'error' } as const;

interface StepChecklistProps {
  currentStep: ProvisioningStep;
  currentStatus: 'active' | 'failed';
}

export function StepChecklist({ currentStep, currentStatus }: StepChecklistProps) {
  const styles = useStyles();
  const { steps } = getPhase(currentStep);
  const currentIndex = steps.indexOf(currentStep);

  function getStatus(index: number): StepStatus {
    if (index === currentIndex) return currentStatus;
    return index < currentIndex ? 'done' : 'pending';
  }

  return (
    <Card role="list" aria-live="polite" style={styles.card}>
      {steps.map((step, index) => {
        const status = getStatus(index);
        return (
          <View key={step} accessible role="listitem" style={styles.row}>
            {index > 0 && (
              <View style={[styles.connector, status !== 'pending' && styles.doneConnector]} />
            )}
            <StepMarker status={status} />
            <Text
              weight={index === currentIndex ? 'semibold' : 'regular'}
              color={status === 'pending' ? 'onSurfaceVariant' : 'onSurface'}
              style={styles.label}
            >
              {t(`provisioning.steps.${step}`)}
            </Text>
            {status !== 'pending' && (
              <Text variant="labelMedium" color={COLOR_BY_STATUS[status]}>
                {t(`provisioning.progress.status.${status}`)}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  connector: {
    position: 'absolute',
    top: -CONNECTOR_HEIGHT / 2,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    height: CONNECTOR_HEIGHT,
    backgroundColor: colors.outlineVariant,
  },
  doneConnector: { backgroundColor: colors.success },
}));
