import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { WriteService } from './writes.service';

export function registerWriteRoutes(app: HttpApp, writeService: WriteService): void {
  registerEndpoint(app, endpoints.createWrite, ({ userId, params, body }) =>
    writeService.createWrite({ userId, nodeId: params.nodeId }, body),
  );
  registerEndpoint(app, endpoints.getWrite, ({ userId, params }) =>
    writeService.getWrite({ userId, nodeId: params.nodeId }, params.id),
  );
}
