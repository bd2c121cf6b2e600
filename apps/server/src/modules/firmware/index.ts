import type { Platform } from '../../platform/platform';
import type { AccountsModule } from '../accounts';
import type { ActivityModule } from '../activity';
import type { NodesModule } from '../nodes';
import type { NotificationsModule } from '../notifications';
import type { StateModule } from '../state';
import { DownloadSender } from './downloads/download-sender';
import { DownloadUrls } from './downloads/download-urls';
import { registerDownloadRoute } from './downloads/downloads.routes';
import {
  registerImageRoutes,
  registerNodeFirmwareRoutes,
  registerRolloutRoutes,
} from './firmware.routes';
import { ImageService } from './images/images.service';
import { formatShutdownWarning, RolloutScheduler } from './rollouts/rollout-scheduler';
import { RolloutViewService } from './rollouts/rollout-views.service';
import { RolloutService } from './rollouts/rollouts.service';
import { NodeFirmwareService } from './updates/node-firmware.service';
import { UpdateAnnouncer } from './updates/update-announcer';
import { UpdateStore } from './updates/update-store';
import { UpdateTracker } from './updates/update-tracker';
import { UpdateRepository } from './updates/updates.repository';

export {
  updatesOfferedChannel,
  type UpdateOffer,
  type UpdateSignal,
} from './updates/update-signals';
export type { UpdateTracker };

interface FirmwareModuleDependencies {
  accounts: AccountsModule;
  nodes: NodesModule;
  state: StateModule;
  notifications: NotificationsModule;
  activity: ActivityModule;
}

/** Firmware images, their rollouts and their download. */
export function createFirmwareModule(
  { bulkScheduler, clock, config, database, eventBus, lifecycle, logger }: Platform,
  {
    accounts: { adminActionLog },
    nodes: { nodeAccessService, nodeConfigService },
    state: { events, nodeViewService },
    notifications: { notificationService },
    activity: { activityLog },
  }: FirmwareModuleDependencies,
) {
  const downloadUrls = new DownloadUrls(config);
  const updateAnnouncer = new UpdateAnnouncer({
    activityLog,
    eventBus,
    nodeViewService,
    notificationService,
  });
  const updateStore = new UpdateStore({
    clock,
    config,
    database,
    downloadUrls,
    eventBus,
    nodeConfigService,
    updateAnnouncer,
  });
  const scheduler = new RolloutScheduler({ clock, database, logger, updateStore });
  const { requestRun: requestScheduling, advanceRollouts: runScheduler } = scheduler;
  const updateTracker = new UpdateTracker({ database, requestScheduling, updateStore });
  const downloadSender = new DownloadSender({ clock, database, logger, updateTracker });

  events.presenceChanged.addHandler((scope, transitions) => {
    if (transitions.some(({ isOnline }) => isOnline)) scope.addCommitCallback(requestScheduling);
    return Promise.resolve();
  });
  lifecycle.addRoutes(async (app) => {
    await registerImageRoutes(
      app,
      new ImageService({ adminActionLog, clock, database, updateStore }),
    );
    registerRolloutRoutes(
      app,
      new RolloutService({ adminActionLog, clock, scheduler, updateAnnouncer, updateStore }),
      new RolloutViewService({ clock, database, nodeConfigService, nodeViewService, updateStore }),
    );
    registerNodeFirmwareRoutes(
      app,
      bulkScheduler,
      new NodeFirmwareService({ clock, database, nodeAccessService, runScheduler, updateStore }),
    );
    registerDownloadRoute(app, { database, downloadSender, downloadUrls });
  });
  for (const component of [scheduler, updateTracker, downloadSender]) {
    lifecycle.addComponent(component);
  }
  return {
    updateTracker,
    findShutdownWarning: async () =>
      formatShutdownWarning(await new UpdateRepository(database).countRunningUpdates()),
  };
}
