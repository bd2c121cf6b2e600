import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { openSecureSession } from '@sdc/provisioning';
import { ChallengeMessageSchema } from '@sdc/provisioning/messages/challenge_pb';
import { ClaimMessageSchema } from '@sdc/provisioning/messages/claim_pb';
import { MappingMessageSchema } from '@sdc/provisioning/messages/user-mapping_pb';
import { ConfigMessageSchema } from '@sdc/provisioning/messages/wifi-config_pb';
import { ControlMessageSchema } from '@sdc/provisioning/messages/wifi-control_pb';
import { ScanMessageSchema } from '@sdc/provisioning/messages/wifi-scan_pb';
import { randomBytes } from 'node:crypto';

/** Endpoint, schema, message type and payload case. */
const COMMANDS = {
  startScan: ['prov-scan', ScanMessageSchema, 0, 'startRequest'],
  getScanStatus: ['prov-scan', ScanMessageSchema, 2, 'statusRequest'],
  getScanResults: ['prov-scan', ScanMessageSchema, 4, 'resultRequest'],
  getWifiStatus: ['prov-config', ConfigMessageSchema, 0, 'statusRequest'],
  setConfig: ['prov-config', ConfigMessageSchema, 2, 'setRequest'],
  applyConfig: ['prov-config', ConfigMessageSchema, 4, 'applyRequest'],
  resetWifi: ['prov-ctrl', ControlMessageSchema, 1, 'resetRequest'],
  startClaim: ['rmaker_claim', ClaimMessageSchema, 0, 'request'],
  initClaim: ['rmaker_claim', ClaimMessageSchema, 2, 'request'],
  verifyClaim: ['rmaker_claim', ClaimMessageSchema, 4, 'request'],
  signChallenge: ['ch_resp', ChallengeMessageSchema, 0, 'request'],
  setMapping: ['cloud_user_assoc', MappingMessageSchema, 0, 'request'],
};

/** Sends single messages in any order, which the app's protocol client would not allow. */
export async function openRadioClient(board, pop = board.flash.pop) {
  const session = await openSecureSession(await board.openRadioConnection(), {
    target: { name: board.name, transport: board.flash.transport, pop },
    getRandomBytes: randomBytes,
  });

  async function sendCommand(commandName, value = {}) {
    const [endpoint, schema, type, payloadCase] = COMMANDS[commandName];
    const request = create(schema, { type, payload: { case: payloadCase, value } });
    const response = fromBinary(
      schema,
      await session.sendRequest(endpoint, toBinary(schema, request)),
    );
    return { status: response.status, ...response.payload.value };
  }

  async function applyCredentials({ ssid, password }) {
    await sendCommand('setConfig', { ssid: Buffer.from(ssid), passphrase: Buffer.from(password) });
    return (await sendCommand('applyConfig')).status;
  }

  return { session, sendCommand, applyCredentials };
}
