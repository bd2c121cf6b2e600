import { ApiError, PARAM_WRITE_TIMEOUT_MS, type ParamValue, type ParamWrite } from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import { ignoreError } from '../promises';
import type { ParamAddress, WriteFailure, WriteOutcome } from './node-store';

export const NOT_CONFIRMED: WriteOutcome = {
  status: 'failed',
  failure: { reason: 'not_confirmed' },
};

interface SentWrite {
  /** Resolves with the server's record, or with undefined if the request failed. */
  response: Promise<ParamWrite | undefined>;
  settle: (outcome: WriteOutcome) => void;
}

/** Sends writes and matches them with their outcomes. A write is never sent twice. */
export interface WriteTracker {
  sendWrite: (address: ParamAddress, value: ParamValue) => Promise<WriteOutcome>;
  handleWriteUpdate: (update: ParamWrite) => void;
  /** Requests the outcomes that may have been published while no connection was open. */
  pollOutcomes: () => void;
  cancelWrites: () => void;
}

function toWriteFailure(error: unknown): WriteFailure {
  if (!(error instanceof ApiError) || error.userMessage === undefined) {
    return { reason: 'server_unreachable' };
  }
  const { code, userMessage } = error;
  return code === 'server_unreachable' || code === 'node_offline' || code === 'forbidden'
    ? { reason: code }
    : { reason: 'refused', userMessage };
}

function applyStatus(write: SentWrite, { status }: ParamWrite): void {
  if (status === 'applied') write.settle({ status });
  else if (status === 'rejected') write.settle(NOT_CONFIRMED);
}

export function createWriteTracker(api: Pick<NodeApi, 'createWrite' | 'getWrite'>): WriteTracker {
  const sentWrites = new Set<SentWrite>();

  // The event may precede the HTTP response, which is the only source of the write's id.
  async function matchUpdate(write: SentWrite, update: ParamWrite) {
    if ((await write.response)?.id === update.id) applyStatus(write, update);
  }

  async function pollOutcome(write: SentWrite) {
    const record = await write.response;
    if (record?.status !== 'pending') return;
    applyStatus(write, await api.getWrite({ params: { nodeId: record.nodeId, id: record.id } }));
  }

  return {
    sendWrite: ({ nodeId, deviceName, param }, value) =>
      new Promise((resolve) => {
        const timer = setTimeout(() => write.settle(NOT_CONFIRMED), PARAM_WRITE_TIMEOUT_MS);
        const request = api.createWrite({ params: { nodeId }, body: { deviceName, param, value } });
        const write: SentWrite = {
          response: request.catch(ignoreError),
          settle(outcome) {
            clearTimeout(timer);
            sentWrites.delete(write);
            resolve(outcome);
          },
        };
        sentWrites.add(write);
        request.then(
          (record) => applyStatus(write, record),
          (error: unknown) => write.settle({ status: 'failed', failure: toWriteFailure(error) }),
        );
      }),
    handleWriteUpdate(update) {
      for (const write of sentWrites) void matchUpdate(write, update);
    },
    pollOutcomes() {
      for (const write of sentWrites) pollOutcome(write).catch(ignoreError);
    },
    cancelWrites() {
      for (const write of sentWrites) write.settle({ status: 'cancelled' });
    },
  };
}
