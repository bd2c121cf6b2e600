import type { Device } from '@sdc/contracts';
import { t } from '../../../i18n';
import { findVisibleRoleParam, formatControlValue, useParamControl } from '../../controls';
import { parseThermostatMode } from './use-thermostat';

function isOffOption(option: string): boolean {
  return parseThermostatMode(option) === 'off';
}

/** Merges a thermostat's power and mode, of which it may lack either, into one list of options. */
export function useModeOptions(device: Device) {
  const modeParam = findVisibleRoleParam(device, 'mode');
  const powerParam = findVisibleRoleParam(device, 'power');
  const mode = useParamControl(device, modeParam);
  const power = useParamControl(device, powerParam);
  const labelParam = modeParam ?? powerParam;
  if (labelParam === undefined) return null;

  const modes = modeParam?.validStrs ?? [t('controls.on')];
  const options = powerParam && !modes.some(isOffOption) ? [t('controls.off'), ...modes] : modes;
  const isPoweredOff = power.value === false;
  const modeOption = modeParam ? modes.find((option) => option === mode.value) : modes[0];

  /** Returns the values that no selected option can stand for. */
  function listUncertainValues(): string[] {
    const isModeUncertain = !isPoweredOff && (mode.isLastKnown || modeOption === undefined);
    return [
      { ...power, param: powerParam, isUncertain: power.isLastKnown || power.value === null },
      { ...mode, param: modeParam, isUncertain: isModeUncertain },
    ].flatMap(({ param, value, isLastKnown, isUncertain }) =>
      param && isUncertain
        ? t('common.labelWithValue', {
            label: param.label,
            value: formatControlValue({ param, value, isLastKnown }),
          })
        : [],
    );
  }

  function selectOption(option: string) {
    const isOn = !isOffOption(option);
    if (modes.includes(option)) mode.onChange(option);
    if (power.value !== isOn || power.isUnconfirmed) power.onChange(isOn);
  }

  const uncertainValues = listUncertainValues();
  const currentOption = isPoweredOff ? options.find(isOffOption) : modeOption;
  return {
    label: labelParam.label,
    options,
    selectedOption: uncertainValues.length > 0 ? undefined : currentOption,
    uncertainValues,
    isBusy: mode.isBusy || power.isBusy,
    disabled: mode.disabled,
    selectOption,
  };
}
