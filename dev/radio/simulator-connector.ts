import { base64 } from '@scure/base';
import { hasNamePrefix } from '@sdc/mobile/src/services/device-connector/name-prefix';
import {
  ExclusiveRadio,
  type RadioOperation,
} from '@sdc/mobile/src/services/device-connector/radio-operation';
import { getRandomBytes } from '@sdc/mobile/src/services/random-bytes';
import {
  getRequestTimeoutMs,
  openSecureSession,
  ProvisioningError,
  TIMEOUTS_MS,
  type DeviceConnector,
  type ProvisioningTransport,
} from '@sdc/provisioning';
import { SIMULATOR_PATH, type RadioResponses } from '../simulator/http/simulator-contract';

/** A phone's radio, over HTTP: the simulator is at the same origin as the selected server. */
export function createSimulatorConnector(getServerUrl: () => string | null): DeviceConnector {
  const radio = new ExclusiveRadio();
  let lastDisconnection: Promise<unknown> = Promise.resolve();

  async function callSimulator<Route extends keyof RadioResponses>(route: Route, body: object) {
    const response = await fetch(`${getServerUrl() ?? ''}${SIMULATOR_PATH}/radio/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`Simulator error: route=${route}, status=${response.status}`);
    return (await response.json()) as RadioResponses[Route];
  }

  function createTransport(connectionId: string, operation: RadioOperation): ProvisioningTransport {
    // If this request fails, the simulator closes the link, and the next request reports that.
    callSimulator('hold', { connectionId }).catch(() => undefined);
    return {
      sendRequest: (endpoint, request) =>
        operation.runCall(
          endpoint,
          async () => {
            const body = { connectionId, endpoint, data: base64.encode(request) };
            const { data } = await callSimulator('request', body);
            if (data === null) throw new Error(`Radio link closed: endpoint=${endpoint}`);
            return base64.decode(data);
          },
          { timeoutMs: getRequestTimeoutMs(endpoint) },
        ),
      async close() {
        operation.close();
        await lastDisconnection;
      },
    };
  }

  return {
    async searchDevices(prefix, signal) {
      const operation = radio.startOperation(() => undefined);
      // A board advertises again only after its link has closed.
      await lastDisconnection;
      const { deviceNames } = await operation.runAbortableTask(signal, () =>
        operation.runCall('search', () => callSimulator('search', {})),
      );
      return deviceNames.filter((name) => hasNamePrefix(name, prefix)).map((name) => ({ name }));
    },

    openSession(target, signal) {
      const { name, transport, pop } = target;
      const joinedHotspot = target.isHotspotJoined ? { pop } : undefined;
      const connectionId = base64.encode(getRandomBytes(12));
      const operation = radio.startOperation(() => {
        lastDisconnection = callSimulator('disconnect', { connectionId }).catch(() => undefined);
      });
      return operation.runAbortableTask(signal, async () => {
        const { isOpen } = await operation.runCall(
          `connect(${name})`,
          () => callSimulator('connect', { connectionId, name, transport, joinedHotspot }),
          { timeoutMs: TIMEOUTS_MS.connect, timeoutErrorCode: 'connection_timeout' },
        );
        if (!isOpen) {
          const message = `No such device: deviceName=${name}, transport=${transport}`;
          throw new ProvisioningError('device_not_found', message);
        }
        return openSecureSession(createTransport(connectionId, operation), {
          target,
          getRandomBytes,
        });
      });
    },

    requiresUserGesture: () => false,
    blocksServerAccess: (transport) => transport === 'softap',
  };
}
