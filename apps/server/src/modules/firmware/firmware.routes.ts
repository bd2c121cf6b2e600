import { endpoints, MAX_FIRMWARE_IMAGE_SIZE } from '@sdc/contracts';
import { errorCodes } from 'fastify';
import { ServiceError } from '../../platform/errors';
import { registerEndpoint, type HttpApp } from '../../platform/http/register-endpoint';
import type { BulkScheduler } from '../../platform/tasks/bulk-scheduler';
import type { ImageService } from './images/images.service';
import type { RolloutViewService } from './rollouts/rollout-views.service';
import type { RolloutService } from './rollouts/rollouts.service';
import type { NodeFirmwareService } from './updates/node-firmware.service';

function throwUploadError(error: unknown): never {
  if (!(error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)) throw error;
  const detail = `Image is too large: maxByteCount=${MAX_FIRMWARE_IMAGE_SIZE}`;
  throw new ServiceError('payload_too_large', detail, {
    userMessage: `Firmware can be at most ${MAX_FIRMWARE_IMAGE_SIZE / 2 ** 20} MB. Choose the application's .bin file.`,
  });
}

export async function registerImageRoutes(app: HttpApp, imageService: ImageService) {
  await app.register((uploadApp, _options, done) => {
    // Any type is accepted, because `curl --data-binary` declares a form.
    uploadApp.removeAllContentTypeParsers();
    uploadApp.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: MAX_FIRMWARE_IMAGE_SIZE },
      (_request, body, callback) => callback(null, body),
    );
    uploadApp.setErrorHandler(throwUploadError);
    registerEndpoint(uploadApp, endpoints.uploadFirmwareImage, ({ actor, body, query }) =>
      imageService.uploadImage(actor, body, query.label),
    );
    done();
  });
  registerEndpoint(app, endpoints.listFirmwareImages, async () => ({
    firmwareImages: await imageService.listImages(),
  }));
  registerEndpoint(app, endpoints.getFirmwareImage, ({ params }) =>
    imageService.getImage(params.id),
  );
  registerEndpoint(app, endpoints.renameFirmwareImage, ({ actor, params, body }) =>
    imageService.renameImage(actor, params.id, body.label),
  );
  registerEndpoint(app, endpoints.deleteFirmwareImage, ({ actor, params }) =>
    imageService.deleteImage(actor, params.id),
  );
}

export function registerRolloutRoutes(
  app: HttpApp,
  rolloutService: RolloutService,
  viewService: RolloutViewService,
): void {
  registerEndpoint(app, endpoints.checkFirmwareCompatibility, async ({ params, body }) => ({
    nodes: await viewService.checkCompatibility(params.id, body.nodeIds),
  }));
  registerEndpoint(app, endpoints.listRollouts, async () => ({
    rollouts: await viewService.listRollouts(),
  }));
  registerEndpoint(app, endpoints.getRollout, ({ params }) => viewService.getRollout(params.id));
  registerEndpoint(app, endpoints.createRollout, async ({ actor, body }) =>
    viewService.getRollout(await rolloutService.createRollout(actor, body)),
  );
  registerEndpoint(app, endpoints.stopRollout, async ({ actor, params }) => {
    await rolloutService.stopRollout(actor, params.id);
    return viewService.getRollout(params.id);
  });
  registerEndpoint(app, endpoints.retryRollout, async ({ actor, params, body }) => {
    await rolloutService.retryRollout(actor, params.id, body?.nodeIds);
    return viewService.getRollout(params.id);
  });
}

/** A change is a bulk step, because it runs the scheduler over all rollouts. */
export function registerNodeFirmwareRoutes(
  app: HttpApp,
  bulkScheduler: BulkScheduler,
  service: NodeFirmwareService,
): void {
  registerEndpoint(app, endpoints.listFirmwareUpdates, async ({ actor }) => ({
    updates: await bulkScheduler.runStep(actor.userId, () => service.listUpdates(actor.userId)),
  }));
  registerEndpoint(app, endpoints.getNodeFirmware, ({ actor, params: { nodeId } }) =>
    service.getNodeFirmware({ ...actor, nodeId }),
  );
  registerEndpoint(app, endpoints.changeFirmwareUpdate, ({ actor, params: { nodeId, id }, body }) =>
    bulkScheduler.runStep(actor.userId, () => service.changeUpdate({ ...actor, nodeId }, id, body)),
  );
  registerEndpoint(app, endpoints.retryFirmwareUpdate, ({ actor, params: { nodeId, id } }) =>
    bulkScheduler.runStep(actor.userId, () => service.retryUpdate({ ...actor, nodeId }, id)),
  );
}
