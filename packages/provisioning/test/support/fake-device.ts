import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ProvisioningError } from '../../src';
import { ChallengeMessageSchema } from '../../src/messages/challenge_pb';
import { ClaimMessageSchema, ClaimMessageType } from '../../src/messages/claim_pb';
import { Status } from '../../src/messages/status_pb';
import { MappingMessageSchema } from '../../src/messages/user-mapping_pb';
import {
  ConfigMessageSchema,
  FailureReason,
  StationState,
} from '../../src/messages/wifi-config_pb';
import { ControlMessageSchema } from '../../src/messages/wifi-control_pb';
import { ScanMessageSchema } from '../../src/messages/wifi-scan_pb';

export const POP = 'c0de4242';
export const WIFI_SSID = 'Workshop';
export const WIFI_PASSWORD = 'correct horse';
const WIFI_JOIN_MS = 2_500;
const MQTT_CONNECT_MS = 8_000;
export const CSR = 'R'.repeat(450);

const SCHEMA_BY_ENDPOINT = {
  'prov-scan': ScanMessageSchema,
  'prov-config': ConfigMessageSchema,
  'prov-ctrl': ControlMessageSchema,
  cloud_user_assoc: MappingMessageSchema,
  rmaker_claim: ClaimMessageSchema,
  ch_resp: ChallengeMessageSchema,
};

/** Firmware above the security layer. Tests change its public fields to inject faults. */
export class FakeDevice {
  name = 'PROV_000001';
  transport = 'ble';
  requiresPop = true;
  canScanWifi = true;
  requiresClaim = false;
  associationMethod = 'secret';
  hasControlEndpoint = true;
  csrBody = { csr: CSR, send_mqtt_host: true };
  isPowered = true;
  isNodeKnown = true;
  hasOtherOwner = false;
  routerPassword = WIFI_PASSWORD;
  wifiJoinMs = WIFI_JOIN_MS;
  mqttConnectMs = MQTT_CONNECT_MS;
  ssids = [WIFI_SSID, 'Attic', 'Garage', 'Guests', 'Office', 'Porch'];
  /** `{ requestIndex | requestName, kind: 'dropRequest' | 'dropResponse' | 'hang' }`; fires once. */
  fault = null;

  requestNames = [];
  wifiStatus = { stationState: StationState.CONNECTING };
  acceptsCredentials = true;
  credentials = null;
  mapping = null;
  certificateJson = '';
  csrOffset = 0;
  isOnline = false;

  constructor(overrides = {}) {
    Object.assign(this, overrides);
    this.nodeId ??= `node-${this.name}`;
  }

  get target() {
    return { name: this.name, transport: this.transport, pop: POP };
  }

  get isAdvertising() {
    return this.isPowered && this.wifiStatus.stationState !== StationState.CONNECTED;
  }

  async handleRequest(endpoint, bytes) {
    const schema = SCHEMA_BY_ENDPOINT[endpoint];
    const request = fromBinary(schema, bytes);
    const requestName = `${endpoint}/${request.payload.case}`;
    const faultKind = this.takeFault(requestName);
    this.requestNames.push(requestName);
    const linkError = new ProvisioningError('connection_lost', `Link lost: request=${requestName}`);
    if (faultKind === 'hang') return new Promise(() => {});
    if (faultKind === 'dropRequest') throw linkError;
    if (endpoint === 'prov-ctrl' && !this.hasControlEndpoint) throw linkError;
    const value = this.buildResponse(requestName, request.type, request.payload.value);
    if (faultKind === 'dropResponse') throw linkError;
    const payload = { case: request.payload.case.replace('equest', 'esponse'), value };
    return toBinary(schema, create(schema, { type: request.type + 1, payload }));
  }

  takeFault(requestName) {
    const { fault } = this;
    if (fault?.requestName !== requestName && fault?.requestIndex !== this.requestNames.length) {
      return null;
    }
    this.fault = null;
    return fault.kind;
  }

  buildResponse(requestName, type, request) {
    switch (requestName) {
      case 'prov-scan/startRequest':
        if (this.acceptsCredentials) return {};
        throw new ProvisioningError('connection_lost', 'Scan blocked by stored credentials');
      case 'prov-scan/statusRequest':
        return { isFinished: true, resultCount: this.ssids.length };
      case 'prov-scan/resultRequest':
        return {
          entries: this.ssids
            .map((ssid, index) => ({ ssid: Buffer.from(ssid), rssi: -40 - index, authMode: 3 }))
            .slice(request.startIndex, request.startIndex + request.count),
        };
      case 'prov-config/statusRequest':
        return this.wifiStatus;
      case 'prov-config/setRequest':
        this.credentials = request;
        return {};
      case 'prov-config/applyRequest':
        if (!this.acceptsCredentials) return { status: Status.INTERNAL_ERROR };
        this.acceptsCredentials = false;
        this.wifiStatus = { stationState: StationState.CONNECTING };
        setTimeout(() => this.finishWifiJoin(), this.wifiJoinMs);
        return {};
      case 'prov-ctrl/resetRequest':
        this.acceptsCredentials = true;
        return {};
      case 'cloud_user_assoc/request':
        this.mapping = request;
        return { nodeId: this.nodeId };
      case 'ch_resp/request':
        return { nodeId: this.nodeId, signature: request.challenge };
      default:
        return { fragment: this.buildClaimFragment(type, request) };
    }
  }

  buildClaimFragment(type, { offset, data }) {
    if (this.certificateJson.endsWith('}')) throw new Error('Claim state was already freed');
    if (type === ClaimMessageType.START_REQUEST) {
      this.csrOffset = 0;
      const body = Buffer.from('{"mac_addr":"02AABBCCDDEE","platform":"esp32"}');
      return { data: body, totalLength: body.length };
    }
    if (type === ClaimMessageType.INIT_REQUEST) {
      const body = Buffer.from(JSON.stringify(this.csrBody));
      const start = this.csrOffset;
      this.csrOffset += 200;
      return {
        offset: start,
        data: body.subarray(start, this.csrOffset),
        totalLength: body.length,
      };
    }
    this.certificateJson = this.certificateJson.slice(0, offset) + Buffer.from(data).toString();
    return {};
  }

  finishWifiJoin() {
    const isFound = this.ssids.includes(Buffer.from(this.credentials.ssid).toString());
    if (isFound && Buffer.from(this.credentials.passphrase).toString() === this.routerPassword) {
      this.wifiStatus = { stationState: StationState.CONNECTED };
      setTimeout(() => (this.isOnline = true), this.mqttConnectMs);
      return;
    }
    const value = isFound ? FailureReason.AUTH_ERROR : FailureReason.NETWORK_NOT_FOUND;
    const detail = { case: 'failureReason', value };
    this.wifiStatus = { stationState: StationState.CONNECTION_FAILED, detail };
  }

  cyclePower() {
    this.requiresClaim &&= !this.certificateJson.endsWith('}');
  }
}
