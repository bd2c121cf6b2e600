import type { FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Simulator } from '../simulator';
import { buildImage } from '../update/application-image';
import { SAMPLE_IMAGES } from '../update/sample-images';
import { registerBoardRoutes } from './board-routes';
import { registerPageRoutes } from './page-routes';
import { registerRadioRoutes } from './radio-routes';
import { SAMPLE_IMAGE_PATH, SIMULATOR_PATH } from './simulator-contract';

export const registerSimulatorRoutes: FastifyPluginAsync<{ simulator: Simulator }> = async (
  app,
  { simulator },
) => {
  app.setValidatorCompiler(validatorCompiler);
  await app.register(registerRadioRoutes, { simulator, prefix: `${SIMULATOR_PATH}/radio` });
  await app.register(registerBoardRoutes, { simulator, prefix: `${SIMULATOR_PATH}/boards` });
  for (const sample of SAMPLE_IMAGES) {
    app.get(`${SAMPLE_IMAGE_PATH}/${sample.fileName}`, () => buildImage(sample));
  }
  await app.register(registerPageRoutes, { prefix: SIMULATOR_PATH });
};
