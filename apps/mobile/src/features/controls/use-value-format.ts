import type { Device, Param, ParamValue, TemperatureUnit } from '@sdc/contracts';
import { useMemo } from 'react';
import { usePreference } from '../preferences';
import { formatParamValue } from './param-format';

export interface ValueFormat {
  temperatureUnit: TemperatureUnit;
  /** With `device`, a value has the wording of its kind. */
  formatValue: (param: Param, value: ParamValue, device?: Device) => string;
}

/** Formats values in the user's temperature unit. The result changes only with that unit. */
export function useValueFormat(): ValueFormat {
  const temperatureUnit = usePreference('temperatureUnit');
  return useMemo(
    () => ({
      temperatureUnit,
      formatValue: (param, value, device) =>
        formatParamValue(param, value, { device, temperatureUnit }),
    }),
    [temperatureUnit],
  );
}
