import { ApiError, executeApiRequest, type RequestSender } from '@sdc/contracts';

interface RepeatableCommand<Result> {
  /** Equal for a command and its repetitions. */
  key: string;
  sendCommand: () => Promise<Result>;
  /** The refusal that a repetition gets if the command has already been carried out. */
  repetitionCode: ApiError['code'];
  /** Resolves only if the command's effect exists. */
  confirmEffect: () => Promise<Result>;
  /** True if the command may have been sent before the app was last started. */
  mayPrecedeLaunch?: boolean;
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server may have carried out the command that failed with `error`. */
export function isResponseLost(error: unknown): boolean {
  return hasErrorCode(error, 'server_unreachable');
}

/** Returns a runner under which the user's retry after a lost response reports the true result. */
export function createCommandRunner() {
  const unansweredKeys = new Set<string>();

  return async function runCommand<Result>(command: RepeatableCommand<Result>): Promise<Result> {
    const { key, sendCommand, repetitionCode, confirmEffect, mayPrecedeLaunch = false } = command;
    const result = await sendCommand().catch((error: unknown) => {
      if (isResponseLost(error)) unansweredKeys.add(key);
      const mayBeRepetition = mayPrecedeLaunch || unansweredKeys.has(key);
      if (!mayBeRepetition || !hasErrorCode(error, repetitionCode)) throw error;
      return confirmEffect().catch((confirmationError: unknown) => {
        throw isResponseLost(confirmationError) ? confirmationError : error;
      });
    });
    unansweredKeys.delete(key);
    return result;
  };
}

/** The server refuses to delete an object that an unanswered request has already deleted. */
export function acceptRepeatedDeletions(sendRequest: RequestSender): RequestSender {
  const runCommand = createCommandRunner();
  return (request) => {
    const { method, successStatus: status, response } = request.endpoint;
    if (method !== 'DELETE' || response !== undefined) return sendRequest(request);
    return runCommand({
      key: request.path,
      sendCommand: () => executeApiRequest(sendRequest, request, (reply) => Promise.resolve(reply)),
      repetitionCode: 'forbidden',
      confirmEffect: () => Promise.resolve(new Response(null, { status })),
    });
  };
}
