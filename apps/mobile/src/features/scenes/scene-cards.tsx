import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useColumnStyle, VirtualList } from '../../ui';
import { SceneCard } from './scene-card';
import type { Scene } from './scene-list';

const TYPICAL_CARD_HEIGHT = 96;

export function SceneCards({ scenes }: { scenes: Scene[] }) {
  const columnStyle = useColumnStyle();
  // A card holds the results of its run, so it must stay mounted outside the viewport.
  const [startedIds, setStartedIds] = useState<string[]>([]);
  const recordStart = useCallback(
    (id: string) => setStartedIds((ids) => (ids.includes(id) ? ids : [...ids, id])),
    [],
  );

  return (
    <VirtualList
      data={scenes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <SceneCard scene={item} onStart={recordStart} />
        </View>
      )}
      alwaysRender={{ keys: startedIds }}
      typicalRowHeight={TYPICAL_CARD_HEIGHT}
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
