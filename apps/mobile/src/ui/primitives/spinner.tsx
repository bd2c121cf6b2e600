import { ActivityIndicator } from 'react-native';
import { t } from '../../i18n';
import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
  /** A colour value, such as one of a device palette. Overrides `color`. */
  tintColor?: string;
  /** Set inside a control that reports `aria-busy` itself. */
  isDecorative?: boolean;
}

export function Spinner({ size, color = 'primary', tintColor, isDecorative }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-hidden={isDecorative}
      aria-label={t('common.loading')}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
