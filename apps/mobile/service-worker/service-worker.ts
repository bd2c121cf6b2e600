import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';
import { handlePushMessages } from './push-messages';

declare const self: ServiceWorkerGlobalScope;
/** The files of the exported app. Nothing else is cached. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

const NAVIGATION_TIMEOUT_SECONDS = 2;
const SERVER_PATH_PATTERN = /^\/(api|auth|metrics)([/?]|$)/;

/** A reverse proxy answers with an error page while the server is down. */
const serverErrorPlugin: WorkboxPlugin = {
  fetchDidSucceed: ({ response }) =>
    response.status < 500
      ? Promise.resolve(response)
      : Promise.reject(new Error(`Page request failed: status=${response.status}`)),
};

// The server is asked first, so that a reload always shows the version that matches its API.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
  plugins: [serverErrorPlugin, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(pageStrategy, { denylist: [SERVER_PATH_PATTERN] }));
precacheAndRoute(PRECACHE_ENTRIES);
handlePushMessages();

// Each open page decides for itself when to reload.
void self.skipWaiting();
clientsClaim();
