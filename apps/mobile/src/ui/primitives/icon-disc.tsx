import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, useDeviceAppearance, useTheme } from '../theme';
import type { AppearanceSource } from '../theme/device-appearance';
import { Icon } from './icon';
import type { IconName } from './icons';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  /** Defaults to a neutral colour. */
  backgroundColor?: string;
  /** Defaults to a colour that is legible on the neutral disc or on a palette's `fillColor`. */
  iconColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconDisc({
  icon,
  size = sizes.iconDisc,
  backgroundColor,
  iconColor,
  style,
}: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: backgroundColor ?? colors.surfaceVariant },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.56)}
        color={backgroundColor ? 'onFill' : 'onSurfaceVariant'}
        tintColor={iconColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

interface DeviceDiscProps {
  /** Undefined for a node that has not reported its devices. */
  device: AppearanceSource | undefined;
  /** Defaults to the device's icon. */
  icon?: IconName;
  isTinted?: boolean;
}

export function DeviceDisc({ device, icon, isTinted = true }: DeviceDiscProps) {
  const { icon: deviceIcon, fillColor } = useDeviceAppearance(device);
  return <IconDisc icon={icon ?? deviceIcon} backgroundColor={isTinted ? fillColor : undefined} />;
}
