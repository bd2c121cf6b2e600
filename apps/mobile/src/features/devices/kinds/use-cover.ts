import { getPositionValue, readOpenPercent } from '@sdc/contracts';
import { t } from '../../../i18n';
import { getStateIcon } from '../../controls/eager';
import type { KindProps } from './kind-props';
import { useReportedState } from './use-reported-state';

const MOVEMENTS = [
  { state: 'open', openPercent: 100, icon: 'arrow-up' },
  { state: 'closed', openPercent: 0, icon: 'arrow-down' },
] as const;

export function useCover({ device, param }: KindProps) {
  const { binding, isLastKnown, text } = useReportedState({ device, param });
  const percent = readOpenPercent(device, param, param.value) ?? 0;
  const icon = getStateIcon(device, param, param.value);
  return {
    text,
    percent,
    isLastKnown,
    isPending: binding.isPending,
    appearance: { icon, tone: isLastKnown ? 'neutral' : 'resting' } as const,
    buttons: MOVEMENTS.map((movement) => ({
      icon: movement.icon,
      label: t(`controls.states.${movement.state}.action`),
      disabled: binding.disabled,
      onPress: () => binding.onChange(getPositionValue(device, param, movement.openPercent)),
    })),
  };
}
