import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const APP_DIRECTORY = new URL('../../../apps/mobile', import.meta.url);
const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATH_PATTERN = /(^|\/)(dev|e2e|bench|test|apps\/server)\//;

let outputDirectory;

async function readOutputJson(path) {
  return JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'native-bundles-'));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await execa(
    'expo',
    [
      'export',
      ...platformArguments,
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: APP_DIRECTORY,
      preferLocal: true,
      env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let projectSources;

  beforeAll(async () => {
    const { fileMetadata } = await readOutputJson('metadata.json');
    const { sources } = await readOutputJson(`${fileMetadata[platform].bundle}.map`);
    projectSources = sources.filter((path) => !path.includes('node_modules/'));
  });

  it('contains the native device connector and no browser implementation', () => {
    expect(projectSources).toContainEqual(expect.stringContaining('phone-connector.ts'));
    expect(projectSources.filter((path) => /\.web\.tsx?$|web-bluetooth/.test(path))).toEqual([]);
  });

  it('contains no development, test or server code', () => {
    expect(projectSources.filter((path) => NON_PRODUCTION_PATH_PATTERN.test(path))).toEqual([]);
  });
});
