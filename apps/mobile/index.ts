import { registerApp } from './src/register-app';
import { loadDeferredModules, waitForFirstScreen } from './src/deferred';
import { createServices } from './src/services/create-services';
import { ignoreError } from './src/services/promises';
import { startWebAppUpdates } from './src/services/updates/web-app-updates';

const services = createServices(loadDeferredModules);
registerApp(services);

// Only an exported web app has a service worker, and browsers run it only in a secure context.
if (!__DEV__ && 'serviceWorker' in navigator) {
  const store = services.nodeStore.state;
  startWebAppUpdates(store, waitForFirstScreen(store)).catch(ignoreError);
}
