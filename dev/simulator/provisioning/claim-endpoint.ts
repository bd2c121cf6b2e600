import type { MessageInitShape } from '@bufbuild/protobuf';
import {
  ClaimMessageSchema,
  ClaimMessageType,
  ClaimStatus,
  type ClaimFragment,
  type ClaimMessage,
  type ClaimMessage_ResponseSchema,
} from '@sdc/provisioning/messages/claim_pb';
import type { BoardContext } from '../board/board-context';
import { createCertificateRequest } from '../board/node-keys';
import { JsonReader } from '../node/json-reader';
import { createEndpointHandler, type EndpointHandler } from './endpoint-handler';

type ClaimResponse = MessageInitShape<typeof ClaimMessage_ResponseSchema>;

const FRAGMENT_BYTES = 200;
const MAX_PAYLOAD_BYTES = 3071;
/** Stands for Espressif's broker, which a node uses if the certificate has no `mqtt_host`. */
const DEFAULT_MQTT_HOST = 'mqtt.default-server.invalid';

class AssistedClaim {
  private state: 'idle' | 'started' | 'ended' = 'idle';
  private request?: { nodeId: string; privateKeyPem: string; body: Buffer; sentByteCount: number };
  private certificateBody = Buffer.alloc(0);

  constructor(private readonly context: BoardContext) {}

  async handleMessage({ type, payload }: ClaimMessage): Promise<ClaimResponse> {
    // The firmware frees its claim state but keeps the endpoint, so a board may crash here.
    if (this.state === 'ended') throw new Error(`Claim state was freed: messageType=${type}`);
    const fragment = payload.case === 'request' ? payload.value : undefined;
    switch (type) {
      case ClaimMessageType.START_REQUEST:
        return this.startClaim();
      case ClaimMessageType.INIT_REQUEST:
        return this.sendRequestFragment(fragment);
      case ClaimMessageType.VERIFY_REQUEST:
        return this.receiveCertificateFragment(fragment);
      default:
        // Abort is the only other request; RainMaker then stays stopped until a reboot.
        this.state = 'ended';
        return {};
    }
  }

  private startClaim(): ClaimResponse {
    this.state = 'started';
    this.request = undefined;
    const body = { mac_addr: this.context.flash.macAddress, platform: 'esp32' };
    const data = Buffer.from(JSON.stringify(body));
    return { fragment: { data, totalLength: data.length } };
  }

  private async sendRequestFragment(fragment: ClaimFragment | undefined): Promise<ClaimResponse> {
    if (this.state !== 'started') return { status: ClaimStatus.INVALID_STATE };
    if (!this.request) {
      const isComplete = fragment !== undefined && fragment.data.length === fragment.totalLength;
      const text = isComplete ? Buffer.from(fragment.data).toString() : '';
      const nodeId = JsonReader.parseText(text)?.getString('node_id');
      if (!nodeId) return { status: ClaimStatus.INVALID_PARAM };

      const { flash, clock, delays } = this.context;
      await clock.waitForDelay(delays.certificateRequestMs);
      const { csr, privateKeyPem } = await createCertificateRequest(nodeId, flash.firmware.keyType);
      const body = Buffer.from(JSON.stringify({ csr, send_mqtt_host: true }));
      this.request = { nodeId, privateKeyPem, body, sentByteCount: 0 };
    }
    const { body, sentByteCount: offset } = this.request;
    const data = body.subarray(offset, offset + FRAGMENT_BYTES);
    this.request.sentByteCount += data.length;
    return { fragment: { offset, data, totalLength: body.length } };
  }

  private receiveCertificateFragment(fragment: ClaimFragment | undefined): ClaimResponse {
    const { request } = this;
    if (!request || request.sentByteCount < request.body.length) {
      return { status: ClaimStatus.INVALID_STATE };
    }
    if (!fragment || fragment.offset > this.certificateBody.length) {
      return { status: ClaimStatus.INVALID_PARAM };
    }
    if (fragment.totalLength > MAX_PAYLOAD_BYTES) return { status: ClaimStatus.NO_MEMORY };

    const { offset, data, totalLength } = fragment;
    this.certificateBody = Buffer.concat([this.certificateBody.subarray(0, offset), data]);
    if (this.certificateBody.length < totalLength) return {};

    this.state = 'ended';
    const body = JsonReader.parseText(this.certificateBody.toString());
    const certificatePem = body?.getString('certificate');
    if (!certificatePem) return { status: ClaimStatus.INVALID_PARAM };
    this.context.flash.credentials = {
      nodeId: request.nodeId,
      privateKeyPem: request.privateKeyPem,
      certificatePem,
      mqttHost: body?.getString('mqtt_host') ?? DEFAULT_MQTT_HOST,
    };
    return {};
  }
}

export function createClaimEndpoint(context: BoardContext): EndpointHandler {
  const claim = new AssistedClaim(context);
  return createEndpointHandler(ClaimMessageSchema, async (request) => {
    const { status, fragment = {} } = await claim.handleMessage(request);
    return {
      // oxlint-disable-next-line typescript/no-unsafe-enum-assignment -- the enum omits abort, which the app never sends
      type: request.type + 1,
      payload: { case: 'response' as const, value: { status, fragment } },
    };
  });
}
