import { DEVICE_ICONS, DEVICE_KINDS, getDeviceIcon } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  IconDisc,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useDeviceAppearance,
  useTheme,
} from '../../../ui';
import type { CustomisationProps } from './use-customisation';

const SUGGESTED_ICON_COUNT = 5;

export function IconPicker({ preview, onEdit }: CustomisationProps) {
  const { colors } = useTheme();
  const { fillColor } = useDeviceAppearance(preview);
  const selectedIcon = getDeviceIcon(preview);
  const [initialIcon] = useState(selectedIcon);
  const [isExpanded, setIsExpanded] = useState(false);
  const icons = [
    ...new Set([
      initialIcon,
      ...DEVICE_KINDS[preview.kind].icons,
      ...(isExpanded ? DEVICE_ICONS : []),
    ]),
  ];

  return (
    <View style={styles.field}>
      <Text variant="labelLarge">{t('customise.icon')}</Text>
      <View role="radiogroup" aria-label={t('customise.icon')} style={styles.icons}>
        {icons.slice(0, isExpanded ? undefined : SUGGESTED_ICON_COUNT).map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`customise.icons.${icon}`)}
            aria-checked={icon === selectedIcon}
            isRepeatable
            onPress={() => onEdit({ icon })}
            style={styles.option}
          >
            <IconDisc
              icon={icon}
              size={sizes.touchTarget}
              {...(icon === selectedIcon && {
                backgroundColor: fillColor,
                style: { borderWidth: 2, borderColor: colors.onSurface },
              })}
            />
          </Touchable>
        ))}
        {!isExpanded && (
          <Touchable
            aria-label={t('customise.moreIcons')}
            onPress={() => setIsExpanded(true)}
            style={styles.option}
          >
            <IconDisc icon="dots-horizontal" size={sizes.touchTarget} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { borderRadius: radii.full },
});
