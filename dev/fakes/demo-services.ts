import { createFileService } from '@sdc/mobile/src/services/files/create-file-service';
import { createCameraPermission } from '@sdc/mobile/src/services/permissions/camera-permission';
import { createUnavailablePushService } from '@sdc/mobile/src/services/push/push-service';
import type { Services } from '@sdc/mobile/src/services/services';
import { createFakeServices } from './fake-services';
import { buildHousehold } from './household/household';

/** A signed-in sample household that needs no server. Files and the camera are the real ones. */
export function createDemoServices(): Services {
  return {
    ...createFakeServices({ ...buildHousehold(), server: { canSelectServer: false } }).services,
    pushService: createUnavailablePushService(),
    fileService: createFileService(),
    cameraPermission: createCameraPermission(),
  };
}
