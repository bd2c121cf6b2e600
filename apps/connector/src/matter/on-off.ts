import { OnOffServer } from '@matter/main/behaviors/on-off';
import { OnOffPlugInUnitDevice } from '@matter/main/devices/on-off-plug-in-unit';
import type { Switch } from '../model/device-model';
import { defineCommands, refuseCommand } from './command-router';
import type { EndpointDescription } from './endpoint-description';

const { sendCommand } = defineCommands('switch', 'light', 'fan');

export class BridgedOnOffServer extends OnOffServer.with('Lighting') {
  override on() {
    return sendCommand(this, ({ power }) => power.buildCommand(true));
  }

  override off() {
    return sendCommand(this, ({ power }) => power.buildCommand(false));
  }

  /** A timer in this process could not guarantee that a pump or heater is switched off again. */
  override onWithTimedOff() {
    return refuseCommand();
  }
}

export function describePlug({ power, label }: Switch): EndpointDescription {
  return {
    key: 'plug',
    label,
    createType: () => OnOffPlugInUnitDevice.with(BridgedOnOffServer),
    state: { onOff: { onOff: power.value ?? undefined } },
    isUnknown: power.value === null,
  };
}
