import type { Scene } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { spacing, useColumnStyle, VirtualList } from '../../ui';
import { SceneCard } from './scene-card';

const TYPICAL_CARD_HEIGHT = 96;

export function SceneCards({ scenes }: { scenes: Scene[] }) {
  const columnStyle = useColumnStyle();
  return (
    <VirtualList
      data={scenes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <SceneCard scene={item} />
        </View>
      )}
      typicalRowHeight={TYPICAL_CARD_HEIGHT}
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
