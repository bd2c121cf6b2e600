import type { ApiClient, WriteResult } from '@sdc/contracts';
import type { Command } from '../model/controls';
import type { DeviceModel } from '../model/device-model';

export const MAX_COMMAND_DELAY_MS = 2000;

type DeviceAddress = Pick<DeviceModel, 'id' | 'nodeId' | 'deviceName'>;

interface CommandRequest {
  command: Command;
  receivedAtMs: number;
  isStarted: boolean;
}

export function assertAccepted({ results }: { results: WriteResult[] }): void {
  const refusal = results.find((result) => 'error' in result);
  if (refusal) throw new Error(refusal.error.detail);
}

function hasSameParams(first: Command, second: Command): boolean {
  return (
    first.length === second.length &&
    first.every(({ param }, index) => param === second[index]?.param)
  );
}

/** Sends each command as one write group, and those of one device in order. It never retries. */
export class CommandSender {
  private readonly lastRequests = new Map<string, [CommandRequest, Promise<void>]>();

  constructor(private readonly api: Pick<ApiClient, 'createWriteGroup'>) {}

  sendCommand(device: DeviceAddress, command: Command): Promise<void> {
    const request = { command, receivedAtMs: Date.now(), isStarted: false };
    const [lastRequest, lastResult = Promise.resolve()] = this.lastRequests.get(device.id) ?? [];
    // Only the last value of a burst is sent, which saves the firmware's publish budget. Other
    // commands are not merged: a light stays on if one message has a brightness and Power=false.
    if (lastRequest?.isStarted === false && hasSameParams(lastRequest.command, command)) {
      Object.assign(lastRequest, request);
      return lastResult;
    }

    const startRequest = () => this.sendRequest(device, request);
    const result = lastResult.then(startRequest, startRequest).finally(() => {
      if (this.lastRequests.get(device.id)?.[0] === request) this.lastRequests.delete(device.id);
    });
    this.lastRequests.set(device.id, [request, result]);
    return result;
  }

  private async sendRequest({ nodeId, deviceName }: DeviceAddress, request: CommandRequest) {
    request.isStarted = true;
    const delayMs = Date.now() - request.receivedAtMs;
    if (delayMs > MAX_COMMAND_DELAY_MS) {
      throw new Error(`The previous command took too long: delayMs=${delayMs}`);
    }
    const writes = request.command.map((change) => ({ nodeId, deviceName, ...change }));
    assertAccepted(await this.api.createWriteGroup({ body: { writes } }));
  }
}
