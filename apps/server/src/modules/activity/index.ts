import { endpoints } from '@sdc/contracts';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { NodesModule } from '../nodes';
import type { SharingModule } from '../sharing';
import type { StateModule } from '../state';
import { addNodeHandlers, addSharingHandlers, addStateHandlers } from './activity-handlers';
import { ActivityLog } from './activity-log';
import { ActivityUpdateThrottle } from './activity-update-throttle';
import { ActivityService } from './activity.service';
import { ParamActivityRecorder } from './param-activity-recorder';

export { activityUpdatedChannel } from './activity-log';
export type { ActivityUpdate } from './activity.repository';
export type { ActivityLog };

export type ActivityModule = ReturnType<typeof createActivityModule>;

interface ActivityModuleDependencies {
  nodes: NodesModule;
  state: StateModule;
  sharing: SharingModule;
}

/** The log of who changed what. Each entry commits with its change. */
export function createActivityModule(
  { clock, database, eventBus, lifecycle }: Platform,
  { nodes, state, sharing }: ActivityModuleDependencies,
) {
  const { nodeAccessService } = nodes;
  const activityLog = new ActivityLog({ clock, eventBus });
  const updateThrottle = new ActivityUpdateThrottle(activityLog, clock);
  const activityService = new ActivityService({ clock, database, nodeAccessService });

  addNodeHandlers(nodes, activityLog);
  addStateHandlers(state, activityLog);
  addSharingHandlers(sharing, activityLog);
  state.reportCommitter.addPart(new ParamActivityRecorder(updateThrottle));

  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.listActivity, ({ userId, query }) =>
      activityService.listAccountActivity(userId, query),
    );
    registerEndpoint(app, endpoints.listNodeActivity, ({ userId, params, query }) =>
      activityService.listNodeActivity({ userId, nodeId: params.nodeId }, query),
    );
  });
  lifecycle.addComponent(updateThrottle);
  lifecycle.addRetentionTask('activity', (time) => activityService.deleteExpiredEntries(time));
  return { activityLog };
}
