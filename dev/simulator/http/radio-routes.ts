import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { transportSchema } from '../board/flash';
import type { RadioConnection } from '../provisioning/radio-connection';
import type { Simulator } from '../simulator';
import type { RadioResponses } from './simulator-contract';

const connectionSchema = z.object({ connectionId: z.string() });
const targetSchema = connectionSchema.extend({
  name: z.string(),
  transport: transportSchema,
  joinedHotspot: z.object({ pop: z.string().nullable() }).optional(),
});
const requestSchema = connectionSchema.extend({ endpoint: z.string(), data: z.base64() });

function findTargetBoard(
  simulator: Simulator,
  { name, joinedHotspot }: z.infer<typeof targetSchema>,
) {
  if (!joinedHotspot) return simulator.findBoard(name);
  // A simulated hotspot cannot be joined in system settings, so the entered code stands for that choice.
  const boards = simulator
    .listBoards()
    .filter((board) => board.flash.transport === 'softap' && board.getStatus() === 'provisioning');
  return boards.find(({ flash }) => flash.pop === joinedHotspot.pop) ?? boards[0];
}

/** Carries the bytes that Bluetooth or the hotspot would carry. */
export const registerRadioRoutes: FastifyPluginCallbackZod<{ simulator: Simulator }> = (
  app,
  { simulator },
  done,
) => {
  const connectionById = new Map<string, Promise<RadioConnection | undefined>>();

  app.post('/search', (): RadioResponses['search'] => {
    const boards = simulator.listBoards().filter((board) => board.isAdvertising());
    return { deviceNames: boards.map(({ name }) => name) };
  });

  app.post(
    '/connect',
    { schema: { body: targetSchema } },
    async ({ body }): Promise<RadioResponses['connect']> => {
      const board = findTargetBoard(simulator, body);
      if (board?.flash.transport !== body.transport) return { isOpen: false };
      const connection = board.openRadioConnection();
      connectionById.set(body.connectionId, connection);
      return { isOpen: (await connection) !== undefined };
    },
  );

  app.post(
    '/request',
    { schema: { body: requestSchema } },
    async ({ body, log }): Promise<RadioResponses['request']> => {
      const connection = await connectionById.get(body.connectionId);
      const endpoint = connection?.listEndpoints().find((name) => name === body.endpoint);
      if (!connection || !endpoint) return { data: null };
      try {
        const response = await connection.sendRequest(endpoint, Buffer.from(body.data, 'base64'));
        return { data: Buffer.from(response).toString('base64') };
      } catch (error) {
        log.info({ err: error, endpoint }, 'Simulated board closed the radio link');
        return { data: null };
      }
    },
  );

  app.post(
    '/hold',
    { schema: { body: connectionSchema } },
    async ({ body }, reply): Promise<RadioResponses['hold']> => {
      const connection = await connectionById.get(body.connectionId);
      reply.raw.once('close', () => void connection?.close());
      await connection?.closed;
      return { isOpen: false };
    },
  );

  app.post(
    '/disconnect',
    { schema: { body: connectionSchema } },
    ({ body }): RadioResponses['disconnect'] => {
      void connectionById.get(body.connectionId)?.then((connection) => connection?.close());
      connectionById.delete(body.connectionId);
      return { isOpen: false };
    },
  );

  done();
};
