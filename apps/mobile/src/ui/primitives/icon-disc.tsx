import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import { Icon, type IconName } from './icon';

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
