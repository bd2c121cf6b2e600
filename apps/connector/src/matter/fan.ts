import { FanControlServer } from '@matter/main/behaviors/fan-control';
import { FanControl } from '@matter/main/clusters/fan-control';
import { FanDevice } from '@matter/main/devices/fan';
import type { Command } from '../model/controls';
import type { Fan } from '../model/fan';
import { defineCommands } from './command-router';
import type { EndpointDescription } from './endpoint-description';
import { BridgedOnOffServer } from './on-off';

const { FanMode, FanModeSequence, AirflowDirection } = FanControl;
/** Each mode after the first covers a third of the speeds. */
const SPEED_MODES: number[] = [FanMode.Off, FanMode.Low, FanMode.Medium, FanMode.High];
const RUNNING_MODE_COUNT = SPEED_MODES.length - 1;

const { forwardWrites } = defineCommands('fan');

function getMaxSpeed({ speed }: Fan): number {
  return speed?.max ?? 1;
}

function buildSpeedCommand({ power, speed }: Fan, value: number): Command {
  return speed ? speed.buildCommand(value) : power.buildCommand(value > 0);
}

function buildModeCommand(fan: Fan, mode: number): Command {
  const index = SPEED_MODES.indexOf(mode);
  // A mode without a speed, such as On, resumes the previous speed.
  if (index <= 0) return fan.power.buildCommand(index < 0);
  const speed = Math.floor((getMaxSpeed(fan) * index) / RUNNING_MODE_COUNT);
  return buildSpeedCommand(fan, Math.max(1, speed));
}

class BridgedFanServer extends FanControlServer.with('MultiSpeed', 'AirflowDirection') {
  override initialize() {
    forwardWrites(this, 'fanMode', buildModeCommand);
    forwardWrites(this, 'speedSetting', buildSpeedCommand);
    forwardWrites(this, 'percentSetting', (fan, percent) =>
      buildSpeedCommand(fan, Math.ceil((getMaxSpeed(fan) * percent) / 100)),
    );
    forwardWrites(this, 'airflowDirection', ({ isReversed }, direction) =>
      isReversed?.buildCommand(Boolean(direction)),
    );
  }
}

export function describeFan(fan: Fan): EndpointDescription {
  const { power, isReversed } = fan;
  const speedMax = getMaxSpeed(fan);
  const speed = power.value ? (fan.speed?.value ?? speedMax) : 0;
  const percent = Math.floor((100 * speed) / speedMax);
  const direction = isReversed?.value ? AirflowDirection.Reverse : AirflowDirection.Forward;
  return {
    key: isReversed ? 'reversible-fan' : 'fan',
    createType: () =>
      FanDevice.with(
        BridgedOnOffServer.with(),
        isReversed ? BridgedFanServer : BridgedFanServer.with('MultiSpeed'),
      ),
    fixedState: {
      fanControl: {
        speedMax,
        fanModeSequence: speedMax > 1 ? FanModeSequence.OffLowMedHigh : FanModeSequence.OffHigh,
      },
    },
    state: {
      onOff: { onOff: power.value ?? undefined },
      fanControl: {
        fanMode: SPEED_MODES[Math.ceil((RUNNING_MODE_COUNT * speed) / speedMax)],
        percentSetting: percent,
        percentCurrent: percent,
        speedSetting: speed,
        speedCurrent: speed,
        airflowDirection: isReversed && direction,
      },
    },
    isUnknown: power.value === null,
  };
}
