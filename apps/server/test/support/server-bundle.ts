import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

export type ServerBundle = ReturnType<typeof useServerBundle>;

/** Builds the production bundle into `dist`, and a web app of one page into `web`, once per file. */
export function useServerBundle() {
  // Inside the workspace, where the bundle can resolve its external packages.
  const directory = join(SERVER_DIRECTORY, `.cache/build-${randomUUID()}`);

  beforeAll(async () => {
    await mkdir(join(directory, 'web'), { recursive: true });
    await writeFile(join(directory, 'web/index.html'), 'page');
    const buildScript = join(SERVER_DIRECTORY, 'build.ts');
    await execa({ cwd: directory })`${process.execPath} --import tsx ${buildScript}
      --output-directory dist --web-app-directory web`;
  });
  afterAll(() => rm(directory, { recursive: true }));

  /** Runs Node in `directory`, with only the variables of `env`, until the current test ends. */
  function runBundle(args: string[], env = {}) {
    const subprocess = execa(process.execPath, args, {
      cwd: directory,
      env,
      extendEnv: false,
      reject: false,
      forceKillAfterDelay: false,
    });
    onTestFinished(async () => {
      subprocess.kill('SIGKILL');
      await subprocess;
    });
    return subprocess;
  }

  return { directory, runBundle };
}
