import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openSecureSession, parseQrPayload } from '../../src';
import { requestChallengeSignature, sendUserMapping } from '../../src/protocol/association';
import { installCertificate, requestCsr, startClaim } from '../../src/protocol/claim';
import {
  applyWifiCredentials,
  getWifiStatus,
  resetWifiState,
} from '../../src/protocol/wifi-config';
import { scanWifiNetworks } from '../../src/protocol/wifi-scan';

function readDataFile(fileName) {
  const directory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!directory) throw new Error(`CONFORMANCE_DATA_DIRECTORY is not set: fileName=${fileName}`);
  return JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
}

const { sessions, messages, claimBodies } = readDataFile('protocomm-vectors.json');
const decodeHex = (hex) => Buffer.from(hex, 'hex');
const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');
const findMessage = (name) => messages.find((message) => message.name === name);

/** Answers with the recorded responses in order, then compares every request byte for byte. */
async function replayExchanges(exchanges, runClient) {
  const requests = [];
  async function sendRequest(endpoint, request) {
    const { response } = exchanges[requests.length];
    requests.push([endpoint, encodeHex(request)]);
    if (response === null) throw new Error(`Request failed: endpoint=${endpoint}`);
    return decodeHex(response);
  }
  const result = await runClient({ sendRequest, close: async () => {} }).catch((error) => error);
  expect(requests).toEqual(
    exchanges.map((entry) => [entry.endpoint, entry.requestWithEmptyMember ?? entry.request]),
  );
  return result;
}

function replayMessages(names, runClient) {
  return replayExchanges(names.map(findMessage), runClient);
}

it.each(readDataFile('qr-payloads.json'))('parses QR payload %#: $note', ({ text, expected }) => {
  const target = parseQrPayload(text);
  expect(target && { name: target.name, pop: target.pop, transport: target.transport }).toEqual(
    expected,
  );
});

it.each(sessions)('reproduces session $name', async (vector) => {
  const prov = { sec_ver: vector.securityVersion, sec_patch_ver: vector.securityPatchVersion };
  const exchanges = [
    {
      endpoint: 'proto-ver',
      request: encodeHex('ESP'),
      response: encodeHex(JSON.stringify({ prov })),
    },
    ...vector.handshake.map((exchange) => ({ endpoint: 'prov-session', ...exchange })),
    ...vector.exchanges.map(({ endpoint, requestCiphertext, responseCiphertext }) => ({
      endpoint,
      request: requestCiphertext,
      response: responseCiphertext,
    })),
  ];
  const result = await replayExchanges(exchanges, async (transport) => {
    const session = await openSecureSession(transport, {
      target: { name: vector.name, pop: vector.clientPop ?? null, username: vector.username },
      getRandomBytes: () => decodeHex(vector.clientPrivateKey),
    });
    const responses = [];
    for (const { endpoint, requestPlaintext } of vector.exchanges) {
      responses.push(encodeHex(await session.sendRequest(endpoint, decodeHex(requestPlaintext))));
    }
    return responses;
  });
  expect(result).toMatchObject(
    vector.expectedResult === 'rejected'
      ? { code: 'handshake_failed' }
      : vector.exchanges.map(({ responsePlaintext }) => responsePlaintext),
  );
});

describe('messages', () => {
  it.each(['ble', 'softap'])('scans over %s', async (transport) => {
    const names = [`scan_start_${transport}`, 'scan_status', 'scan_result_four_entries'];
    const networks = await replayMessages(names, (session) => scanWifiNetworks(session, transport));
    const { entries } = findMessage(names[2]).responseFields.resp_scan_wifi_result;
    expect(networks.map(({ ssidBytes, rssi }) => [encodeHex(ssidBytes), rssi])).toEqual(
      entries.filter(({ ssid }) => ssid).map(({ ssid, rssi }) => [ssid, rssi]),
    );
  });

  it.each([
    [['set_config', 'apply_config'], true],
    [['set_config_open_network', 'apply_config'], true],
    [['set_config_maximum_lengths', 'apply_config_refused'], false],
    [['set_config_passphrase_too_long'], expect.objectContaining({ code: 'invalid_response' })],
  ])('applies credentials in %j', async (names, expectedResult) => {
    const { ssid, passphrase = '' } = findMessage(names[0]).requestFields.cmd_set_wifi_config;
    const credentials = { ssidBytes: decodeHex(ssid), password: decodeHex(passphrase).toString() };
    const result = await replayMessages(names, (session) =>
      applyWifiCredentials(session, credentials),
    );
    expect(result).toEqual(expectedResult);
  });

  it.each([
    ['get_status_internal_error', { state: 'pending' }],
    ['get_status_connecting', { state: 'pending' }],
    ['get_status_attempt_failed', { state: 'pending' }],
    ['get_status_auth_error', { state: 'failed', code: 'wifi_authentication_failed' }],
    ['get_status_network_not_found', { state: 'failed', code: 'wifi_network_not_found' }],
    ['get_status_connected', { state: 'connected' }],
  ])('reads %s', async (name, expectedStatus) => {
    expect(await replayMessages([name], getWifiStatus)).toEqual(expectedStatus);
  });

  it.each(['ctrl_reset', 'ctrl_reset_refused'])('accepts %s', async (name) => {
    expect(await replayMessages([name], resetWifiState)).toBeUndefined();
  });

  it('sends the user mapping', async () => {
    const { name, requestFields, responseFields } = findMessage('set_user_mapping');
    const { UserID: userId, SecretKey: secretKey } = requestFields.cmd_set_user_mapping;
    const result = await replayMessages([name], (session) =>
      sendUserMapping(session, { userId, secretKey }),
    );
    expect(result).toEqual({ nodeId: responseFields.resp_set_user_mapping.NodeId });
  });

  it('requests a signature and detects a disabled endpoint', async () => {
    const { requestFields, responseFields } = findMessage('challenge');
    const challenge = decodeHex(requestFields.cmdChallengeResponsePayload.payload).toString();
    const { payload: signature, node_id: nodeId } = responseFields.respChallengeResponsePayload;
    const requestSignature = (session) => requestChallengeSignature(session, challenge);
    expect(await replayMessages(['challenge'], requestSignature)).toEqual({ nodeId, signature });
    const error = await replayMessages(['challenge_disabled'], requestSignature);
    expect(error.code).toBe('invalid_response');
  });

  it('claims a device', async () => {
    const exchanges = messages.filter(({ name }) => /^claim_(start|.*fragment)/.test(name));
    const result = await replayExchanges(exchanges, async (session) => {
      const hardware = await startClaim(session);
      const { csr } = await requestCsr(session, JSON.parse(claimBodies.init));
      await installCertificate(session, JSON.parse(claimBodies.certificate));
      return [hardware, csr];
    });
    expect(result).toEqual([JSON.parse(claimBodies.start), JSON.parse(claimBodies.csr).csr]);
  });

  it('fails a claim that the device refuses', async () => {
    const error = await replayMessages(['claim_init_before_start'], (session) =>
      requestCsr(session, JSON.parse(claimBodies.init)),
    );
    expect(error.code).toBe('claim_failed');
  });
});
