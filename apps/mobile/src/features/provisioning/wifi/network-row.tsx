import type { WifiNetwork } from '@sdc/provisioning';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  Icon,
  rowStyles,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { BAR_THRESHOLDS_DBM, countSignalBars } from './network-selection';

const BAR_HEIGHT_STEP = 4.5;

interface RowProps {
  isSelected: boolean;
  onPress: () => void;
}

function SignalBars({ barCount, color }: { barCount: number; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {BAR_THRESHOLDS_DBM.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            { height: BAR_HEIGHT_STEP * (index + 1) },
            index < barCount && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

export function NetworkRow({ network, isSelected, onPress }: RowProps & { network: WifiNetwork }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const barCount = countSignalBars(network.rssi);
  const security = t(`provisioning.wifi.security.${network.security}`);
  const isSupported = network.security !== 'enterprise';
  const color = isSupported ? 'onSurface' : 'onSurfaceVariant';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('provisioning.wifi.networkLabel', {
        ssid: network.ssid,
        security,
        barCount,
        maxBarCount: BAR_THRESHOLDS_DBM.length,
      })}
      disabled={!isSupported}
      onPress={onPress}
      style={rowStyles.row}
    >
      <SignalBars barCount={barCount} color={colors[isSelected ? 'primary' : color]} />
      <Text weight={isSelected ? 'semibold' : 'regular'} color={color} style={styles.name}>
        {network.ssid}
      </Text>
      {network.security !== 'password' && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {security}
        </Text>
      )}
      {network.security !== 'open' && <Icon name="lock-outline" size={20} />}
    </Touchable>
  );
}

export function OtherNetworkRow({ isSelected, onPress }: RowProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={rowStyles.row}>
      <Icon name="plus" color="primary" />
      <Text weight="semibold" color="primary" style={styles.name}>
        {t('provisioning.wifi.other')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  name: { flex: 1, paddingVertical: spacing.md },
  bars: {
    width: sizes.icon,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.outlineVariant },
}));
