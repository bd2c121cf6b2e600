import type { Command } from 'commander';
import { CommandError, type CommandContext, type OperationRunner } from './command-context';

async function checkShutdown({ modules, printLine }: CommandContext): Promise<void> {
  const warning = await modules.firmware.findShutdownWarning();
  if (warning !== null) throw new CommandError(warning);
  printLine('No node is updating.');
}

export function addFirmwareCommands(program: Command, runOperation: OperationRunner): void {
  program
    .command('firmware')
    .description('check for running firmware updates')
    .command('check-shutdown')
    .description('fail if stopping the server now could make nodes roll back')
    .action(() => runOperation(checkShutdown));
}
