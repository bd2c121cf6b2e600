import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../ui';
import { ConsumedInset } from './consumed-inset';
import { BottomBar } from './navigation-bars';

/** In a browser, inactive tabs stay in the page, where the Tab key would reach their controls. */
function TabScene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, Platform.OS === 'web' && !isFocused && styles.hiddenScene]}>
      {children}
    </View>
  );
}

export function TabsLayout() {
  const { isCompact } = useWindowLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={() => isCompact && <BottomBar />}
      screenLayout={({ children }) => (
        <ConsumedInset edge="bottom" isConsumed={isCompact}>
          <TabScene>{children}</TabScene>
        </ConsumedInset>
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hiddenScene: { visibility: 'hidden' },
});
