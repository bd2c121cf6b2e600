import { getDeviceIcon, getLockValue, readLockState, type LockState } from '@sdc/contracts';
import type { IconName } from '../../../ui';
import type { Tone } from '../use-tone-colors';
import type { KindProps } from './kind-props';
import { useReportedState } from './use-reported-state';

const ICONS_BY_STATE: Record<LockState | 'unknown', IconName> = {
  locked: 'lock',
  unlocked: 'lock-open-variant',
  jammed: 'lock-alert',
  unknown: 'lock-question',
};

function getTone(state: LockState | null): Tone {
  if (state === null) return 'neutral';
  return state === 'locked' ? 'resting' : 'alert';
}

export function useLock({ device, param }: KindProps) {
  const { binding, isLastKnown, text } = useReportedState({ device, param });
  const confirmedState = isLastKnown ? null : readLockState(device, param.value);
  const icon = getDeviceIcon(device);
  return {
    confirmedState,
    isLastKnown,
    text,
    icon: icon === 'lock' ? ICONS_BY_STATE[confirmedState ?? 'unknown'] : icon,
    tone: getTone(confirmedState),
    isPending: binding.isPending,
    disabled: binding.disabled,
    writeState: (state: 'locked' | 'unlocked') =>
      binding.onChange(getLockValue(device, param, state)),
  };
}
