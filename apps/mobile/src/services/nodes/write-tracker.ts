import { ApiError, PARAM_WRITE_TIMEOUT_MS, type ParamValue, type ParamWrite } from '@sdc/contracts';
import type { NodeApi } from '../gateway/server-gateway';
import { ignoreError, waitForDelay } from '../promises';
import type { ParamAddress, WriteFailure, WriteOutcome } from './node-store';

export const NOT_CONFIRMED: WriteOutcome = {
  status: 'failed',
  failure: { reason: 'not_confirmed' },
};

const SENT_NOT_CONFIRMED: WriteOutcome = {
  status: 'failed',
  failure: { reason: 'not_confirmed', isDelivered: true },
};
export const SERVER_UNREACHABLE: WriteOutcome = {
  status: 'failed',
  failure: { reason: 'server_unreachable' },
};

/** Shortly before the timeout, a poll tells a silent server from a silent node. */
const POLL_DELAY_MS = PARAM_WRITE_TIMEOUT_MS - 2000;
/** The server's timeout ends a little later than the app's, and marks the value as last known. */
const DELIVERED_WRITE_TIMEOUT_MS = PARAM_WRITE_TIMEOUT_MS + 1000;
/** The longest time that a write waits for the response to the node's previous one. */
const MAX_ORDERING_DELAY_MS = 2000;

interface SentWrite {
  nodeId: string;
  /** The outcome if the server says nothing more. */
  timeoutOutcome: WriteOutcome;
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

export function toWriteFailure(error: unknown): WriteFailure {
  if (!(error instanceof ApiError) || error.userMessage === undefined) {
    return { reason: 'server_unreachable' };
  }
  return getRefusalFailure(error.code, error.userMessage);
}

export function getRefusalFailure(code: string, userMessage: string): WriteFailure {
  return code === 'server_unreachable' || code === 'node_offline' || code === 'forbidden'
    ? { reason: code }
    : { reason: 'refused', userMessage };
}

/** Returns undefined for a pending write. */
export function getSettledOutcome({ status, isDelivered }: ParamWrite): WriteOutcome | undefined {
  if (status === 'rejected') return isDelivered ? SENT_NOT_CONFIRMED : NOT_CONFIRMED;
  return status === 'applied' ? { status } : undefined;
}

function applyStatus(write: SentWrite, record: ParamWrite): void {
  const outcome = getSettledOutcome(record);
  if (outcome) write.settle(outcome);
}

/** Requests on separate connections can overtake each other. */
function waitForResponse({ response }: SentWrite): Promise<unknown> {
  return Promise.race([response, waitForDelay(MAX_ORDERING_DELAY_MS)]);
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
    const update = await api.getWrite({ params: { nodeId: write.nodeId, id: record.id } });
    write.timeoutOutcome = update.isDelivered ? SENT_NOT_CONFIRMED : NOT_CONFIRMED;
    applyStatus(write, update);
  }

  return {
    sendWrite: ({ nodeId, deviceName, param }, value) =>
      new Promise((resolve) => {
        const timers = [
          setTimeout(() => void pollOutcome(write).catch(ignoreError), POLL_DELAY_MS),
          setTimeout(() => {
            if (write.timeoutOutcome !== SENT_NOT_CONFIRMED) write.settle(write.timeoutOutcome);
          }, PARAM_WRITE_TIMEOUT_MS),
          setTimeout(() => write.settle(write.timeoutOutcome), DELIVERED_WRITE_TIMEOUT_MS),
        ];
        const sendRequest = () =>
          api.createWrite({ params: { nodeId }, body: { deviceName, param, value } });
        const previousWrite = [...sentWrites].filter((sent) => sent.nodeId === nodeId).pop();
        const request = previousWrite
          ? waitForResponse(previousWrite).then(sendRequest)
          : sendRequest();
        const write: SentWrite = {
          nodeId,
          timeoutOutcome: SERVER_UNREACHABLE,
          response: request.catch(ignoreError),
          settle(outcome) {
            for (const timer of timers) clearTimeout(timer);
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
