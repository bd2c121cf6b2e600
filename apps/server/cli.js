// Runs the CLI of the build that `npm start` runs, or its source if nothing has been built.
import { existsSync } from 'node:fs';

const bundleUrl = new URL('dist/cli.js', import.meta.url);
if (existsSync(bundleUrl)) {
  await import(bundleUrl.href);
} else {
  await import('tsx');
  await import('./src/cli/main.ts');
}
