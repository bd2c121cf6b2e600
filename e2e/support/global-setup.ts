import { exportWebApp } from '@sdc/dev/stack/expo-cli';
import { findChromium } from '@sdc/dev/stack/find-chromium';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Exports the dev entry once, into a directory of this run's own, unless an app is supplied. */
export default async function prepareWebApp() {
  process.env.CHROMIUM_PATH = findChromium();
  if (process.env.E2E_METRO_URL || process.env.E2E_WEB_APP_DIRECTORY) return undefined;

  const outputDirectory = await mkdtemp(join(tmpdir(), 'sdc-web-app-'));
  await exportWebApp(outputDirectory);
  process.env.E2E_WEB_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
