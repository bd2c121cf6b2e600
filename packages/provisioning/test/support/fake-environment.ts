import { randomBytes } from 'node:crypto';
import { ApiError } from '@sdc/contracts';
import { vi } from 'vitest';
import { ProvisioningError } from '../../src';
import { POP } from './fake-device';

export const CERTIFICATE_RESPONSE = { certificate: 'C'.repeat(500), mqtt_host: 'mqtt.example.com' };
export const CLOSE_MS = 100;

export function buildApiError(code) {
  return new ApiError(null, { code, message: 'Refused', detail: `code=${code}` });
}

function waitForDelay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The radio, the server and the phone's storage around a set of fake devices. */
export class FakeEnvironment {
  isPhoneOnline = true;
  claimProblems = [];
  connectedDevices = new Set();
  maxConnectionCount = 0;
  associationsById = new Map();
  storedAssociations = new Map();
  storedClaims = new Map();

  constructor(devices) {
    this.devices = devices;
    this.connector = {
      openSession: vi.fn(async (target) => this.openSession(target)),
      clearCachedDevice: vi.fn(),
      requiresUserGesture: () => false,
      blocksServerAccess: (transport) => transport === 'softap',
    };
    this.backend = this.createBackend();
    this.dependencies = {
      userId: 'user-1',
      connector: this.connector,
      backend: this.backend,
      associationStore: {
        listAssociations: async () => [...this.storedAssociations.values()],
        saveAssociation: async (entry) => void this.storedAssociations.set(entry.nodeId, entry),
        removeAssociation: async (nodeId) => void this.storedAssociations.delete(nodeId),
      },
      claimStore: {
        listClaims: async () => [...this.storedClaims.values()],
        saveClaim: async (claim) => void this.storedClaims.set(claim.nodeId, claim),
        removeClaim: async (nodeId) => void this.storedClaims.delete(nodeId),
      },
      getRandomBytes: randomBytes,
      getTimeZone: () => 'Europe/Berlin',
      trackEvent: vi.fn(),
    };
  }

  get isServerReachable() {
    const isOnHotspot = [...this.connectedDevices].some(({ transport }) => transport === 'softap');
    return this.isPhoneOnline && !isOnHotspot;
  }

  openSession({ name, pop }) {
    const device = this.devices.find((entry) => entry.name === name && entry.isAdvertising);
    if (!device) throw new ProvisioningError('device_not_found', `name=${name}`);
    if (device.requiresPop && pop !== POP) {
      const code = pop === null ? 'pop_required' : 'handshake_failed';
      throw new ProvisioningError(code, `name=${name}`);
    }
    this.lastDevice = device;
    this.connectedDevices.add(device);
    this.maxConnectionCount = Math.max(this.maxConnectionCount, this.connectedDevices.size);
    const { canScanWifi, requiresClaim, associationMethod } = device;
    return {
      capabilities: { canScanWifi, requiresClaim, associationMethod },
      sendRequest: (endpoint, request) => device.handleRequest(endpoint, request),
      close: () => waitForDelay(CLOSE_MS).then(() => void this.connectedDevices.delete(device)),
    };
  }

  listSubmittedSettings() {
    return [...this.associationsById.values()].flatMap(({ settings }) => settings ?? []);
  }

  findDevice(nodeId) {
    return this.devices.find((device) => device.nodeId === nodeId);
  }

  getAssociation(id) {
    const { nodeId, secretKey, signature, isExpired } = this.associationsById.get(id);
    const device = this.findDevice(nodeId);
    const isSecretReported = secretKey && device.isOnline && device.mapping.secretKey === secretKey;
    if (isExpired) return { id, status: 'expired' };
    if (!signature && !isSecretReported) return { id, status: 'pending' };
    return { id, status: device.hasOtherOwner ? 'conflict' : 'confirmed' };
  }

  createBackend() {
    const routes = {
      getClaimReadiness: () => ({ mqttHost: 'host', mqttPort: 443, problems: this.claimProblems }),
      initiateClaim: () => ({ node_id: this.lastDevice.nodeId }),
      verifyClaim: () => CERTIFICATE_RESPONSE,
      createAssociation: ({ body }) => {
        const id = `association-${this.associationsById.size}`;
        this.associationsById.set(id, { ...body });
        const isNodeKnown = this.findDevice(body.nodeId)?.isNodeKnown;
        return { ...this.getAssociation(id), challenge: id, isNodeKnown };
      },
      submitChallengeResponse: ({ params: { id }, body }) => {
        const association = this.associationsById.get(id);
        const isValid = body.signature === Buffer.from(id).toString('hex');
        if (!isValid || association.signature || !this.findDevice(body.nodeId).isNodeKnown) {
          throw buildApiError('forbidden');
        }
        Object.assign(association, body);
        return this.getAssociation(id);
      },
      getAssociation: ({ params }) => this.getAssociation(params.id),
      getNode: ({ params: { nodeId } }) => ({
        id: nodeId,
        fwVersion: '1.10',
        online: this.findDevice(nodeId).isOnline,
        devices: [],
        services: [],
        secondaryUserIds: [],
        ...this.findDevice(nodeId).nodeFields,
      }),
      removeNode: () => undefined,
    };
    const methods = Object.entries(routes).map(([name, handleRoute]) => [
      name,
      vi.fn(async (input) => {
        if (!this.isServerReachable) throw buildApiError('server_unreachable');
        return handleRoute(input);
      }),
    ]);
    return {
      ...Object.fromEntries(methods),
      waitUntilReachable: async (signal) => {
        while (!this.isServerReachable && !signal.aborted) await waitForDelay(1_000);
      },
    };
  }
}
