import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  deleteAbandonedFiles,
  deleteOldBackups,
  formatFileName,
  listBackups,
} from '../../src/modules/operations/backups/backup-directory';
import { buildConnectionOptions } from '../../src/modules/operations/backups/pg-dump';
import { createTemporaryDirectory } from '../support/temporary-directory';

it('keeps 14 dumps, among them a new one of a wrong clock, and files of others', async () => {
  const directory = await createTemporaryDirectory();
  const oldNames = Array.from({ length: 15 }, (_value, index) =>
    formatFileName(new Date(Date.UTC(2027, 0, index + 1, 3, 4, 5))),
  );
  const newName = formatFileName(new Date(0));
  const keptNames = [newName, `${newName}.running.partial`, 'smart-device-control-upgrade.dump'];
  const abandonedName = `${newName}.crashed.partial`;
  for (const name of [...oldNames, ...keptNames, abandonedName])
    await writeFile(join(directory, name), 'x');
  await utimes(join(directory, abandonedName), 0, 0);

  await deleteAbandonedFiles(directory);
  await deleteOldBackups(directory, newName);

  expect(new Set(await readdir(directory))).toEqual(new Set([...oldNames.slice(2), ...keptNames]));
  expect((await listBackups(directory))[0]).toEqual({
    fileName: 'smart-device-control-2027-01-15T030405Z.dump',
    createdAt: '2027-01-15T03:04:05.000Z',
    size: 1,
  });
});

it('passes any password to pg_dump outside its arguments', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1, unit: 'grapheme' }), (password) => {
      const url = `postgres://sdc:${encodeURIComponent(password)}@host/name?sslmode=require&uselibpqcompat=true&options=-c%20jit%3Doff`;
      expect(buildConnectionOptions(url)).toEqual({
        url: 'postgres://sdc@host/name?sslmode=require&options=-c%20jit%3Doff',
        environment: { PGPASSWORD: password },
      });
    }),
  );
});
