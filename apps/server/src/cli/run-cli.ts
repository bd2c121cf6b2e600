import { Command, CommanderError } from 'commander';
import { PRODUCT_NAME, SERVER_VERSION } from '../platform/config/config';
import { ConfigError } from '../platform/config/config-error';
import { ServiceError } from '../platform/errors';
import { addBackupCommands } from './backup-commands';
import { CommandError, type OperationRunner, type ProcessContext } from './command-context';
import { addFirmwareCommands } from './firmware-commands';
import { addNodeCommands } from './node-commands';
import { addTlsCommands } from './tls-commands';
import { addUserCommands } from './user-commands';

function createProgram(processContext: ProcessContext): Command {
  const program = new Command('cli')
    .description(`Administer a ${PRODUCT_NAME} server. Reads its settings, also from .env.`)
    .version(SERVER_VERSION)
    .showHelpAfterError()
    .exitOverride()
    .configureOutput({
      writeOut: (text) => processContext.stdout.write(text),
      writeErr: (text) => processContext.stderr.write(text),
    });
  // Help and usage errors do not wait for the server's modules to load.
  const runOperation: OperationRunner = async (operation) =>
    (await import('./run-operation')).runOperation(processContext, operation);
  addUserCommands(program, runOperation);
  addNodeCommands(program, runOperation);
  addBackupCommands(program, runOperation);
  addFirmwareCommands(program, runOperation);
  addTlsCommands(program, runOperation);
  return program;
}

/** Returns the exit code. */
export async function runCli(args: string[], processContext: ProcessContext): Promise<number> {
  try {
    await createProgram(processContext).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(
      error instanceof CommandError ||
      error instanceof ConfigError ||
      error instanceof ServiceError
    ))
      throw error;
    processContext.stderr.write(`${error.message}\n`);
    return 1;
  }
}
