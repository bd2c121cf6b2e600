import { waitForDelay, type NodeStore } from '../services';

const RENDER_DELAY_MS = 1500;
/** No devices arrive on Sign in. */
const DATA_TIMEOUT_MS = 4000;

/** Resolves when a background download no longer competes with the first screen. */
export async function waitForFirstScreen(store: NodeStore['state']): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    setTimeout(resolve, DATA_TIMEOUT_MS);
    unsubscribe = store.subscribe(({ dataStatus }) => {
      if (dataStatus !== 'loading') resolve();
    });
  });
  unsubscribe?.();
  await waitForDelay(RENDER_DELAY_MS);
}
