import { useTheme } from '../theme';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';

/** The app icon's rounded square. */
export function AppMark({ size, icon = 'home-automation' }: { size: number; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <IconDisc
      icon={icon}
      size={size}
      backgroundColor={colors.brand}
      iconColor={colors.onBrand}
      style={{ borderRadius: size / 3 }}
    />
  );
}
