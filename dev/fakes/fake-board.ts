import {
  create,
  fromBinary,
  toBinary,
  type DescMessage,
  type MessageInitShape,
} from '@bufbuild/protobuf';
import type { DeviceCapabilities, DeviceEndpoint, SecureSession } from '@sdc/provisioning';
import { MappingMessageSchema } from '@sdc/provisioning/messages/user-mapping_pb';
import { ConfigMessageSchema, StationState } from '@sdc/provisioning/messages/wifi-config_pb';
import { ControlMessageSchema } from '@sdc/provisioning/messages/wifi-control_pb';
import { ScanMessageSchema, WifiAuthMode } from '@sdc/provisioning/messages/wifi-scan_pb';
import { decodeUtf8, encodeUtf8 } from '@sdc/provisioning/utf8';

/** A fake board joins a network with any other password. */
export const WRONG_WIFI_PASSWORD = 'wrong-password';

const CAPABILITIES: DeviceCapabilities = {
  securityVersion: 1,
  securityPatchVersion: 0,
  requiresPop: true,
  canScanWifi: true,
  canResetWifi: false,
  requiresClaim: false,
  associationMethod: 'secret',
};

const ACCESS_POINTS = [
  { ssid: encodeUtf8('Home'), rssi: -45, channel: 6, authMode: WifiAuthMode.WPA2 },
  { ssid: encodeUtf8('Garden'), rssi: -67, channel: 1, authMode: WifiAuthMode.WPA2 },
  { ssid: encodeUtf8('Cafe'), rssi: -82, channel: 11, authMode: WifiAuthMode.OPEN },
];

function encodeMessage<Schema extends DescMessage>(
  schema: Schema,
  fields: MessageInitShape<Schema>,
) {
  return toBinary(schema, create(schema, fields));
}

function answerScanRequest(request: Uint8Array): MessageInitShape<typeof ScanMessageSchema> {
  switch (fromBinary(ScanMessageSchema, request).payload.case) {
    case 'startRequest':
      return { payload: { case: 'startResponse', value: {} } };
    case 'statusRequest':
      return { payload: { case: 'statusResponse', value: { resultCount: ACCESS_POINTS.length } } };
    default:
      return { payload: { case: 'resultResponse', value: { entries: ACCESS_POINTS } } };
  }
}

/** Answers the plaintext messages of one provisioning, with no radio and no handshake. */
export function openFakeBoardSession(nodeId: string): SecureSession {
  let stationState = StationState.DISCONNECTED;

  function answerConfigRequest(request: Uint8Array): MessageInitShape<typeof ConfigMessageSchema> {
    const { payload } = fromBinary(ConfigMessageSchema, request);
    switch (payload.case) {
      case 'setRequest':
        stationState =
          decodeUtf8(payload.value.passphrase) === WRONG_WIFI_PASSWORD
            ? StationState.CONNECTION_FAILED
            : StationState.CONNECTED;
        return { payload: { case: 'setResponse', value: {} } };
      case 'applyRequest':
        return { payload: { case: 'applyResponse', value: {} } };
      default:
        return { payload: { case: 'statusResponse', value: { stationState } } };
    }
  }

  function answerRequest(endpoint: DeviceEndpoint, request: Uint8Array): Uint8Array {
    switch (endpoint) {
      case 'prov-scan':
        return encodeMessage(ScanMessageSchema, answerScanRequest(request));
      case 'prov-config':
        return encodeMessage(ConfigMessageSchema, answerConfigRequest(request));
      case 'prov-ctrl':
        return encodeMessage(ControlMessageSchema, {
          payload: { case: 'resetResponse', value: {} },
        });
      case 'cloud_user_assoc':
        return encodeMessage(MappingMessageSchema, {
          payload: { case: 'response', value: { nodeId } },
        });
      default:
        throw new Error(`The fake board has no such endpoint: endpoint=${endpoint}`);
    }
  }

  return {
    capabilities: CAPABILITIES,
    sendRequest: (endpoint, request) => Promise.resolve(answerRequest(endpoint, request)),
    close: () => Promise.resolve(),
  };
}
