import {
  MAX_WRITE_GROUP_SIZE,
  type Assignment,
  type ParamValue,
  type UiType,
} from '@sdc/contracts';
import { createKeyedDebouncer } from './keyed-debouncer';
import { getParamKey } from './node-selectors';
import type { NodeStateStore } from './node-state';
import type {
  NodeStore,
  ParamAddress,
  PendingWrite,
  WriteFailureEvent,
  WriteOutcome,
} from './node-store';
import { NOT_CONFIRMED, toWriteFailure, type WriteTracker } from './write-tracker';
import { validateWrite } from './write-validation';

export const SLIDER_DEBOUNCE_MS = 300;
const DEBOUNCED_UI_TYPES = new Set<UiType>(['slider', 'hue']);

interface OptimisticWriter extends Pick<NodeStore, 'writeParam' | 'writeParams'> {
  flushDebouncedWrites: () => void;
  cancelWrites: () => void;
}

/**
 * A pending write overlays the reported value and never modifies it, so removing the overlay
 * reverts a control to the latest report.
 */
export function createOptimisticWriter(
  store: NodeStateStore,
  tracker: WriteTracker,
  sendWriteGroup: (writes: Assignment[]) => Promise<WriteOutcome[]>,
  onFailure: (event: WriteFailureEvent) => void,
): OptimisticWriter {
  const debouncer = createKeyedDebouncer(SLIDER_DEBOUNCE_MS);

  function setPendingWrite(paramKey: string, pendingWrite: PendingWrite | null) {
    const pendingWrites = new Map(store.getState().pendingWrites);
    if (pendingWrite === null) pendingWrites.delete(paramKey);
    else pendingWrites.set(paramKey, pendingWrite);
    store.setState({ pendingWrites });
  }

  async function sendWrite(
    address: ParamAddress,
    value: ParamValue,
    uiType: UiType,
  ): Promise<WriteOutcome> {
    const delay = debouncer.waitForDelay(getParamKey(address));
    // A slider's write goes first: a light that gets its brightness after "off" turns on again.
    if (!DEBOUNCED_UI_TYPES.has(uiType)) debouncer.flushDelays();
    if (!(await delay)) return { status: 'cancelled' };
    const validation = validateWrite(store.getState(), address, value);
    return validation.isValid
      ? tracker.sendWrite(address, validation.value)
      : { status: 'failed', failure: validation.failure };
  }

  async function sendGroups(assignments: Assignment[]): Promise<WriteOutcome[]> {
    const requests: Promise<WriteOutcome[]>[] = [];
    for (let index = 0; index < assignments.length; index += MAX_WRITE_GROUP_SIZE) {
      const writes = assignments.slice(index, index + MAX_WRITE_GROUP_SIZE);
      requests.push(
        sendWriteGroup(writes).catch((error: unknown) =>
          writes.map(() => ({ status: 'failed', failure: toWriteFailure(error) })),
        ),
      );
    }
    return (await Promise.all(requests)).flat();
  }

  return {
    async writeParam(address, value, { isSilent = false } = {}) {
      const validation = validateWrite(store.getState(), address, value);
      if (!validation.isValid) {
        if (!isSilent) onFailure({ address, value, failure: validation.failure });
        return { status: 'failed', failure: validation.failure };
      }

      const paramKey = getParamKey(address);
      const pendingWrite = { value: validation.value };
      setPendingWrite(paramKey, pendingWrite);
      const outcome = await sendWrite(address, pendingWrite.value, validation.uiType);

      // Once a newer write exists, this one's outcome no longer describes the control.
      if (store.getState().pendingWrites.get(paramKey) === pendingWrite) {
        setPendingWrite(paramKey, null);
        if (outcome.status === 'failed' && !isSilent)
          onFailure({ address, value, failure: outcome.failure });
      }
      return outcome;
    },
    async writeParams(assignments) {
      const state = store.getState();
      const validations = assignments.map((write) => validateWrite(state, write, write.value));
      const writes = assignments.filter((_write, index) => validations[index]?.isValid);
      const overlays = new Map(writes.map((write) => [getParamKey(write), { value: write.value }]));
      store.setState({ pendingWrites: new Map([...state.pendingWrites, ...overlays]) });
      debouncer.flushDelays();
      const outcomes = await sendGroups(writes);
      store.setState(({ pendingWrites }) => ({
        pendingWrites: new Map(
          [...pendingWrites].filter(([key, write]) => overlays.get(key) !== write),
        ),
      }));
      return validations.map((validation) =>
        validation.isValid
          ? (outcomes.shift() ?? NOT_CONFIRMED)
          : { status: 'failed', failure: validation.failure },
      );
    },
    flushDebouncedWrites: debouncer.flushDelays,
    cancelWrites() {
      debouncer.cancelDelays();
      tracker.cancelWrites();
    },
  };
}
