import {
  getDeviceIcon,
  readNamedState,
  type Device,
  type DeviceIcon,
  type Param,
  type ParamValue,
  type StateName,
} from '@sdc/contracts';
import { t } from '../../i18n';
import { writableStates } from '../../i18n/en/device-states';
import type { IconName } from '../../ui';

type WritableStateName = keyof typeof writableStates;

export interface ValueWording {
  /** "Unlocked" */
  state: string;
  /** "Unlock" */
  action: string;
  /** "Unlocking…" */
  pending: string;
  needsAttention: boolean;
}

const ATTENTION_STATES = new Set<StateName>(['unlocked', 'jammed', 'leak', 'smoke']);

const ICON_VARIANTS: Partial<Record<DeviceIcon, Partial<Record<StateName | 'unknown', IconName>>>> =
  {
    lock: { unlocked: 'lock-open-variant', jammed: 'lock-alert', unknown: 'lock-question' },
    garage: { open: 'garage-open', partlyOpen: 'garage-open' },
  };

/** Returns the device's icon, or its variant for `value`. A null `value` is unknown. */
export function getStateIcon(device: Device, param: Param, value: ParamValue): IconName {
  const icon = getDeviceIcon(device);
  const name = value === null ? 'unknown' : readNamedState(device, param, value)?.name;
  return (name && ICON_VARIANTS[icon]?.[name]) ?? icon;
}

function isWritableState(name: StateName): name is WritableStateName {
  return name in writableStates;
}

/** Returns the words that the device's kind has for `value`, if it has any. */
export function getValueWording(
  device: Device,
  param: Param,
  value: ParamValue,
): ValueWording | undefined {
  const namedState = readNamedState(device, param, value);
  if (namedState === null) return undefined;
  const { name, percent = 0 } = namedState;
  const state = t(`controls.states.${name}.state`, { percent });
  return {
    state,
    action: isWritableState(name) ? t(`controls.states.${name}.action`, { percent }) : state,
    pending: isWritableState(name) ? t(`controls.states.${name}.pending`) : state,
    needsAttention: ATTENTION_STATES.has(name),
  };
}

/** Returns "You unlocked Front door", if the kind words `value`. A null `actor` is the device. */
export function describeKindChange(
  device: Device,
  param: Param,
  value: ParamValue,
  actor: string | null,
): string | undefined {
  const namedState = readNamedState(device, param, value);
  if (namedState === null) return undefined;
  const { name, percent = 0 } = namedState;
  const values = { device: device.displayName, percent };
  return actor !== null && isWritableState(name)
    ? t(`controls.states.${name}.byUser`, { ...values, actor })
    : t(`controls.states.${name}.atDevice`, values);
}
