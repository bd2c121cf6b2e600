import type { Readable, Writable } from 'node:stream';
import type { Layers } from '../composition/create-layers';
import type { Config } from '../config/config';
import type { Environment } from '../config/parse-settings';

export interface ProcessContext {
  environment: Environment;
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
}

export interface CommandContext extends Layers {
  config: Config;
  stdin: Readable;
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
