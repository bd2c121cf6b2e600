import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { Screen, SearchField, SegmentedControl, Text, useAnnouncement } from '../../../ui';
import { SnapshotGate } from '../../loading-states';
import { useRoomSections } from '../list/home-sections';
import { OrderList } from './order-list';
import { VisibilityList } from './visibility-list';

const TABS = ['devices', 'order'] as const;

/** Each change is saved at once. */
export function HomeEditorScreen() {
  const roomSections = useRoomSections();
  const [tab, setTab] = useState<(typeof TABS)[number]>('devices');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [moveResult, setMoveResult] = useState<string>();
  useAnnouncement(moveResult);

  return (
    <Screen
      isScrollable={false}
      title={t('home.editor.title')}
      subtitle={t('home.editor.scope')}
      subheader={
        <>
          <SegmentedControl
            role="tablist"
            label={t('home.editor.title')}
            options={TABS.map((value) => ({ value, label: t(`home.editor.tabs.${value}`) }))}
            value={tab}
            onValueChange={setTab}
          />
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t(`home.editor.hints.${tab}`)}
          </Text>
          {tab === 'devices' ? (
            <SearchField label={t('devices.search')} value={query} onChangeText={setQuery} />
          ) : (
            <View aria-live="polite">
              {/* One line at all times, so that the list does not shift under the finger. */}
              <Text variant="labelLarge" numberOfLines={1}>
                {moveResult ?? t('home.editor.moveHint')}
              </Text>
            </View>
          )}
        </>
      }
    >
      <SnapshotGate>
        {tab === 'devices' ? (
          <VisibilityList roomSections={roomSections} query={deferredQuery} />
        ) : (
          <OrderList roomSections={roomSections} onAnnounce={setMoveResult} />
        )}
      </SnapshotGate>
    </Screen>
  );
}
