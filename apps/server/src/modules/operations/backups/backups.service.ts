import { join } from 'node:path';
import type { BackupStatus } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import type { Config } from '../../../platform/config/config';
import { MaintenanceTask, type MaintenanceDependencies } from '../maintenance-task';
import { TaskError, toTaskError } from '../task-error';
import {
  deleteAbandonedFiles,
  deleteOldBackups,
  formatFileName,
  listBackups,
} from './backup-directory';
import { dumpDatabase, isPgDumpInstalled } from './pg-dump';

const DIRECTORY_REMEDY = "Check that the server's user may write to the backup's directory.";

/** Dumps the database, daily and on request. */
export class BackupService {
  readonly task: MaintenanceTask;

  constructor(
    private readonly config: Pick<Config, 'backupDirectory' | 'database'>,
    private readonly dependencies: MaintenanceDependencies,
  ) {
    this.task = new MaintenanceTask(
      {
        name: 'backup',
        settings: config.backupDirectory,
        failureTitle: 'The daily backup failed',
        defaultRemedy: DIRECTORY_REMEDY,
        isDue: () => this.isBackupDue(),
        runTask: (stopSignal) => this.addBackup(stopSignal),
      },
      dependencies,
    );
  }

  async getStatus(): Promise<BackupStatus> {
    return {
      directory: this.config.backupDirectory,
      isPgDumpInstalled: await isPgDumpInstalled(),
      backups: await this.listBackups(),
      failure: await this.task.getFailure(),
    };
  }

  async listBackups(): Promise<BackupStatus['backups']> {
    const { backupDirectory } = this.config;
    return backupDirectory === null ? [] : listBackups(backupDirectory);
  }

  /** Adds a dump to BACKUP_DIRECTORY now and returns its path, or throws a `TaskError`. */
  async createBackup(): Promise<string> {
    const path = await this.addBackup();
    await this.task.recordSuccess();
    return path;
  }

  /** Writes a dump to `path`, or throws a `TaskError`. */
  async writeBackup(path: string, stopSignal?: AbortSignal): Promise<void> {
    await dumpDatabase(this.config.database, path, stopSignal).catch((error: unknown) => {
      throw toTaskError(error, DIRECTORY_REMEDY);
    });
  }

  private async addBackup(stopSignal?: AbortSignal): Promise<string> {
    const { clock, logger } = this.dependencies;
    const { backupDirectory } = this.config;
    if (backupDirectory === null) {
      throw new TaskError('BACKUP_DIRECTORY is not set', { remedy: 'Set it in .env.' });
    }
    const fileName = formatFileName(clock.getDate());
    const path = join(backupDirectory, fileName);
    await deleteAbandonedFiles(backupDirectory);
    await this.writeBackup(path, stopSignal);
    await deleteOldBackups(backupDirectory, fileName);
    logger.info({ path }, 'Backup created');
    return path;
  }

  private async isBackupDue(): Promise<boolean> {
    const backups = await this.listBackups();
    const timeMs = this.dependencies.clock.getTimeMs();
    return backups.every(({ createdAt }) => Math.abs(timeMs - Date.parse(createdAt)) >= DAY_MS);
  }
}
