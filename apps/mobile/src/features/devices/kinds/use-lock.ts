import { getLockValue, readLockState, type LockState } from '@sdc/contracts';
import { getStateIcon } from '../../controls/eager';
import type { Tone } from '../use-tone-colors';
import type { KindProps } from './kind-props';
import { useReportedState } from './use-reported-state';

function getTone(state: LockState | null): Tone {
  if (state === null) return 'neutral';
  return state === 'locked' ? 'resting' : 'alert';
}

export function useLock({ device, param }: KindProps) {
  const { binding, isLastKnown, text } = useReportedState({ device, param });
  const confirmedState = isLastKnown ? null : readLockState(device, param.value);
  return {
    confirmedState,
    isLastKnown,
    text,
    icon: getStateIcon(device, param, isLastKnown ? null : param.value),
    tone: getTone(confirmedState),
    isPending: binding.isPending,
    disabled: binding.disabled,
    writeState: (state: 'locked' | 'unlocked') =>
      binding.onChange(getLockValue(device, param, state)),
  };
}
