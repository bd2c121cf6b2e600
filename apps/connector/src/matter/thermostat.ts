import { ThermostatBehavior } from '@matter/main/behaviors/thermostat';
import { Thermostat as ThermostatCluster } from '@matter/main/clusters/thermostat';
import { ThermostatDevice } from '@matter/main/devices/thermostat';
import { fromDisplayValue } from '@sdc/contracts';
import { clampNumber, type Command } from '../model/controls';
import type { Thermostat, ThermostatMode } from '../model/thermostat';
import { defineCommands } from './command-router';
import type { EndpointDescription } from './endpoint-description';
import { toCentidegrees } from './sensors';

const { SystemMode, ControlSequenceOfOperation: ControlSequence } = ThermostatCluster;
const SYSTEM_MODES: Record<ThermostatMode, number> = {
  off: SystemMode.Off,
  heat: SystemMode.Heat,
  cool: SystemMode.Cool,
  auto: SystemMode.Auto,
  dry: SystemMode.Dry,
  fan: SystemMode.FanOnly,
};

const VARIANTS = {
  heating: { features: ['Heating'], sequence: ControlSequence.HeatingOnly },
  cooling: { features: ['Cooling'], sequence: ControlSequence.CoolingOnly },
  dual: { features: ['Heating', 'Cooling'], sequence: ControlSequence.CoolingAndHeating },
  auto: {
    features: ['Heating', 'Cooling', 'AutoMode'],
    sequence: ControlSequence.CoolingAndHeating,
  },
} as const;

const { sendCommand, forwardWrites } = defineCommands('thermostat');

function buildSetpointCommand(thermostat: Thermostat, centidegrees: number): Command {
  return thermostat.target.buildCommand(fromDisplayValue(thermostat, centidegrees / 100, '°C'));
}

/** The device has one setpoint, so the default server, which keeps two apart, does not fit. */
class BridgedThermostatServer extends ThermostatBehavior.with('Heating', 'Cooling', 'AutoMode') {
  override initialize() {
    forwardWrites(this, 'occupiedHeatingSetpoint', buildSetpointCommand);
    forwardWrites(this, 'occupiedCoolingSetpoint', buildSetpointCommand);
    forwardWrites(this, 'systemMode', ({ modes, mode }, systemMode) => {
      const name = modes.find((candidate) => SYSTEM_MODES[candidate] === systemMode);
      return name && mode.buildCommand(name);
    });
  }

  /** `amount` is in tenths of a degree. */
  override setpointRaiseLower({ amount }: ThermostatCluster.SetpointRaiseLowerRequest) {
    return sendCommand(this, (thermostat) => {
      const setpoint = toCentidegrees(thermostat, thermostat.target.value);
      return setpoint === null
        ? undefined
        : buildSetpointCommand(thermostat, setpoint + amount * 10);
    });
  }
}

function chooseVariant({ modes }: Thermostat): keyof typeof VARIANTS {
  if (modes.includes('auto')) return 'auto';
  if (!modes.includes('heat')) return 'cooling';
  return modes.includes('cool') ? 'dual' : 'heating';
}

function buildLimits(thermostat: Thermostat, direction: 'Heat' | 'Cool') {
  const min = toCentidegrees(thermostat, thermostat.bounds.min);
  const max = toCentidegrees(thermostat, thermostat.bounds.max);
  return {
    [`absMin${direction}SetpointLimit`]: min,
    [`absMax${direction}SetpointLimit`]: max,
    [`min${direction}SetpointLimit`]: min,
    [`max${direction}SetpointLimit`]: max,
  };
}

export function describeThermostat(thermostat: Thermostat): EndpointDescription {
  const { bounds, target, mode, currentTemperature = null } = thermostat;
  const variant = chooseVariant(thermostat);
  const { features, sequence } = VARIANTS[variant];
  const canHeat = variant !== 'cooling';
  const canCool = variant !== 'heating';
  const boundedTarget = clampNumber(target.value ?? bounds.min, bounds.min, bounds.max);
  const setpoint = toCentidegrees(thermostat, boundedTarget);
  return {
    key: `${variant}-thermostat`,
    createType: () => ThermostatDevice.with(BridgedThermostatServer.with(...features)),
    fixedState: {
      thermostat: {
        controlSequenceOfOperation: sequence,
        ...(canHeat && buildLimits(thermostat, 'Heat')),
        ...(canCool && buildLimits(thermostat, 'Cool')),
        ...(variant === 'auto' && { minSetpointDeadBand: 0 }),
      },
    },
    state: {
      thermostat: {
        localTemperature: toCentidegrees(thermostat, currentTemperature),
        // Matter has no value for a maker's own mode, in which the device is running nevertheless.
        systemMode: SYSTEM_MODES[mode.value ?? (canHeat ? 'heat' : 'cool')],
        ...(canHeat && { occupiedHeatingSetpoint: setpoint }),
        ...(canCool && { occupiedCoolingSetpoint: setpoint }),
      },
    },
    isUnknown: target.value === null,
  };
}
