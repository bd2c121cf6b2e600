import type { MessageInitShape } from '@bufbuild/protobuf';
import type { SecureSession } from '../device-connector';
import { Status } from '../messages/status_pb';
import {
  ConfigMessageSchema,
  ConfigMessageType,
  FailureReason,
  StationState,
} from '../messages/wifi-config_pb';
import { ControlMessageSchema, ControlMessageType } from '../messages/wifi-control_pb';
import { encodeUtf8 } from '../utf8';
import { exchangeMessage, requirePayload } from './message-exchange';
import type { WifiCredentials } from './wifi-credentials';

type WifiFailureCode = 'wifi_authentication_failed' | 'wifi_network_not_found';

type WifiStatus = { state: 'pending' | 'connected' } | { state: 'failed'; code: WifiFailureCode };

function exchangeConfigMessage(
  session: SecureSession,
  request: MessageInitShape<typeof ConfigMessageSchema>,
) {
  return exchangeMessage(session, 'prov-config', ConfigMessageSchema, request);
}

/** Returns false if the device refuses to apply them because it still holds earlier ones. */
export async function applyWifiCredentials(
  session: SecureSession,
  { ssidBytes, password }: WifiCredentials,
): Promise<boolean> {
  const setResponse = await exchangeConfigMessage(session, {
    type: ConfigMessageType.SET_REQUEST,
    payload: { case: 'setRequest', value: { ssid: ssidBytes, passphrase: encodeUtf8(password) } },
  });
  requirePayload(setResponse, 'setResponse');
  const { payload } = await exchangeConfigMessage(session, {
    type: ConfigMessageType.APPLY_REQUEST,
    payload: { case: 'applyRequest', value: {} },
  });
  return payload.case === 'applyResponse' && payload.value.status === Status.SUCCESS;
}

export async function getWifiStatus(session: SecureSession): Promise<WifiStatus> {
  const { payload } = await exchangeConfigMessage(session, {
    type: ConfigMessageType.STATUS_REQUEST,
    payload: { case: 'statusRequest', value: {} },
  });
  // CONNECTED is the zero value, so an error response also decodes as connected.
  if (payload.case !== 'statusResponse' || payload.value.status !== Status.SUCCESS) {
    return { state: 'pending' };
  }
  const { stationState, detail } = payload.value;
  if (stationState === StationState.CONNECTED) return { state: 'connected' };
  if (stationState !== StationState.CONNECTION_FAILED) return { state: 'pending' };
  return detail.value === FailureReason.NETWORK_NOT_FOUND
    ? { state: 'failed', code: 'wifi_network_not_found' }
    : { state: 'failed', code: 'wifi_authentication_failed' };
}

/** The status is ignored: older firmware reports an error if it has already reset itself. */
export async function resetWifiState(session: SecureSession): Promise<void> {
  await exchangeMessage(session, 'prov-ctrl', ControlMessageSchema, {
    type: ControlMessageType.RESET_REQUEST,
    payload: { case: 'resetRequest', value: {} },
  });
}
