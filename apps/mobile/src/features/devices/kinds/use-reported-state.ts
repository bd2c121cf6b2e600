import { useNodeStore } from '../../../services';
import { formatControlValue, getValueWording, useParamControl } from '../../controls/eager';
import type { KindProps } from './kind-props';

/** Binds a lock or door, whose state is never shown before the node reports it. */
export function useReportedState({ device, param }: KindProps) {
  const binding = useParamControl(device, param);
  const isLive = useNodeStore(
    ({ isStale, nodesById }) => !isStale && nodesById.get(device.nodeId)?.online === true,
  );
  const isLastKnown = param.value !== null && (binding.isUnconfirmed || !isLive);
  const pendingWording = binding.isPending
    ? getValueWording(device, param, binding.value)
    : undefined;
  return {
    binding,
    isLastKnown,
    /** "Locked", "Last known: Locked" or "Locking…". */
    text:
      pendingWording?.pending ??
      formatControlValue({ device, param, value: param.value, isLastKnown }),
  };
}
