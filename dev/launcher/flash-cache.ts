import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { flashSchema, type Flash } from '../simulator/board/flash';
import type { Stack } from '../stack/start-stack';
import { createDemoData } from './demo-data';

/**
 * Keeps the flash of simulated boards between runs. The file is named after the device CA: a wiped
 * or different database has another CA, which would refuse the stored certificates.
 */
class FlashCache {
  private readonly filePath: string;
  private savedText?: string;

  constructor(cacheDirectory: string, caCertificatePem: string) {
    const caHash = createHash('sha256').update(caCertificatePem).digest('hex');
    this.filePath = join(cacheDirectory, `boards-${caHash.slice(0, 12)}.json`);
  }

  /** Returns undefined if the file is missing or invalid. */
  loadImages(): Flash[] | undefined {
    try {
      return flashSchema.array().parse(JSON.parse(readFileSync(this.filePath, 'utf8')));
    } catch {
      return undefined;
    }
  }

  saveImages(images: Flash[]): void {
    const text = JSON.stringify(images);
    if (text === this.savedText) return;
    mkdirSync(dirname(this.filePath), { recursive: true });
    const temporaryPath = `${this.filePath}.tmp`;
    writeFileSync(temporaryPath, text, { mode: 0o600 });
    renameSync(temporaryPath, this.filePath);
    this.savedText = text;
  }
}

/** Starts the boards of the previous run, or creates the demo data. Returns the function that saves them. */
export async function restoreBoards(stack: Stack, cacheDirectory: string): Promise<() => void> {
  const { simulator } = stack;
  const cache = new FlashCache(cacheDirectory, stack.caCertificatePem);
  const images = cache.loadImages();
  if (images) images.forEach((flash) => simulator.startBoard(flash));
  else await createDemoData(stack);
  return () => cache.saveImages(simulator.listBoards().map(({ flash }) => flash));
}
