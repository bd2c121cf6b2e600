import { execFile, type ExecFileException } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import type { DatabaseConfig } from '../../../platform/config/config';
import { TaskError } from '../task-error';

export const PARTIAL_FILE_SUFFIX = '.partial';

const INSTALLATION_REMEDY =
  "Install PostgreSQL's client programs in the version of the database (on Debian, postgresql-client).";

async function runPgDump(
  args: string[],
  options: { env?: NodeJS.ProcessEnv; signal?: AbortSignal } = {},
) {
  try {
    await promisify(execFile)('pg_dump', args, options);
  } catch (error) {
    const { code, signal, stderr = '' } = error as ExecFileException;
    if (code === 'ENOENT') {
      throw new TaskError('pg_dump is not on PATH', { remedy: INSTALLATION_REMEDY });
    }
    throw new TaskError(stderr.trim() || `pg_dump failed: status=${String(code ?? signal)}`, {
      remedy: stderr.includes('version mismatch')
        ? INSTALLATION_REMEDY
        : 'Check the free disk space, and that pg_dump can connect with DATABASE_URL.',
    });
  }
}

export function isPgDumpInstalled(): Promise<boolean> {
  return runPgDump(['--version']).then(
    () => true,
    () => false,
  );
}

/** Moves the password from the URL to the environment, since every local user can read arguments. */
export function buildConnectionOptions(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? unescape(url.password);
  url.password = '';
  // URLSearchParams would write a space as "+", which libpq does not decode.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !/^(password|uselibpqcompat)=/.test(parameter))
    .join('&');
  return { url: url.href, environment: password === '' ? {} : { PGPASSWORD: password } };
}

/** Writes a dump that only this user can read. `path` never holds an incomplete one. */
export async function dumpDatabase(
  database: DatabaseConfig,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const { url, environment } = buildConnectionOptions(database.url);
  const partialPath = `${path}.${randomBytes(4).toString('hex')}${PARTIAL_FILE_SUFFIX}`;
  const args = ['--format=custom', '--no-password', `--file=${partialPath}`, `--dbname=${url}`];
  // With --schema=public, the dump would create that schema, which a new database already has.
  if (database.schema !== 'public') args.push(`--schema=${database.schema}`);

  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(partialPath, '', { flag: 'wx', mode: 0o600 });
  try {
    await runPgDump(args, { env: { ...process.env, ...environment }, signal });
    await rename(partialPath, path);
  } finally {
    await rm(partialPath, { force: true });
  }
}
