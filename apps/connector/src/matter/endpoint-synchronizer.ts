import { Endpoint } from '@matter/main';
import { BridgedDeviceBasicInformationServer } from '@matter/main/behaviors/bridged-device-basic-information';
import { isDeepStrictEqual } from 'node:util';
import { describeError } from '../errors';
import type { Home } from '../home/home';
import type { Logger } from '../logger';
import type { DeviceModel } from '../model/device-model';
import { describeEndpoints } from './describe-endpoints';
import type { EndpointDescription, EndpointState } from './endpoint-description';

const MAX_LABEL_BYTES = 32;

interface BridgedEndpoint extends Pick<EndpointDescription, 'fixedState'> {
  endpoint: Endpoint;
}

function truncateLabel(text: string): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(MAX_LABEL_BYTES)).read);
}

/** Later states take precedence, except for their undefined values. */
function mergeStates(...states: EndpointState[]): EndpointState {
  const mergedState: EndpointState = {};
  for (const [behaviorId, attributes] of states.flatMap((state) => Object.entries(state))) {
    const entries = Object.entries(attributes).filter(([, value]) => value !== undefined);
    mergedState[behaviorId] = { ...mergedState[behaviorId], ...Object.fromEntries(entries) };
  }
  return mergedState;
}

function buildState(device: DeviceModel, { label, state, isUnknown }: EndpointDescription) {
  const nodeLabel = truncateLabel(label ? `${device.displayName} ${label}` : device.displayName);
  const reachable = device.isAvailable && !isUnknown;
  return mergeStates(state, { bridgedDeviceBasicInformation: { nodeLabel, reachable } });
}

/** Keeps the endpoints of the aggregator equal to the home's devices, one update at a time. */
export class EndpointSynchronizer {
  private readonly endpointsByDeviceId = new Map<string, Map<string, BridgedEndpoint>>();
  private readonly scheduledDeviceIds = new Set<string>();
  private lastUpdate = Promise.resolve();

  constructor(
    private readonly home: Home,
    private readonly aggregator: Endpoint,
    private readonly logger: Logger,
  ) {}

  scheduleUpdate(deviceId: string): void {
    if (this.scheduledDeviceIds.has(deviceId)) return;
    this.scheduledDeviceIds.add(deviceId);
    this.lastUpdate = this.lastUpdate
      .then(() => this.updateDevice(deviceId))
      .catch((error: unknown) => {
        const name = JSON.stringify(this.home.devicesById.get(deviceId)?.displayName ?? deviceId);
        this.logger.error(`The Matter update of ${name} failed: ${describeError(error)}`);
      });
  }

  /** Never await it in a command handler: an update waits for the handler's transaction. */
  waitForUpdates(): Promise<void> {
    return this.lastUpdate;
  }

  private async updateDevice(deviceId: string): Promise<void> {
    this.scheduledDeviceIds.delete(deviceId);
    const device = this.home.devicesById.get(deviceId);
    const descriptions = device ? describeEndpoints(device) : [];
    const endpoints = this.endpointsByDeviceId.get(deviceId) ?? new Map<string, BridgedEndpoint>();
    for (const [key, { endpoint, fixedState }] of endpoints) {
      const description = descriptions.find((candidate) => candidate.key === key);
      if (description && isDeepStrictEqual(description.fixedState, fixedState)) continue;
      endpoints.delete(key);
      // Closing keeps the endpoint's number in storage.
      await (description ? endpoint.close() : endpoint.delete());
    }
    if (device === undefined) {
      this.endpointsByDeviceId.delete(deviceId);
      return;
    }

    this.endpointsByDeviceId.set(deviceId, endpoints);
    for (const description of descriptions) {
      const { key, fixedState } = description;
      const endpoint =
        endpoints.get(key)?.endpoint ?? (await this.addEndpoint(device, description));
      endpoints.set(key, { endpoint, fixedState });
      // A new endpoint needs it too, since stored attributes override the initial ones.
      await endpoint.set(buildState(device, description));
    }
  }

  private addEndpoint(device: DeviceModel, description: EndpointDescription): Promise<Endpoint> {
    const { key, createType, fixedState = {} } = description;
    return this.aggregator.add(
      new Endpoint(createType().with(BridgedDeviceBasicInformationServer), {
        ...mergeStates(fixedState, buildState(device, description)),
        id: `${device.id}-${key}`,
      }),
    );
  }
}
