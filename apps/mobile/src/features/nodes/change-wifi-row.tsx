import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button, Dialog, IconDisc, ListRow, spacing, Text } from '../../ui';

const STEPS = [
  { name: 'reset', icon: 'gesture-tap-hold' },
  { name: 'scan', icon: 'qrcode-scan' },
  { name: 'join', icon: 'wifi' },
] as const;

export function ChangeWifiRow() {
  const [isOpen, setIsOpen] = useState(false);

  function openAddDevice() {
    setIsOpen(false);
    router.navigate('/add-device');
  }

  return (
    <>
      <ListRow icon="wifi-cog" title={t('nodes.wifi.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('nodes.wifi.title')}
          onClose={() => setIsOpen(false)}
          actions={<Button icon="plus" label={t('devices.add')} onPress={openAddDevice} />}
        >
          <Text color="onSurfaceVariant">{t('nodes.wifi.introduction')}</Text>
          {STEPS.map(({ name, icon }) => (
            <View key={name} style={styles.step}>
              <IconDisc icon={icon} />
              <Text style={styles.stepText}>{t(`nodes.wifi.steps.${name}`)}</Text>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
