import { modelNameSchema } from '@sdc/dev/simulator/models/models';
import { provisionBoard } from '@sdc/dev/stack/provision-board';
import type { Stack } from '@sdc/dev/stack/start-stack';

/** Each device of this board also has a board of its own. */
const REPEATED_MODEL = 'multi-device';

/** Creates a user with a board of every simulated model, and a token for them. */
export async function createHousehold(stack: Stack) {
  const user = await stack.createUser();
  const entries = await Promise.all(
    modelNameSchema.exclude([REPEATED_MODEL]).options.map(async (model) => {
      // An RSA key takes far longer to generate.
      const board = await stack.simulator.addBoard({ model, firmware: { keyType: 'ec' } });
      const changes = { devices: [{ name: 'Light', displayName: 'Dimmer' }] };
      const node = await provisionBoard(
        user,
        board,
        model === 'minimal-light' ? changes : undefined,
      );
      return node.devices.map(({ name, displayName }) => [
        displayName,
        {
          board,
          nodeId: node.id,
          readValue: (param) => board.getParamValue(name, param),
          reportValue: (param, value) => board.node.reportValue(name, param, value),
        },
      ]);
    }),
  );
  const { token } = await user.api.createApiToken({ body: { name: 'Test', scopes: ['control'] } });
  return { user, token, devices: Object.fromEntries(entries.flat()) };
}
