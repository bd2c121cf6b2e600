import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { profileNameSchema } from '../board/firmware-profiles';
import { transportSchema } from '../board/flash';
import type { SimulatedBoard } from '../board/simulated-board';
import { modelNameSchema } from '../models/models';
import type { Simulator } from '../simulator';
import { describeBoard } from './board-view';
import { MAX_NEW_BOARD_COUNT } from './simulator-contract';

const newBoardsSchema = z.object({
  model: modelNameSchema.optional(),
  profile: profileNameSchema.optional(),
  transport: transportSchema.optional(),
  count: z.coerce.number().int().min(1).max(MAX_NEW_BOARD_COUNT).default(1),
});

const boardActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['pressButton', 'resetWifi', 'resetToFactory', 'removeBoard']) }),
  z.object({ type: z.enum(['setPower', 'setInternetAccess']), isOn: z.boolean() }),
]);
export type BoardAction = z.infer<typeof boardActionSchema>;

/** The routes behind the simulator's web page. */
export const registerBoardRoutes: FastifyPluginCallbackZod<{ simulator: Simulator }> = (
  app,
  { simulator },
  done,
) => {
  function performAction(board: SimulatedBoard, action: BoardAction): void {
    if ('isOn' in action) board[action.type](action.isOn);
    else if (action.type === 'removeBoard') simulator.removeBoard(board);
    else board[action.type]();
  }

  app.get('/', () => simulator.listBoards().map(describeBoard));

  app.post('/', { schema: { body: newBoardsSchema } }, async ({ body }, reply) => {
    const boards = await Promise.all(
      Array.from({ length: body.count }, () => simulator.addBoard(body)),
    );
    return reply.code(201).send(boards.map(describeBoard));
  });

  app.post(
    '/:boardName/actions',
    { schema: { params: z.object({ boardName: z.string() }), body: boardActionSchema } },
    ({ params: { boardName }, body }, reply) => {
      const board = simulator.findBoard(boardName);
      if (!board) return reply.code(404).send({ message: `Unknown board: boardName=${boardName}` });
      performAction(board, body);
      return reply.code(204).send();
    },
  );

  done();
};
