import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, posix } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { useServerBundle } from '../../../apps/server/test/support/server-bundle';
import lockfile from '../../../package-lock.json';

const APP_DIRECTORY = new URL('../../../apps/mobile', import.meta.url);
const DEV_PACKAGE_DIRECTORIES = Object.entries(lockfile.packages)
  .filter(([, { dev }]) => dev)
  .map(([path]) => `/${path}/`);

async function readJson(...pathSegments) {
  return JSON.parse(await readFile(join(...pathSegments), 'utf8'));
}

/** Paths start at the repository root, with a slash. Metro's virtual modules have no slash. */
function listNonProductionPaths(sourcePaths, appName) {
  const productionPattern = new RegExp(
    `^/(packages/[^/]+/src/|apps/${appName}/(src/|assets/|index\\.ts$|package\\.json$))`,
  );
  return sourcePaths.filter((path) =>
    path.includes('/node_modules/')
      ? DEV_PACKAGE_DIRECTORIES.some((directory) => path.startsWith(directory))
      : path.startsWith('/') && !productionPattern.test(path),
  );
}

describe('the server bundle', () => {
  const { directory } = useServerBundle();

  it('contains no development, test or app code', async () => {
    const { inputs } = await readJson(directory, 'dist/metafile.json');
    const sourcePaths = Object.keys(inputs).map((path) => posix.join('/apps/server', path));
    expect(sourcePaths).toContain('/apps/server/src/main.ts');
    expect(listNonProductionPaths(sourcePaths, 'server')).toEqual([]);
  });
});

describe('the app export', () => {
  let outputDirectory;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), 'sdc-app-export-'));
    await execa({
      cwd: APP_DIRECTORY,
      preferLocal: true,
      env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    })`expo export --platform ios --platform android --platform web
      --no-bytecode --source-maps --output-dir ${outputDirectory}`;
  });
  afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

  async function listSourcePaths(platform) {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
    const sourceMaps = await Promise.all(fileNames.map((name) => readJson(directory, name)));
    return sourceMaps.flatMap(({ sources }) => sources);
  }

  it.each(['ios', 'android', 'web'])(
    'contains no development, test or server code for %s',
    async (platform) => {
      const sourcePaths = await listSourcePaths(platform);
      expect(sourcePaths).toContain('/apps/mobile/index.ts');
      expect(listNonProductionPaths(sourcePaths, 'mobile')).toEqual([]);
    },
  );

  it.each(['ios', 'android'])(
    'contains the native device connector and no browser implementation for %s',
    async (platform) => {
      const sourcePaths = await listSourcePaths(platform);
      const appPaths = sourcePaths.filter((path) => path.startsWith('/apps/mobile/src/'));
      expect(appPaths).toContainEqual(expect.stringContaining('phone-connector.ts'));
      expect(appPaths.filter((path) => /\.web\.tsx?$|web-bluetooth/.test(path))).toEqual([]);
    },
  );
});
