import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const APP_DIRECTORY = join(__dirname, '../..');

/** Follows the workspace's packages, but no library. */
const externalLibraries = {
  name: 'external-libraries',
  setup: (builder) =>
    builder.onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@sdc/') ? undefined : { external: true },
    ),
};

/** Maps each file and library of a browser's first load to the shortest chain that imports it. */
export async function traceFirstLoad() {
  const routePaths = readdirSync(join(APP_DIRECTORY, 'src/app'), { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => `src/app/${path.replaceAll('\\', '/')}`);
  const entryPaths = ['index.ts', ...routePaths];
  const { metafile } = await build({
    absWorkingDir: APP_DIRECTORY,
    stdin: {
      contents: entryPaths.map((path) => `import './${path}';`).join(''),
      resolveDir: APP_DIRECTORY,
    },
    bundle: true,
    write: false,
    metafile: true,
    logLevel: 'error',
    resolveExtensions: ['.web.ts', '.ts', '.web.tsx', '.tsx'],
    plugins: [externalLibraries],
  });

  const chainsByPath = new Map(entryPaths.map((path) => [path, path]));
  for (const [importerPath, chain] of chainsByPath) {
    for (const { path, kind } of metafile.inputs[importerPath]?.imports ?? []) {
      if (kind === 'dynamic-import' || chainsByPath.has(path)) continue;
      chainsByPath.set(path, `${chain} > ${path}`);
    }
  }
  return chainsByPath;
}
