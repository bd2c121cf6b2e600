import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '../../../src/platform/clock';
import { useServerBundle } from '../../support/server-bundle';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { startTestServer } from '../../support/test-server';

const bundle = useServerBundle();

it('writes a private dump each day, and none for a restart', async () => {
  const directory = await createTemporaryDirectory();
  const server = await startTestServer({ settings: { BACKUP_DIRECTORY: directory } });
  onTestFinished(server.stop);
  const listDumps = async () => (await readdir(directory)).filter((name) => name.endsWith('.dump'));
  await expect.poll(listDumps).toHaveLength(1);
  server.clock.jumpTime(DAY_MS / 2);
  await server.restart();
  await server.restart();
  expect(await readdir(directory)).toHaveLength(1);

  server.clock.jumpTime(DAY_MS / 2);

  await expect.poll(listDumps).toHaveLength(2);
  const path = join(directory, (await listDumps())[1]);
  expect((await stat(path)).mode & 0o777).toBe(0o600);
  const { stdout } = await execa`pg_restore --list ${path}`;
  expect(stdout).toContain(`TABLE DATA ${server.settings.DATABASE_SCHEMA} certificate_authority`);
});

it('reports a missing pg_dump until a backup succeeds', async () => {
  const directory = await createTemporaryDirectory();
  const server = await startServerProcess(bundle, { BACKUP_DIRECTORY: directory, PATH: directory });
  const listCauses = async () =>
    (await server.pool.query('select cause from maintenance_tasks')).rows;
  const runBackupCommand = (args, overrides = {}) =>
    bundle.runBundle(['dist/cli.js', 'backup', ...args], {
      ...server.settings,
      PATH: process.env.PATH,
      ...overrides,
    });

  await expect.poll(listCauses).toEqual([{ cause: 'pg_dump is not on PATH' }]);
  expect(await runBackupCommand(['create'], { PATH: directory })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Backup failed: pg_dump is not on PATH\n.+postgresql-client/),
  });
  expect(await readdir(directory)).toEqual([]);

  const { stdout: path } = await runBackupCommand(['create']);
  expect(await listCauses()).toEqual([]);
  expect((await runBackupCommand(['list'])).stdout).toContain((await readdir(directory))[0]);
  expect((await runBackupCommand(['create', '--output-file', path])).stderr).toContain(
    'exists already',
  );
  expect((await runBackupCommand(['create'], { BACKUP_DIRECTORY: path })).stderr).toContain(
    'may write',
  );
  expect((await runBackupCommand(['create'], { BACKUP_DIRECTORY: '' })).stderr).toContain(
    '--output-file',
  );
});
