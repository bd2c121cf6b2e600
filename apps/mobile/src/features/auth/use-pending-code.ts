import { useStore } from 'zustand';
import { useServerState, useServices } from '../../services';

/** `pendingCode` is null unless the selected server has sent a code for `flow`. */
export function usePendingCode(flow: 'signUp' | 'reset') {
  const { state, setPendingCode } = useServices().pendingCodeStore;
  const { pendingCode } = useStore(state);
  const serverUrl = useServerState().url;
  const isCurrent = pendingCode?.flow === flow && pendingCode.serverUrl === serverUrl;
  return {
    pendingCode: isCurrent ? pendingCode : null,
    recordSentCode: (email: string) =>
      setPendingCode({ flow, serverUrl, email, sentAtMs: Date.now() }),
    discardCode: () => setPendingCode(null),
  };
}
