import { useTheme } from '../theme';
import { IconDisc } from './icon-disc';
import type { IconName } from './icons';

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
