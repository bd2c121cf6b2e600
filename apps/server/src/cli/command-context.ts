import type { Readable, Writable } from 'node:stream';
import type { Modules } from '../create-modules';
import type { Config } from '../platform/config/config';
import type { Environment } from '../platform/config/parse-settings';

export interface ProcessContext {
  environment: Environment;
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
}

export interface CommandContext {
  modules: Modules;
  config: Config;
  stdin: Readable;
  stderr: Writable;
  printLine: (line: string) => void;
}

/** Runs `operation` with the server's services, and closes the database afterwards. */
export type OperationRunner = (
  operation: (context: CommandContext) => Promise<void>,
) => Promise<void>;

/** A failure that is printed without a stack trace and gives exit code 1. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}
