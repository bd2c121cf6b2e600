import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useIsDataStale, useIsNodeOnline } from '../../../services';
import {
  Card,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Spinner,
  StatusBadge,
  Text,
  Touchable,
  useDeviceAppearance,
  useTheme,
} from '../../../ui';
import { Dial } from '../../../ui/gestures';
import { ExactValueDialog, useValueFormat } from '../../controls';
import { LastUpdate } from '../detail/last-update';
import type { KindProps } from './kind-props';
import { ModeSelector } from './mode-selector';
import { useThermostat } from './use-thermostat';

const MAX_DIAL_FONT_SCALE = 1.3;

export function ThermostatHero(props: KindProps) {
  const { device, param } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatValue } = useValueFormat();
  const palette = useDeviceAppearance(device);
  const isOnline = useIsNodeOnline(device.nodeId);
  const isStale = useIsDataStale();
  const { binding, target, bounds, activity, isActive, currentParam, stepButtons, formatDegrees } =
    useThermostat(props);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isLive = isOnline && !isStale;
  const isTinted = isLive && isActive;
  const controlColor = isTinted || !isOnline ? colors.surface : colors.surfaceVariant;
  const displayedTarget = dragValue ?? target;
  const targetText = formatDegrees(param, displayedTarget);

  function getCaption() {
    if (dragValue !== null || binding.isPending) return t('devices.kinds.thermostat.captions.idle');
    return t(
      `devices.kinds.thermostat.captions.${isLive && !binding.isLastKnown ? activity : 'lastKnown'}`,
    );
  }

  return (
    <>
      <Card
        style={[
          styles.card,
          isTinted && { backgroundColor: palette.containerColor },
          !isOnline && styles.offlineCard,
        ]}
      >
        <View style={styles.status}>
          <StatusBadge
            variant={isOnline && !isTinted ? 'plain' : 'pill'}
            isOnline={isOnline}
            isStale={isStale}
          />
          {binding.isBusy && <Spinner />}
        </View>
        <Dial
          label={param.label}
          value={param.bounds && displayedTarget}
          valueText={formatValue(param, displayedTarget)}
          markerValue={
            typeof currentParam?.value === 'number' && currentParam.unit === param.unit
              ? currentParam.value
              : undefined
          }
          bounds={bounds}
          palette={isTinted ? palette : undefined}
          trackColor={controlColor}
          disabled={binding.disabled}
          onDragValueChange={setDragValue}
          onValueChange={binding.onChange}
        >
          <Text variant="labelLarge" align="center" maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}>
            {getCaption()}
          </Text>
          <Touchable
            aria-label={t('common.labelWithValue', {
              label: targetText,
              value: t('controls.typeValue', { label: param.label }),
            })}
            disabled={binding.disabled}
            onPress={() => setIsDialogOpen(true)}
            style={styles.target}
          >
            <Text variant="displayLarge">{targetText}</Text>
          </Touchable>
          {currentParam && (
            <Text
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}
            >
              {t(
                isLive && !currentParam.isUnconfirmed
                  ? 'devices.kinds.thermostat.current'
                  : 'controls.lastKnown',
                {
                  value: formatDegrees(currentParam, currentParam.value),
                },
              )}
            </Text>
          )}
        </Dial>
        <View style={styles.stepButtons}>
          {stepButtons.map((button) => (
            <View key={button.icon} style={[styles.stepButton, { backgroundColor: controlColor }]}>
              <IconButton {...button} isRepeatable />
            </View>
          ))}
        </View>
        {!isOnline && <Text variant="titleMedium">{t('devices.detail.offlineAdvice')}</Text>}
        <LastUpdate params={binding.isLastKnown ? [param] : device.params} />
      </Card>
      <ModeSelector device={device} />
      {isDialogOpen && (
        <ExactValueDialog {...binding} param={param} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: 0, paddingBottom: spacing.md },
  offlineCard: { backgroundColor: colors.surfaceVariant },
  status: {
    minHeight: 26,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
  },
  target: { paddingHorizontal: spacing.xs, borderRadius: radii.field },
  // The buttons lie in the opening of the dial's arc.
  stepButtons: { flexDirection: 'row', gap: spacing.md, marginTop: -50, marginBottom: spacing.sm },
  stepButton: { padding: spacing.xs, borderRadius: radii.full },
}));
