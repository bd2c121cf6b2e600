import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { BackupStatus } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import { PARTIAL_FILE_SUFFIX } from './pg-dump';

const RETAINED_BACKUP_COUNT = 14;
const FILE_NAME_PREFIX = 'smart-device-control-';
const FILE_NAME_PATTERN = new RegExp(
  String.raw`^${FILE_NAME_PREFIX}(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.dump$`,
);

export function formatFileName(time: Date): string {
  return `${FILE_NAME_PREFIX}${time.toISOString().replace(/:|\.\d+/g, '')}.dump`;
}

/** Newest first. A directory that cannot be read has none, and the next backup reports why. */
async function listOwnFiles(directory: string) {
  const fileNames = await readdir(directory).catch((): string[] => []);
  const files = [];
  for (const fileName of fileNames.filter((name) => name.startsWith(FILE_NAME_PREFIX)).sort()) {
    // Another process may have removed the file meanwhile.
    const stats = await stat(join(directory, fileName)).catch(() => undefined);
    if (stats) files.unshift({ fileName, size: stats.size, modifiedAtMs: stats.mtimeMs });
  }
  return files;
}

/** Takes the time from the name, because copying a file changes its modification time. */
export async function listBackups(directory: string): Promise<BackupStatus['backups']> {
  return (await listOwnFiles(directory))
    .filter(({ fileName }) => FILE_NAME_PATTERN.test(fileName))
    .map(({ fileName, size }) => ({
      fileName,
      size,
      createdAt: fileName.replace(FILE_NAME_PATTERN, '$1:$2:$3.000Z'),
    }));
}

/** Deletes what a crash left of a dump. */
export async function deleteAbandonedFiles(directory: string): Promise<void> {
  for (const { fileName, modifiedAtMs } of await listOwnFiles(directory)) {
    if (fileName.endsWith(PARTIAL_FILE_SUFFIX) && Date.now() - modifiedAtMs > DAY_MS) {
      await rm(join(directory, fileName), { force: true });
    }
  }
}

/** Keeps `newFileName` even if a wrong clock makes it seem the oldest. */
export async function deleteOldBackups(directory: string, newFileName: string): Promise<void> {
  const backups = (await listBackups(directory)).filter(({ fileName }) => fileName !== newFileName);
  for (const { fileName } of backups.slice(RETAINED_BACKUP_COUNT - 1)) {
    await rm(join(directory, fileName), { force: true });
  }
}
