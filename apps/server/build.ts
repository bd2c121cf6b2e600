import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;

async function bundleServer(outputDirectory: string): Promise<void> {
  await rm(join(outputDirectory, 'chunks'), { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
    outdir: resolve(outputDirectory),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Keeps the modules that are imported on demand out of memory until then.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    // V8 retains the source text. Identifiers stay, so that stack traces remain readable.
    minifyWhitespace: true,
    lineLimit: 200,
    external: [
      // These packages load a native addon or static files from their own directory.
      'argon2',
      '@fastify/swagger-ui',
      'expo-server-sdk',
      // Expo's SDK receives a connection pool, which must be of the copy that it imports.
      'undici',
      // It calls import() for a CommonJS package, whose chunk would have no named exports.
      '@fastify/cookie',
      // Its version of @peculiar/x509 and the server's break each other if they share one tsyringe.
      'acme-client',
    ],
    // The bundled CommonJS packages call require() for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
    metafile: true,
  });
  await writeFile(join(outputDirectory, 'metafile.json'), JSON.stringify(metafile));
}

/** Writes the .br and .gz files that the server sends in place of the originals. */
async function compressWebApp(directory: string): Promise<void> {
  const fileNames = existsSync(directory) ? await readdir(directory, { recursive: true }) : [];
  const paths = fileNames
    .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
    .map((name) => join(directory, name));
  await Promise.all(
    paths.map(async (path) => {
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

const { values } = parseArgs({
  options: {
    'output-directory': { type: 'string', default: join(import.meta.dirname, 'dist') },
    'web-app-directory': { type: 'string', default: join(import.meta.dirname, '../mobile/dist') },
  },
});
await Promise.all([
  bundleServer(values['output-directory']),
  compressWebApp(values['web-app-directory']),
]);
