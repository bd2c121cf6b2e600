import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAuthState, useServices } from '../../services';
import { ScreenBannerContext, useWakeLock, useWindowLayout } from '../../ui';
import { useRuleEvents } from '../rules/eager';
import { usePendingInvitation } from '../sharing/eager';
import { ConnectionBanner } from './connection-banner';
import { ConsumedInset } from './consumed-inset';
import { NavigationRail } from './navigation-bars';
import { SessionProviders } from './session-providers';
import { usePushNavigation } from './use-push-navigation';
import { useWriteFailureSnackbar } from './use-write-failure-snackbar';

const connectionBanner = <ConnectionBanner />;

function WakeLock() {
  useWakeLock();
  return null;
}

function SignedInNavigator() {
  const { isCompact } = useWindowLayout();
  const wakeLock = useStore(useServices().wakeLockStore.state);
  usePendingInvitation();
  usePushNavigation();
  useRuleEvents();
  useWriteFailureSnackbar();

  return (
    <View style={styles.row}>
      {wakeLock.isEnabled && <WakeLock />}
      {!isCompact && <NavigationRail />}
      <View style={styles.screens}>
        <ConsumedInset edge="left" isConsumed={!isCompact}>
          <Stack screenOptions={{ headerShown: false }}>
            {/* The first declared screen is the initial one. Other routes need no declaration. */}
            <Stack.Screen name="(tabs)" />
          </Stack>
        </ConsumedInset>
      </View>
    </View>
  );
}

export function SignedInLayout() {
  // A sign-in in another browser tab can replace the user without a signed-out state in between.
  const userId = useAuthState().user?.id;
  return (
    <SessionProviders key={userId}>
      <ScreenBannerContext value={connectionBanner}>
        <SignedInNavigator />
      </ScreenBannerContext>
    </SessionProviders>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
