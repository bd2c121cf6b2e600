import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { CommandError, type CommandContext, type OperationRunner } from './command-context';
import { formatTable } from './format-table';

async function writeBackup({ config, modules }: CommandContext, outputFile?: string) {
  const { backupService } = modules.operations;
  if (outputFile === undefined) {
    if (config.backupDirectory !== null) return backupService.createBackup();
    throw new CommandError('Set BACKUP_DIRECTORY, or name a file with --output-file.');
  }
  const path = resolve(outputFile);
  if (existsSync(path)) throw new CommandError(`--output-file exists already: path=${path}`);
  await backupService.writeBackup(path);
  return path;
}

async function createBackup(context: CommandContext, outputFile?: string): Promise<void> {
  const { TaskError } = await import('../modules/operations');
  try {
    context.printLine(await writeBackup(context, outputFile));
  } catch (error) {
    if (!(error instanceof TaskError)) throw error;
    throw new CommandError(`Backup failed: ${error.message}\n${error.remedy}`);
  }
}

async function listBackups({ modules, printLine }: CommandContext): Promise<void> {
  const backups = await modules.operations.backupService.listBackups();
  const rows = backups.map(({ fileName, createdAt, size }) => [fileName, createdAt, String(size)]);
  printLine(formatTable(['FILE', 'CREATED', 'BYTES'], rows));
}

export function addBackupCommands(program: Command, runOperation: OperationRunner): void {
  const backup = program.command('backup').description('create and list dumps of the database');
  backup
    .command('create')
    .description('write a dump to BACKUP_DIRECTORY and print its path')
    .option('--output-file <file>', 'write to this new file instead')
    .action(({ outputFile }: { outputFile?: string }) =>
      runOperation((context) => createBackup(context, outputFile)),
    );
  backup
    .command('list')
    .description('list the dumps in BACKUP_DIRECTORY, newest first')
    .action(() => runOperation(listBackups));
}
