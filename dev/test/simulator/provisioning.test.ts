import { parseQrPayload } from '@sdc/provisioning';
import { ClaimStatus } from '@sdc/provisioning/messages/claim_pb';
import { Status } from '@sdc/provisioning/messages/status_pb';
import { FailureReason, StationState } from '@sdc/provisioning/messages/wifi-config_pb';
import { verify } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { HOME_NETWORK } from '../../simulator/board/wifi-networks';
import { openRadioClient } from './support/radio-client';
import { createTestBoard, NODE_ID } from './support/test-board';

const WRONG_PASSWORD = { ssid: HOME_NETWORK.ssid, password: 'wrong-password' };

async function connectToBoard(options = {}) {
  const testBoard = await createTestBoard({ identity: 'flashed', ...options });
  return { ...testBoard, ...(await openRadioClient(testBoard.board)) };
}

describe('sessions', () => {
  it.for([
    ['esp-idf', {}, 2, true],
    ['esp-idf', { securityPatchVersion: 0, qrFormat: 'compact' }, 2, true],
    ['arduino', {}, 1, true],
    ['arduino', { hasPop: false }, 1, false],
    ['esp-idf-4', {}, 1, true],
    ['esp-idf-4', { securityVersion: 0 }, 0, false],
  ])(
    'serves a scan on %s firmware with %j',
    async ([profile, firmware, securityVersion, requiresPop]) => {
      const { board, session, sendCommand } = await connectToBoard({ profile, firmware });
      expect(parseQrPayload(board.qrPayload)).toMatchObject({
        name: board.name,
        pop: board.flash.pop,
      });
      expect(session.capabilities).toMatchObject({ securityVersion, requiresPop });

      await sendCommand('startScan', { isBlocking: true });
      const { resultCount: count } = await sendCommand('getScanStatus');
      const { entries } = await sendCommand('getScanResults', { count });
      expect(entries.map(({ ssid }) => Buffer.from(ssid).toString())).toEqual([
        'Home',
        'Workshop',
        'Home',
        'Café Guest',
        'Office',
      ]);
    },
  );

  it.for([
    ['esp-idf', 'provisioningStopped'],
    ['arduino', 'provisioning'],
  ])(
    'after 5 failed handshakes, %s firmware has the status %s',
    async ([profile, expectedStatus]) => {
      const { board } = await createTestBoard({ profile });
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await expect(openRadioClient(board, 'wrong')).rejects.toMatchObject({
          code: 'handshake_failed',
        });
      }
      expect(board.getStatus()).toBe(expectedStatus);
    },
  );

  it('advertises only without a client, and for 30 minutes after boot', async () => {
    const { board, session, advanceTime } = await connectToBoard();
    expect(board.isAdvertising()).toBe(false);
    await session.close();
    expect(board.isAdvertising()).toBe(true);
    await advanceTime(30 * 60_000);
    expect(await board.openRadioConnection()).toBeUndefined();
  });

  it.for(['startScan', 'resetWifi', 'signChallenge'])(
    'closes the link on %s if the endpoint is not built in',
    async (command) => {
      const { sendCommand } = await connectToBoard({
        profile: 'esp-idf-4',
        firmware: { hasWifiScan: false },
      });
      await expect(sendCommand(command)).rejects.toThrow('Unknown endpoint');
      await expect(sendCommand('getWifiStatus')).rejects.toThrow('link closed');
    },
  );
});

describe('Wi-Fi', () => {
  it('makes 3 attempts, resets itself, and stops 1 s after it reports a connection', async () => {
    const { board, sendCommand, applyCredentials, advanceTime } = await connectToBoard({
      delays: { wifiAttemptMs: 100 },
    });
    await applyCredentials({ ssid: 'Absent', password: 'any-password' });
    await advanceTime(200);
    expect((await sendCommand('getWifiStatus')).detail.value.remainingAttemptCount).toBe(1);
    expect((await sendCommand('resetWifi')).status).toBe(Status.INTERNAL_ERROR);
    await advanceTime(100);
    expect((await sendCommand('getWifiStatus')).detail.value).toBe(FailureReason.NETWORK_NOT_FOUND);

    expect(await applyCredentials(HOME_NETWORK)).toBe(Status.SUCCESS);
    await advanceTime(100);
    expect((await sendCommand('getWifiStatus')).stationState).toBe(StationState.CONNECTED);
    await advanceTime(1000);
    await expect(sendCommand('getWifiStatus')).rejects.toThrow('link closed');
    expect(board.getStatus()).toBe('online');
  });

  it('refuses new credentials on Arduino firmware until a reset', async () => {
    const { sendCommand, applyCredentials, advanceTime } = await connectToBoard({
      profile: 'arduino',
    });
    await applyCredentials(WRONG_PASSWORD);
    await advanceTime(0);
    expect((await sendCommand('getWifiStatus')).detail.value).toBe(FailureReason.AUTH_ERROR);
    expect(await applyCredentials(HOME_NETWORK)).toBe(Status.INTERNAL_ERROR);
    await sendCommand('resetWifi');
    expect(await applyCredentials(HOME_NETWORK)).toBe(Status.SUCCESS);
  });

  it('keeps wrong credentials across a reboot if nothing resets them', async () => {
    const { board, applyCredentials, advanceTime } = await connectToBoard({ profile: 'esp-idf-4' });
    await applyCredentials(WRONG_PASSWORD);
    board.restartFirmware();
    await advanceTime(5000);
    expect(board.getStatus()).toBe('joiningWifi');
  });
});

describe('claiming and association', () => {
  it('exchanges the CSR and the certificate in fragments, then frees its claim state', async () => {
    const { board, sendCommand } = await connectToBoard({ identity: 'unclaimed' });
    expect((await sendCommand('initClaim')).status).toBe(ClaimStatus.INVALID_STATE);
    await sendCommand('startClaim');

    const data = Buffer.from('{"node_id":"node-0123456789abcdef0123456789"}');
    const fragments = [
      (await sendCommand('initClaim', { data, totalLength: data.length })).fragment,
    ];
    while (fragments.length < 3) fragments.push((await sendCommand('initClaim')).fragment);
    expect(fragments.map(({ offset }) => offset)).toEqual([0, 200, 400]);
    const request = JSON.parse(Buffer.concat(fragments.map((fragment) => fragment.data)));
    expect(request).toEqual({
      csr: expect.stringContaining('CERTIFICATE REQUEST'),
      send_mqtt_host: true,
    });

    const body = Buffer.from('{"certificate":"PEM","mqtt_host":"mqtt.example.com"}');
    const sendRange = (offset, end) =>
      sendCommand('verifyClaim', {
        offset,
        data: body.subarray(offset, end),
        totalLength: body.length,
      });
    await sendRange(0, 10);
    expect((await sendRange(11)).status).toBe(ClaimStatus.INVALID_PARAM);
    await sendRange(10);
    expect(board.flash.credentials).toMatchObject({
      nodeId: 'node-0123456789abcdef0123456789',
      mqttHost: 'mqtt.example.com',
    });

    const secondClient = await openRadioClient(board);
    expect(secondClient.session.capabilities.requiresClaim).toBe(true);
    await expect(secondClient.sendCommand('startClaim')).rejects.toThrow('freed');
  });

  it('signs a challenge with the key of its certificate', async () => {
    const { board, sendCommand } = await connectToBoard();
    const challenge = Buffer.from('challenge');
    const { signature, nodeId } = await sendCommand('signChallenge', { challenge });
    expect(nodeId).toBe(NODE_ID);
    expect(verify('sha256', challenge, board.flash.credentials.certificatePem, signature)).toBe(
      true,
    );
  });

  it('reports a secret key without reset for the user that it has stored', async () => {
    const { board, sendCommand, applyCredentials, advanceTime, takePayloads } =
      await connectToBoard({ profile: 'arduino' });
    board.flash.nvs.userId = 'user-1';
    await sendCommand('setMapping', { userId: 'user-1', secretKey: 'key' });
    await applyCredentials(HOME_NETWORK);
    await advanceTime(0);
    expect(takePayloads('user/mapping')).toEqual([
      `{"node_id":"${NODE_ID}","user_id":"user-1","secret_key":"key"}`,
    ]);
  });
});

describe('faults', () => {
  it.for([
    ['linkDrop', 'provisioning'],
    ['responseLost', 'online'],
  ])('after the fault %s on apply, the board has the status %s', async ([type, expectedStatus]) => {
    const { board, applyCredentials, advanceTime } = await connectToBoard({ profile: 'arduino' });
    board.faults.injectFault({ step: 'apply', type });
    await expect(applyCredentials(HOME_NETWORK)).rejects.toMatchObject({ code: 'connection_lost' });
    await advanceTime(0);
    expect(board.getStatus()).toBe(expectedStatus);
  });

  it('leaves a request pending on noResponse, and answers after a reconnect', async () => {
    const { board, sendCommand, advanceTime } = await connectToBoard({ profile: 'arduino' });
    board.faults.injectFault({ step: 'scan', type: 'noResponse' });
    const handleSettlement = vi.fn();
    sendCommand('startScan').then(handleSettlement, handleSettlement);
    await advanceTime(60_000);
    expect(handleSettlement).not.toHaveBeenCalled();

    const secondClient = await openRadioClient(board);
    expect((await secondClient.sendCommand('startScan')).status).toBe(Status.SUCCESS);
  });

  it('repeats a persistent fault until it is cleared', async () => {
    const { board } = await createTestBoard();
    board.faults.injectFault({ step: 'connect', type: 'linkDrop', isPersistent: true });
    expect(await board.openRadioConnection()).toBeUndefined();
    expect(await board.openRadioConnection()).toBeUndefined();
    board.faults.clearFaults();
    expect(await board.openRadioConnection()).toBeDefined();
  });
});
