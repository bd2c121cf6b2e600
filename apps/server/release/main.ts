// Writes the release archive, in whose unpacked directory `npm ci && npm start` runs the product.
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { program } from 'commander';
import { execa } from 'execa';
import { buildRuntimeManifest } from './runtime-manifest';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const RELEASE_NAME = 'smart-device-control';
const COPIED_PATHS = ['.env.example', 'CHANGELOG.md', 'docs'];
const README = `# Smart Device Control

Copy \`.env.example\` to \`.env\`, fill it in, and run \`npm ci && npm start\`.
[Operations](docs/operations.md) has each step.
`;
/** argon2 finds its prebuilt addon without its install script, which could start a compiler. */
const NPM_SETTINGS = [
  'ignore-scripts=true',
  'engine-strict=true',
  'omit-lockfile-registry-resolved=true',
];

const runCommand = execa({ cwd: PROJECT_DIRECTORY, preferLocal: true, stdio: 'inherit' });

async function buildRelease(directory: string, webAppDirectory?: string): Promise<void> {
  if (webAppDirectory === undefined) await runCommand`npm run build -w @sdc/mobile`;
  const webDirectory = join(directory, 'apps/mobile/dist');
  await cp(webAppDirectory ?? join(PROJECT_DIRECTORY, 'apps/mobile/dist'), webDirectory, {
    recursive: true,
  });
  const serverDirectory = join(directory, 'apps/server/dist');
  await runCommand`tsx apps/server/build.ts --output-directory ${serverDirectory} --web-app-directory ${webDirectory}`;
  const connectorDirectory = join(directory, 'apps/connector/dist');
  await runCommand`tsx apps/connector/build.ts --output-directory ${connectorDirectory}`;

  const metafilePath = join(serverDirectory, 'metafile.json');
  const { manifest, lockfile } = await buildRuntimeManifest(PROJECT_DIRECTORY, metafilePath);
  await rm(metafilePath);
  await writeFile(join(directory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  await writeFile(join(directory, 'package-lock.json'), `${JSON.stringify(lockfile, null, 2)}\n`);
  await writeFile(join(directory, '.npmrc'), `${NPM_SETTINGS.join('\n')}\n`);
  await writeFile(join(directory, 'README.md'), README);
  for (const path of COPIED_PATHS) {
    await cp(join(PROJECT_DIRECTORY, path), join(directory, path), { recursive: true });
  }
}

/** npm changes the working directory, and keeps the caller's in INIT_CWD. */
function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

const { outputFile, webAppDirectory } = program
  .name('npm run package --')
  .requiredOption('--output-file <file>', 'the .tar.gz file to write', resolveArgument)
  .option('--web-app-directory <directory>', 'use this build of the web app', resolveArgument)
  .parse()
  .opts<{ outputFile: string; webAppDirectory?: string }>();

const stagingDirectory = await mkdtemp(join(tmpdir(), 'sdc-release-'));
try {
  await mkdir(dirname(outputFile), { recursive: true });
  await buildRelease(join(stagingDirectory, RELEASE_NAME), webAppDirectory);
  await runCommand`tar --create --gzip --owner=0 --group=0 --file ${outputFile} --directory ${stagingDirectory} ${RELEASE_NAME}`;
  console.log(outputFile);
} finally {
  await rm(stagingDirectory, { recursive: true });
}
