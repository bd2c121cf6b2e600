import type { NodeStore } from '../nodes/node-store';
import { ignoreError } from '../promises';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;
const RELOAD_CHECK_INTERVAL_MS = 1000;
/** Outlasts a write's timeout and the message about its failure. */
const MIN_IDLE_TIME_MS = 30_000;
/** Other screens may hold a draft, a running set-up or a secret that is shown once. */
const RELOADABLE_PATHS = new Set(['/', '/sign-in']);

function hasUnsavedState(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement>('input, textarea');
  return (
    !RELOADABLE_PATHS.has(location.pathname) ||
    document.querySelector('[aria-modal=true], [aria-busy=true]') !== null ||
    Array.from(fields).some(({ value }) => value !== '') ||
    // An active `LeaveGuard` cancels this event, also from a screen under the current one.
    !dispatchEvent(new Event('beforeunload', { cancelable: true }))
  );
}

/** The service worker answers with the page of its own version, which names its hashed bundles. */
async function isPageOutdated(bundlePaths: string[]): Promise<boolean> {
  const response = await fetch('/index.html');
  const html = await response.text();
  return response.ok && !bundlePaths.every((path) => html.includes(path));
}

/**
 * Registers the service worker, and loads a new version of the app once that loses nothing. A new
 * worker downloads the whole app, so the registration waits for `firstScreen`.
 */
export async function startWebAppUpdates(
  store: NodeStore['state'],
  firstScreen: Promise<void>,
): Promise<void> {
  const bundlePaths = Array.from(
    document.querySelectorAll<HTMLScriptElement>('script[defer][src^="/"]'),
    ({ src }) => new URL(src).pathname,
  );
  let lastInputTimeMs = Date.now();
  let reloadTimer: ReturnType<typeof setInterval> | undefined;

  function reloadIfIdle() {
    if (Date.now() - lastInputTimeMs < MIN_IDLE_TIME_MS || hasUnsavedState()) return;
    clearInterval(reloadTimer);
    location.reload();
  }

  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(type, () => (lastInputTimeMs = Date.now()), { capture: true, passive: true });
  }
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    isPageOutdated(bundlePaths).then((isOutdated) => {
      if (isOutdated) reloadTimer ??= setInterval(reloadIfIdle, RELOAD_CHECK_INTERVAL_MS);
    }, ignoreError);
  });

  await firstScreen;
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  const checkForUpdate = () => void registration.update().catch(ignoreError);
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  // An upgrade restarts the server, so a page that reconnects may be outdated.
  store.subscribe((state, previousState) => {
    if (previousState.isStale && !state.isStale) checkForUpdate();
  });
}
