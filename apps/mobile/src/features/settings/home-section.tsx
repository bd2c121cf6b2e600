import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { ListCard, ListRow, Section, SwitchRow } from '../../ui';

export function HomeSection() {
  const { wakeLockStore } = useServices();
  const { isEnabled } = useStore(wakeLockStore.state);
  const isSupported = Platform.OS !== 'web' || 'wakeLock' in navigator;
  return (
    <Section title={t('home.title')}>
      <ListCard dividerInset="icon">
        <ListRow
          icon="view-dashboard-edit-outline"
          title={t('home.editor.title')}
          subtitle={t('home.editor.description')}
          onPress={() => router.navigate('/edit-home')}
        />
        <SwitchRow
          icon="tablet"
          title={t('home.wakeLock.title')}
          subtitle={t(isSupported ? 'home.wakeLock.description' : 'home.wakeLock.unsupported')}
          value={isEnabled}
          disabled={!isSupported}
          onValueChange={wakeLockStore.setEnabled}
        />
      </ListCard>
    </Section>
  );
}
