import type { MessageInitShape } from '@bufbuild/protobuf';
import { Status } from '@sdc/provisioning/messages/status_pb';
import {
  ConfigMessageSchema,
  ConfigMessageType,
  FailureReason,
  StationState,
  type ConfigMessage_StatusResponseSchema,
} from '@sdc/provisioning/messages/wifi-config_pb';
import {
  ControlMessageSchema,
  ControlMessageType,
} from '@sdc/provisioning/messages/wifi-control_pb';
import {
  createEndpointHandler,
  throwUnexpectedPayload,
  type EndpointHandler,
} from './endpoint-handler';
import type { StationStatus, WifiCredentials, WifiStation } from './wifi-station';

type ConfigResponse = MessageInitShape<typeof ConfigMessageSchema>;

const MAX_SSID_BYTES = 32;
const MAX_PASSPHRASE_BYTES = 63;
const FAILURE_REASONS = {
  authentication: FailureReason.AUTH_ERROR,
  networkNotFound: FailureReason.NETWORK_NOT_FOUND,
};

function encodeStatus(
  status: StationStatus,
): MessageInitShape<typeof ConfigMessage_StatusResponseSchema> {
  switch (status.state) {
    case 'connecting': {
      const { remainingAttemptCount } = status;
      return {
        stationState: StationState.CONNECTING,
        detail: remainingAttemptCount
          ? { case: 'failedAttempt', value: { remainingAttemptCount } }
          : undefined,
      };
    }
    case 'connected': {
      const { ssid, authMode, channel } = status.network;
      const value = { ipAddress: '192.0.2.50', ssid: Buffer.from(ssid), authMode, channel };
      return { stationState: StationState.CONNECTED, detail: { case: 'connection', value } };
    }
    case 'failed':
      return {
        stationState: StationState.CONNECTION_FAILED,
        detail: { case: 'failureReason', value: FAILURE_REASONS[status.reason] },
      };
  }
}

export function createConfigEndpoint(
  station: WifiStation,
  onConnectionReported: () => void,
): EndpointHandler {
  let credentials: WifiCredentials | undefined;

  function setCredentials(ssid: Uint8Array, passphrase: Uint8Array): Status {
    if (ssid.length > MAX_SSID_BYTES || passphrase.length > MAX_PASSPHRASE_BYTES) {
      return Status.INVALID_ARGUMENT;
    }
    credentials = {
      ssid: Buffer.from(ssid).toString(),
      password: Buffer.from(passphrase).toString(),
    };
    return Status.SUCCESS;
  }

  function applyCredentials(): Status {
    const isApplied = credentials !== undefined && station.applyCredentials(credentials);
    credentials = undefined;
    return isApplied ? Status.SUCCESS : Status.INTERNAL_ERROR;
  }

  return createEndpointHandler(ConfigMessageSchema, ({ payload }): ConfigResponse => {
    switch (payload.case) {
      case 'statusRequest':
        if (station.status.state === 'connected') onConnectionReported();
        return {
          type: ConfigMessageType.STATUS_RESPONSE,
          payload: { case: 'statusResponse', value: encodeStatus(station.status) },
        };
      case 'setRequest': {
        const status = setCredentials(payload.value.ssid, payload.value.passphrase);
        return {
          type: ConfigMessageType.SET_RESPONSE,
          payload: { case: 'setResponse', value: { status } },
        };
      }
      case 'applyRequest':
        return {
          type: ConfigMessageType.APPLY_RESPONSE,
          payload: { case: 'applyResponse', value: { status: applyCredentials() } },
        };
      default:
        return throwUnexpectedPayload(payload.case);
    }
  });
}

export function createControlEndpoint(station: WifiStation): EndpointHandler {
  return createEndpointHandler(ControlMessageSchema, ({ type, payload }) => {
    if (type !== ControlMessageType.RESET_REQUEST) throwUnexpectedPayload(payload.case);
    return {
      type: ControlMessageType.RESET_RESPONSE,
      status: station.resetAfterFailure() ? Status.SUCCESS : Status.INTERNAL_ERROR,
      payload: { case: 'resetResponse' as const, value: {} },
    };
  });
}
