import type { Stack } from '../stack/start-stack';
import { createDemoData } from './demo-data';
import { FlashCache } from './flash-cache';

/** Starts the boards of the previous run, or creates the demo data. Returns the function that saves them. */
export async function restoreBoards(stack: Stack, cacheDirectory: string): Promise<() => void> {
  const { simulator } = stack;
  const cache = new FlashCache(cacheDirectory, stack.caCertificatePem);
  const images = cache.loadImages();
  if (images) images.forEach((flash) => simulator.startBoard(flash));
  else await createDemoData(stack);
  return () => cache.saveImages(simulator.listBoards().map(({ flash }) => flash));
}
