import { DoorLockServer } from '@matter/main/behaviors/door-lock';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { DoorLockDevice } from '@matter/main/devices/door-lock';
import type { Lock } from '../model/device-model';
import { defineCommands, refuseCommand } from './command-router';
import type { EndpointDescription } from './endpoint-description';

const LOCK_STATES = {
  locked: DoorLock.LockState.Locked,
  unlocked: DoorLock.LockState.Unlocked,
  jammed: DoorLock.LockState.NotFullyLocked,
};

const { sendCommand } = defineCommands('lock');

class BridgedLockServer extends DoorLockServer {
  override lockDoor() {
    return sendCommand(this, ({ state }) => state.buildCommand('locked'));
  }

  override unlockDoor() {
    return sendCommand(this, ({ state }) => state.buildCommand('unlocked'));
  }

  /** A timer in this process could not guarantee that the door locks again. */
  override unlockWithTimeout() {
    return refuseCommand();
  }
}

export function describeLock({ state: { value } }: Lock): EndpointDescription {
  return {
    key: 'lock',
    createType: () => DoorLockDevice.with(BridgedLockServer),
    fixedState: {
      doorLock: {
        lockType: DoorLock.LockType.Other,
        operatingMode: DoorLock.OperatingMode.Normal,
        actuatorEnabled: true,
      },
    },
    state: { doorLock: { lockState: value && LOCK_STATES[value] } },
  };
}
