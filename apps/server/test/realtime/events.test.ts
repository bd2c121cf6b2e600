import { EVENT_CLOSE_CODES } from '@sdc/contracts';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { NodeViewService } from '../../src/modules/state/views/node-views.service';
import { Authenticator } from '../../src/modules/accounts/authenticator';
import { busInterruptionChannel } from '../../src/platform/events/event-bus';
import { AUTHENTICATION_TIMEOUT_MS } from '../../src/realtime/event-connection';
import { OperatorEventBus } from '../../src/platform/events/operator-event-bus';
import { openEventSocket } from '../support/event-client';
import {
  insertNodes,
  insertSession,
  insertUsers,
  requestShare,
  shareNodes,
  type FixtureUser,
} from '../support/sharing-fixtures';
import { createTestNode } from '../support/test-node';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

let owner: FixtureUser, guest: FixtureUser;
beforeEach(async () => void ([owner, guest] = await insertUsers(server, 2)));
afterEach(() => void vi.restoreAllMocks());

describe('authentication', () => {
  it('closes only the socket that has not authenticated within 5 s', async () => {
    const [silentClient, client] = [await openEventSocket(server), await owner.connectEvents()];

    await server.clock.advanceTime(AUTHENTICATION_TIMEOUT_MS);

    expect(await silentClient.closeCode).toBe(EVENT_CLOSE_CODES.authenticationTimeout);
    await client.exchangePing();
  });

  it.each([
    ['{"type":"authenticate","accessToken":"invalid"}', EVENT_CLOSE_CODES.unauthenticated],
    ['{"type":"authenticate"}', EVENT_CLOSE_CODES.invalidMessage],
    ['{"type":"ping"}', EVENT_CLOSE_CODES.invalidMessage],
    ['null', EVENT_CLOSE_CODES.invalidMessage],
    ['{', EVENT_CLOSE_CODES.invalidMessage],
  ])('answers the first message %s with close code %i', async (text, expectedCode) => {
    const client = await openEventSocket(server);

    client.webSocket.send(text);

    expect(await client.closeCode).toBe(expectedCode);
    expect(client.events).toEqual([]);
  });

  it.each([true, false])(
    'closes a socket that sends more than 8 KB in a message (compress=%s)',
    async (compress) => {
      const client = await openEventSocket(server);

      const message = { type: 'authenticate', accessToken: 'x'.repeat(8192) };
      client.webSocket.send(JSON.stringify(message), { compress });

      expect(await client.closeCode).toBe(1009);
    },
  );

  it('does not let a socket change its user', async () => {
    const client = await guest.connectEvents();

    client.sendMessage({ type: 'authenticate', accessToken: await owner.signAccessToken() });

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.invalidMessage);
  });
});

describe('revocation', () => {
  it('closes only the socket of the session that signs out', async () => {
    const otherSession = await insertSession(server, owner);
    const [client, otherClient] = [await owner.connectEvents(), await otherSession.connectEvents()];

    await owner.api.signOut();

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    await otherClient.exchangePing();
  });

  it('closes a socket within a minute if its revocation was never announced', async () => {
    const [client, otherClient] = [await owner.connectEvents(), await guest.connectEvents()];
    await server.database.deleteFrom('sessions').where('id', '=', owner.sessionId).execute();

    server.clock.jumpTime(60_000);

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    await otherClient.exchangePing();
  });

  it('closes the sockets on a password reset and on account deletion', async () => {
    const clients = [await owner.connectEvents(), await guest.connectEvents()];
    const { email } = owner;
    await server.api.requestPasswordReset({ body: { email } });
    const code = await server.mailbox.takeCode(email);

    await server.api.confirmPasswordReset({ body: { email, code, password: 'new password 2' } });
    await guest.api.deleteAccount({ body: { password: TEST_PASSWORD } });

    for (const client of clients) {
      expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    }
  });

  it('closes a socket whose session is revoked while its token is being verified', async () => {
    const client = await openEventSocket(server);
    vi.spyOn(Authenticator.prototype, 'authenticateAccessToken').mockImplementationOnce(
      async () => {
        await owner.api.signOut();
        return { userId: owner.id, sessionId: owner.sessionId };
      },
    );

    client.sendMessage({ type: 'authenticate', accessToken: await owner.signAccessToken() });

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.unauthenticated);
    expect(client.events).toEqual([]);
  });
});

describe('delivery', () => {
  it('compresses a large snapshot, but no small message', async () => {
    await insertNodes(server, owner, 300);

    const client = await owner.connectEvents();
    const networkSocket = await client.networkSocket;
    const snapshotBytes = networkSocket.bytesRead;
    await client.exchangePing();

    expect(snapshotBytes).toBeLessThan(JSON.stringify(client.snapshot).length / 5);
    const frameHeaderBytes = 2;
    expect(networkSocket.bytesRead - snapshotBytes).toBe(
      frameHeaderBytes + '{"type":"pong"}'.length,
    );
  });

  it('starts with a snapshot that equals the HTTP lists', async () => {
    await insertNodes(server, guest, 2);
    await requestShare(owner, guest, await insertNodes(server, owner, 1));

    const { snapshot } = await guest.connectEvents();

    expect(snapshot).toEqual({
      type: 'snapshot',
      ...(await guest.api.listNodes()),
      ...(await guest.api.listScenes()),
      ...(await guest.api.listNotifications()),
      shareRequests: await guest.api.listShareRequests(),
      preferences: await guest.api.getPreferences(),
    });
    expect([snapshot.nodes.length, snapshot.notifications.length]).toEqual([2, 1]);
  });

  it('follows a node from its association to its removal', async () => {
    const client = await owner.connectEvents();
    const node = await createTestNode(server, owner);
    const params = { nodeId: node.nodeId };
    await client.waitForEvent('node.updated', (event) => event.node.online);

    await owner.api.createWrite({
      params,
      body: { deviceName: 'Light', param: 'Power', value: true },
    });
    const writeEvent = await client.waitForEvent('write.updated');
    const [reportEvent] = client.listEvents('params.reported');
    expect(reportEvent.values).toEqual({ Light: { Power: true } });
    expect(client.events.indexOf(reportEvent)).toBeLessThan(client.events.indexOf(writeEvent));

    await node.disconnect();
    await client.waitForEvent('node.updated', (event) => !event.node.online);
    await owner.api.removeNode({ params });
    expect(await client.waitForEvent('node.removed')).toMatchObject(params);
  });

  it('has no gap or duplicate for sockets that connect during a stream of reports', async () => {
    const node = await createTestNode(server, owner);
    await node.waitForPresence(owner, { online: true });
    const loadSpy = vi.spyOn(NodeViewService.prototype, 'loadNodeViews');
    const connections = [];
    for (let brightness = 0; brightness < 60; brightness++) {
      if (brightness % 10 === 0) connections.push(owner.connectEvents());
      await node.reportValues({ Light: { Brightness: brightness } });
    }
    const clients = await Promise.all(connections);
    await Promise.all(
      [98, 99, 100].map((Brightness) => node.reportValues({ Light: { Brightness } })),
    );

    for (const { snapshot, waitForEvent, listEvents } of clients) {
      await waitForEvent('params.reported', ({ values }) => values.Light.Brightness === 100);
      const versions = listEvents('params.reported').map(({ stateVersion }) => stateVersion);
      const firstVersion = snapshot.nodes[0].stateVersion + 1;
      expect(versions).toEqual(versions.map((_version, index) => firstVersion + index));
    }
    // One load per snapshot: no report causes a query.
    expect(loadSpy).toHaveBeenCalledTimes(clients.length);
  });

  it('withholds restricted services from a secondary user', async () => {
    const node = await createTestNode(server, owner);
    await shareNodes(owner, guest, [node.nodeId]);
    const [ownerEvents, guestEvents] = [await owner.connectEvents(), await guest.connectEvents()];

    await node.reportValues({ 'Local Control': { POP: 'second-secret' } });
    await node.reportValues({ 'Local Control': { POP: 'third-secret' }, Light: { Power: true } });
    await owner.api.updateNode({ params: { nodeId: node.nodeId }, body: { name: 'Porch' } });

    for (const client of [ownerEvents, guestEvents]) await client.waitForEvent('node.updated');
    expect(guestEvents.listEvents('params.reported').map(({ values }) => values)).toEqual([
      { Light: { Power: true } },
    ]);
    expect(JSON.stringify(guestEvents.events)).not.toContain('-secret');
    expect(JSON.stringify(ownerEvents.events)).toMatch(/local-secret.*second-secret.*third-secret/);
  });

  it("sends a former owner none of the new owner's events", async () => {
    const node = await createTestNode(server, owner);
    await shareNodes(owner, guest, [node.nodeId], { accessLevel: 'view' });
    const [ownerEvents, guestEvents] = [await owner.connectEvents(), await guest.connectEvents()];

    await shareNodes(owner, guest, [node.nodeId], { kind: 'transfer' });
    await guestEvents.waitForEvent('node.updated', (event) => event.node.access.role === 'primary');
    await node.reportValues({ 'Local Control': { POP: 'new-secret' } });
    await guest.api.updateNode({ params: { nodeId: node.nodeId }, body: { name: 'new-name' } });

    await guestEvents.waitForEvent('params.reported');
    await ownerEvents.waitForEvent('node.removed');
    await ownerEvents.exchangePing();
    expect(JSON.stringify(ownerEvents.events)).not.toMatch(
      /new-secret|new-name|transfer\.accepted/,
    );
  });
});

describe('resynchronization', () => {
  it('closes the socket after an interruption of the event bus', async () => {
    const client = await owner.connectEvents();
    const operatorBus = new OperatorEventBus(server.database, server.config.database.schema);

    operatorBus.publishMessage(busInterruptionChannel, null);
    await operatorBus.flushMessages();

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.resynchronize);
  });

  it('closes the socket when a changed node cannot be loaded', async () => {
    const [nodeId] = await insertNodes(server, owner, 1);
    const client = await owner.connectEvents();
    vi.spyOn(NodeViewService.prototype, 'loadNodeViews').mockRejectedValue(
      new Error('No database'),
    );

    await owner.api.setOfflineAlert({ params: { nodeId }, body: { isEnabled: true } });

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.resynchronize);
  });

  it('does not report a database failure as an invalid session', async () => {
    const client = await openEventSocket(server);
    vi.spyOn(Authenticator.prototype, 'authenticateAccessToken').mockRejectedValue(
      new Error('No database'),
    );

    client.sendMessage({ type: 'authenticate', accessToken: await owner.signAccessToken() });

    expect(await client.closeCode).toBe(EVENT_CLOSE_CODES.resynchronize);
  });

  it('shuts down without waiting for a client that has stopped reading', async () => {
    const [client, pausedClient] = [await owner.connectEvents(), await guest.connectEvents()];
    pausedClient.webSocket.pause();

    await server.restart();

    expect(await client.closeCode).toBe(1001);
  });
});
