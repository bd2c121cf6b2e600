import { createInterface } from 'node:readline';
import { CommandError, type CommandContext } from './command-context';

export const CONFIRMATION_OPTION = ['-y, --yes', 'do not ask for confirmation'] as const;

export interface ConfirmationOptions {
  yes?: true;
}

/** Asks only on a terminal, where somebody can answer. */
export async function requireConfirmation(
  { stdin, stderr }: CommandContext,
  { yes }: ConfirmationOptions,
  question: string,
): Promise<void> {
  if (yes || !('isTTY' in stdin && stdin.isTTY)) return;
  stderr.write(`${question} [y/N] `);
  const lines = createInterface({ input: stdin });
  const answer = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (answer.done || !/^y(es)?$/i.test(answer.value.trim())) {
    throw new CommandError('Cancelled; nothing was changed');
  }
}
