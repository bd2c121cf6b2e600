import { getErrorMessage } from '../../platform/errors';

interface TaskErrorOptions extends ErrorOptions {
  /** A sentence that tells the operator what to do. */
  remedy: string;
  minRetryDelayMs?: number;
}

/** A failure of a maintenance task. Administrators see the message, so it holds no secret. */
export class TaskError extends Error {
  override readonly name = 'TaskError';
  readonly remedy: string;
  readonly minRetryDelayMs: number;

  constructor(message: string, { remedy, minRetryDelayMs = 0, ...options }: TaskErrorOptions) {
    super(message, options);
    this.remedy = remedy;
    this.minRetryDelayMs = minRetryDelayMs;
  }
}

/** Adds `remedy` to an error that has none. */
export function toTaskError(error: unknown, remedy: string): TaskError {
  if (error instanceof TaskError) return error;
  return new TaskError(getErrorMessage(error), { remedy, cause: error });
}
