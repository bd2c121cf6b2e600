import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles, radii, Screen, spacing, Text } from '../../ui';
import { closeFlow, returnToDeviceChoice } from './flow-navigation';

const STEP_NUMBERS = [1, 2, 3] as const;

interface WizardScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'children' | 'footer' | 'isBannerHidden' | 'onBack'
> {
  stepNumber: (typeof STEP_NUMBERS)[number];
  variant?: 'back' | 'close';
}

/** The frame of every step of Add device. */
export function WizardScreen({
  stepNumber,
  variant = 'close',
  onBack = variant === 'close' ? closeFlow : returnToDeviceChoice,
  ...screenProps
}: WizardScreenProps) {
  const styles = useStyles();
  return (
    <Screen
      {...screenProps}
      title={t('provisioning.title')}
      width="form"
      variant={variant}
      onBack={onBack}
      actions={
        <Text variant="labelMedium">
          {t('provisioning.stepCount', { stepNumber, stepCount: STEP_NUMBERS.length })}
        </Text>
      }
      subheader={
        <View style={styles.segments}>
          {STEP_NUMBERS.map((segmentNumber) => (
            <View
              key={segmentNumber}
              style={[styles.segment, segmentNumber <= stepNumber && styles.filledSegment]}
            />
          ))}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  filledSegment: { backgroundColor: colors.primary },
}));
