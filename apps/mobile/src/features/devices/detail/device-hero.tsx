import { formatNumber, PARAM_TYPES, type Device, type Param } from '@sdc/contracts';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { useIsDataStale, useIsNodeOnline } from '../../../services';
import {
  Card,
  createThemedStyles,
  IconDisc,
  radii,
  sizes,
  spacing,
  StatusBadge,
  Text,
  useDeviceAppearance,
  useWindowLayout,
} from '../../../ui';
import {
  formatControlValue,
  isSwitchParam,
  LastKnownAge,
  OnOffButtons,
  PowerButton,
  useParamControl,
  type ParamBinding,
} from '../../controls';
import { Reading } from '../reading';
import { LastUpdate } from './last-update';

const RING_OFFSETS = [20, 42, 64];
const NARROW_BUTTON_SIZE = 88;

function HeroValue({ param, value, isLastKnown }: ParamBinding & { param: Param }) {
  if (typeof value === 'number') {
    return <Reading size="hero" param={param} numberText={formatNumber(value)} />;
  }
  return (
    <Text variant={value === null || isLastKnown ? 'titleLarge' : 'displaySmall'}>
      {formatControlValue({ param, value, isLastKnown })}
    </Text>
  );
}

/** The device's status and its main value or power button. */
export function DeviceHero({ device, param }: { device: Device; param: Param | undefined }) {
  const styles = useStyles();
  const appearance = useDeviceAppearance(device.type);
  const { isNarrow, isLargeText } = useWindowLayout();
  const isOnline = useIsNodeOnline(device.nodeId);
  const isStale = useIsDataStale();
  const binding = useParamControl(device, param);
  const hasSwitch = param !== undefined && isSwitchParam(param);
  const isPoweredOn = isOnline && hasSwitch && binding.value === true && !binding.isLastKnown;

  return (
    <Card
      style={[
        styles.hero,
        !isLargeText && styles.horizontalHero,
        isPoweredOn && { backgroundColor: appearance.containerColor },
        !isOnline && styles.offlineHero,
      ]}
    >
      <View style={styles.texts}>
        <View style={styles.status}>
          <StatusBadge
            variant={isOnline && !isPoweredOn ? 'plain' : 'pill'}
            isOnline={isOnline}
            isStale={isStale}
          />
        </View>
        {param && (isOnline || !hasSwitch) && (
          <View accessible>
            {param.type !== PARAM_TYPES.power && (
              <Text variant="labelLarge" color="onSurfaceVariant">
                {param.name}
              </Text>
            )}
            <HeroValue param={param} {...binding} />
          </View>
        )}
        {!isOnline && <Text variant="titleMedium">{t('devices.detail.offlineAdvice')}</Text>}
        {binding.isLastKnown && !hasSwitch && param?.updatedAt ? (
          <Text variant="bodyMedium" color="onSurfaceVariant">
            <LastKnownAge updatedAt={param.updatedAt} />
          </Text>
        ) : (
          <LastUpdate params={param && binding.isLastKnown ? [param] : device.params} />
        )}
        {hasSwitch && binding.isUnconfirmed && (
          <View style={styles.buttons}>
            <OnOffButtons {...binding} label={param.name} />
          </View>
        )}
      </View>
      <View style={styles.disc}>
        {isPoweredOn &&
          RING_OFFSETS.map((offset) => (
            <View
              key={offset}
              style={[styles.ring, { inset: -offset, backgroundColor: appearance.fillColor }]}
            />
          ))}
        {hasSwitch && !binding.isUnconfirmed ? (
          <PowerButton
            param={param}
            palette={appearance}
            size={isNarrow ? NARROW_BUTTON_SIZE : sizes.powerButton}
            {...binding}
          />
        ) : (
          <IconDisc
            icon={appearance.icon}
            size={isNarrow ? sizes.field : sizes.powerButton}
            {...(isOnline &&
              !hasSwitch && {
                backgroundColor: appearance.containerColor,
                iconColor: appearance.accentColor,
              })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { minHeight: 180, gap: spacing.sm, padding: spacing.xl },
  horizontalHero: { flexDirection: 'row' },
  offlineHero: { backgroundColor: colors.surfaceVariant },
  texts: { flexGrow: 1, flexShrink: 1, zIndex: 1 },
  status: { minHeight: 26, justifyContent: 'center', marginBottom: 'auto' },
  buttons: { marginTop: spacing.sm },
  disc: { alignSelf: 'center', marginRight: '4%' },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.16, pointerEvents: 'none' },
}));
