import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const { values } = parseArgs({
  options: { 'output-directory': { type: 'string', default: join(import.meta.dirname, 'dist') } },
});
const outputDirectory = resolve(values['output-directory']);

await rm(join(outputDirectory, 'chunks'), { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Keeps matter.js out of memory unless the bridge is enabled.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  minify: true,
  // matter.js derives identifiers from the names of classes.
  keepNames: true,
  lineLimit: 200,
  external: ['bun:*'],
  // The bundled CommonJS packages call require() for Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
