import { endpoints } from '@sdc/contracts';
import { registerEndpoint, type HttpApp } from '../../http/register-endpoint';
import type { ActivityService } from './activity.service';

export function registerActivityRoutes(app: HttpApp, activityService: ActivityService): void {
  registerEndpoint(app, endpoints.listActivity, ({ userId, query }) =>
    activityService.listAccountActivity(userId, query),
  );
  registerEndpoint(app, endpoints.listNodeActivity, ({ userId, params, query }) =>
    activityService.listNodeActivity({ userId, nodeId: params.nodeId }, query),
  );
}
