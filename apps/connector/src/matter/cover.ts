import { WindowCoveringServer } from '@matter/main/behaviors/window-covering';
import type { WindowCovering } from '@matter/main/clusters/window-covering';
import { WindowCoveringDevice } from '@matter/main/devices/window-covering';
import type { Cover } from '../model/device-model';
import { defineCommands, refuseCommand } from './command-router';
import type { EndpointDescription } from './endpoint-description';

const { sendCommand } = defineCommands('cover');

/** The commands are overridden instead of `handleMovement`, whose rejection stops the bridge. */
class BridgedCoverServer extends WindowCoveringServer.with('Lift', 'PositionAwareLift') {
  override upOrOpen() {
    return this.sendPosition(100);
  }

  override downOrClose() {
    return this.sendPosition(0);
  }

  override goToLiftPercentage(request: WindowCovering.GoToLiftPercentageRequest) {
    return this.sendPosition(100 - request.liftPercent100thsValue / 100);
  }

  override stopMotion() {
    return refuseCommand();
  }

  private sendPosition(percent: number) {
    return sendCommand(this, ({ openPercent }) => openPercent.buildCommand(percent));
  }
}

/** A garage door has no endpoint: as a window covering, "open the blinds" would open it. */
export function describeCover(cover: Cover): EndpointDescription | undefined {
  if (cover.isGarageDoor) return undefined;
  const { value } = cover.openPercent;
  const lift = value === null ? null : (100 - value) * 100;
  return {
    key: 'cover',
    createType: () => WindowCoveringDevice.with(BridgedCoverServer),
    state: {
      windowCovering: {
        currentPositionLiftPercent100ths: lift,
        targetPositionLiftPercent100ths: lift,
      },
    },
  };
}
