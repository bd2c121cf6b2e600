import { once } from 'node:events';
import type { Socket } from 'node:net';
import {
  EVENTS_PATH,
  serverEventSchema,
  type ServerEvent,
  type ServerEventOfType,
} from '@sdc/contracts';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export type EventClient = Awaited<ReturnType<typeof connectEventClient>>;

/** Opens the WebSocket without authenticating. Every event is validated against the contract. */
export async function openEventSocket(server: { httpUrl: string }) {
  const webSocket = new WebSocket(server.httpUrl + EVENTS_PATH);
  const events: ServerEvent[] = [];
  webSocket.on('message', (data: Buffer) => {
    events.push(serverEventSchema.parse(JSON.parse(data.toString())));
  });
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  const networkSocket = new Promise<Socket>((resolve) =>
    webSocket.once('upgrade', ({ socket }) => resolve(socket)),
  );
  await once(webSocket, 'open');

  function listEvents<Type extends ServerEvent['type']>(type: Type) {
    return events.filter((event): event is ServerEventOfType<Type> => event.type === type);
  }

  /** Returns the first matching event, whether it has already arrived or not. */
  function waitForEvent<Type extends ServerEvent['type']>(
    type: Type,
    isMatch: (event: ServerEventOfType<Type>, index: number) => boolean = () => true,
  ) {
    return vi.waitFor(
      () => {
        const event = listEvents(type).find(isMatch);
        if (event) return event;
        const receivedTypes = events.slice(-20).map((received) => received.type);
        throw new Error(`No matching event: type=${type}, receivedTypes=${receivedTypes.join()}`);
      },
      { interval: 2, timeout: 15_000 },
    );
  }

  function sendMessage(message: unknown) {
    webSocket.send(JSON.stringify(message));
  }

  return {
    webSocket,
    networkSocket,
    events,
    closeCode,
    listEvents,
    waitForEvent,
    sendMessage,
    /** Resolves once every event that the server has already sent has arrived. */
    async exchangePing() {
      const pongCount = listEvents('pong').length;
      sendMessage({ type: 'ping' });
      await waitForEvent('pong', (_event, index) => index === pongCount);
    },
    close: () => webSocket.terminate(),
  };
}

/** Opens the WebSocket as `user` and waits for the snapshot. */
export async function connectEventClient(
  server: { httpUrl: string },
  user: { accessToken: string },
) {
  const client = await openEventSocket(server);
  client.sendMessage({ type: 'authenticate', accessToken: user.accessToken });
  return { ...client, snapshot: await client.waitForEvent('snapshot') };
}
