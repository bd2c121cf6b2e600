import { fromBinary } from '@bufbuild/protobuf';
import type { DeviceEndpoint, ProvisioningTransport } from '@sdc/provisioning/device-connector';
import { ConfigMessageSchema } from '@sdc/provisioning/messages/wifi-config_pb';
import type { SessionCipher } from '@sdc/provisioning/security/ciphers';
import { once } from 'node:events';
import type { BoardContext } from '../board/board-context';
import type { EndpointHandler } from './endpoint-handler';
import type { FaultStep } from './fault-injector';
import { createSessionEndpoint } from './session-endpoint';

/** The size of a GATT value on NimBLE, and of an HTTP body on the hotspot. */
const MAX_MESSAGE_BYTES = { ble: 512, softap: 4096 };

const STEP_BY_ENDPOINT = {
  'proto-ver': 'version',
  'prov-session': 'handshake',
  'prov-scan': 'scan',
  'prov-ctrl': 'reset',
  rmaker_claim: 'claim',
  cloud_user_assoc: 'association',
  ch_resp: 'association',
} as const;

function getFaultStep(endpoint: DeviceEndpoint, plaintext: Uint8Array): FaultStep {
  if (endpoint !== 'prov-config') return STEP_BY_ENDPOINT[endpoint];
  const { payload } = fromBinary(ConfigMessageSchema, plaintext);
  if (payload.case === 'setRequest') return 'credentials';
  return payload.case === 'applyRequest' ? 'apply' : 'status';
}

/** One Bluetooth or hotspot link with its session. Any failed request closes it. */
export class RadioConnection implements ProvisioningTransport {
  private readonly closure = new AbortController();
  readonly closed = once(this.closure.signal, 'abort');
  private readonly handlers: Map<DeviceEndpoint, EndpointHandler>;
  private cipher?: SessionCipher;

  constructor(
    private readonly context: BoardContext,
    serviceHandlers: Map<DeviceEndpoint, EndpointHandler>,
    onHandshakeFailure: () => void,
  ) {
    const sessionHandler = createSessionEndpoint(context, {
      onSuccess: (cipher) => (this.cipher = cipher),
      onFailure: onHandshakeFailure,
    });
    this.handlers = new Map(serviceHandlers).set('prov-session', sessionHandler);
  }

  get isOpen(): boolean {
    return !this.closure.signal.aborted;
  }

  /** The names of the board's GATT characteristics. */
  listEndpoints(): DeviceEndpoint[] {
    return [...this.handlers.keys()];
  }

  async sendRequest(endpoint: DeviceEndpoint, request: Uint8Array): Promise<Uint8Array> {
    try {
      const response = await Promise.race([this.processRequest(endpoint, request), this.closed]);
      if (response instanceof Uint8Array) return response;
      throw new Error(`Radio link closed: endpoint=${endpoint}`);
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  close(): Promise<void> {
    this.closure.abort();
    return Promise.resolve();
  }

  /** Resolves with undefined if the link is to close without a response. */
  private async processRequest(endpoint: DeviceEndpoint, request: Uint8Array) {
    const { clock, delays, faults, flash } = this.context;
    await clock.waitForDelay(delays.radioExchangeMs);
    if (!this.isOpen) return undefined;
    this.checkLength(endpoint, request);

    const handleRequest = this.handlers.get(endpoint);
    if (!handleRequest) throw new Error(`Unknown endpoint: endpoint=${endpoint}`);
    const cipher = this.getCipher(endpoint);
    const plaintext = cipher ? cipher.decrypt(request) : request;

    const step = getFaultStep(endpoint, plaintext);
    const isBeforeApply = step === 'status' && !flash.nvs.wifi;
    const fault = isBeforeApply ? undefined : faults.takeFault(step);
    if (fault === 'noResponse') await this.closed;
    if (fault === 'responseLost') await handleRequest(plaintext);
    if (fault) return undefined;

    const responsePlaintext = await handleRequest(plaintext);
    const response = cipher ? cipher.encrypt(responsePlaintext) : responsePlaintext;
    this.checkLength(endpoint, response);
    return response;
  }

  private getCipher(endpoint: DeviceEndpoint): SessionCipher | undefined {
    if (endpoint === 'proto-ver' || endpoint === 'prov-session') return undefined;
    if (!this.cipher) throw new Error(`Request before the handshake: endpoint=${endpoint}`);
    return this.cipher;
  }

  private checkLength(endpoint: DeviceEndpoint, { length }: Uint8Array): void {
    if (length === 0 || length > MAX_MESSAGE_BYTES[this.context.flash.transport]) {
      throw new Error(`Invalid message length: endpoint=${endpoint}, length=${length}`);
    }
  }
}
