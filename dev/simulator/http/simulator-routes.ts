import type { FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Simulator } from '../simulator';
import { registerBoardRoutes } from './board-routes';
import { registerPageRoutes } from './page-routes';
import { registerRadioRoutes } from './radio-routes';
import { SIMULATOR_PATH } from './simulator-contract';

export const registerSimulatorRoutes: FastifyPluginAsync<{ simulator: Simulator }> = async (
  app,
  { simulator },
) => {
  app.setValidatorCompiler(validatorCompiler);
  await app.register(registerRadioRoutes, { simulator, prefix: `${SIMULATOR_PATH}/radio` });
  await app.register(registerBoardRoutes, { simulator, prefix: `${SIMULATOR_PATH}/boards` });
  await app.register(registerPageRoutes, { prefix: SIMULATOR_PATH });
};
