// Fast Refresh on the web requires this to be the first import.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { loadDeferredModules, waitForFirstScreen } from './deferred';
import { ServicesContext, type Services } from './services';
import { ignoreError } from './services/promises';

const routes = require.context('./app');

/** Starts the app on the services that an entry point has constructed. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
  waitForFirstScreen(services.nodeStore.state).then(loadDeferredModules).catch(ignoreError);
}
