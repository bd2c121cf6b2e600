import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  listBlockDevices,
  selectPoweredOnCount,
  useNodeStore,
  type DeviceAddress,
} from '../../../services';
import { Button, sizes, spacing, Text, useWindowLayout } from '../../../ui';
import { AllOffButton } from './all-off-button';
import type { HomeSection } from './home-sections';

/** The only part of a header that a report re-renders. */
function PoweredOnCount({ devices }: { devices: DeviceAddress[] }) {
  const poweredOnCount = useNodeStore((state) => selectPoweredOnCount(state, devices));
  return (
    <Text variant="labelMedium" color="onSurfaceVariant">
      {poweredOnCount > 0 && t('home.poweredOnCount', { poweredOnCount })}
    </Text>
  );
}

interface SectionHeaderProps {
  section: HomeSection;
  onShowHidden: (areShown: boolean) => void;
}

export function SectionHeader({
  section: { type, title, blocks },
  onShowHidden,
}: SectionHeaderProps) {
  const { screenMargin } = useWindowLayout();
  const devices = useMemo(() => blocks.flatMap(listBlockDevices), [blocks]);
  const isCollapsed = type === 'collapsed';
  return (
    <View
      style={[styles.header, { paddingLeft: screenMargin + 2, paddingRight: screenMargin - 10 }]}
    >
      <View style={styles.titles}>
        <Text variant="titleMedium" headingLevel={2} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {type !== 'favorites' && <PoweredOnCount devices={devices} />}
      </View>
      {type === 'room' && <AllOffButton title={title} devices={devices} />}
      {type === 'favorites' && (
        <Button
          variant="text"
          size="small"
          label={t('home.edit')}
          aria-label={t('home.editFavorites')}
          onPress={() => router.navigate('/edit-home')}
        />
      )}
      {(isCollapsed || type === 'hidden') && (
        <Button
          variant="text"
          size="small"
          icon={isCollapsed ? 'eye-outline' : 'eye-off-outline'}
          label={
            isCollapsed
              ? t('home.showHidden', { deviceCount: devices.length })
              : t('home.collapseHidden')
          }
          onPress={() => onShowHidden(isCollapsed)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
});
