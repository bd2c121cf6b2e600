import { endpoints } from '@sdc/contracts';
import type { TransactionScope } from '../../platform/database/transaction';
import { registerEndpoint } from '../../platform/http/register-endpoint';
import type { Platform } from '../../platform/platform';
import type { NodesModule, Ownership } from '../nodes';
import { PreferenceRepository } from './preferences.repository';
import { PreferenceService } from './preferences.service';

export type { PreferenceService };

/** Each user's temperature unit and arrangement of the home screen. */
export function createPreferencesModule(
  { createRateLimiter, database, eventBus, jobQueue, lifecycle }: Platform,
  { nodes: { events, nodeAccessService } }: { nodes: NodesModule },
) {
  const preferenceService = new PreferenceService({ database, eventBus, nodeAccessService });
  const updateLimiter = createRateLimiter({ name: 'preferences', limit: 200, windowMs: 10_000 });
  // The access that remains after a transfer is known only once its transaction has committed.
  const enqueueJobs = jobQueue.defineJob<{ userId: string }>({
    type: 'preference-cleanup',
    concurrency: 1,
    retryDelaysMs: [2_000, 60_000, 600_000],
    runJob: ({ userId }) => preferenceService.removeInaccessibleDevices(userId),
  });

  async function enqueueCleanup(scope: TransactionScope, ownerships: Ownership[]) {
    const nodeIds = ownerships.map(({ nodeId }) => nodeId);
    const users = await new PreferenceRepository(scope.transaction).listReferringUsers(nodeIds);
    await enqueueJobs(scope, users);
  }

  events.ownershipsEnding.addHandler(enqueueCleanup);
  events.sharesRemoved.addHandler(enqueueCleanup);
  lifecycle.addRoutes((app) => {
    registerEndpoint(app, endpoints.getPreferences, ({ userId }) =>
      preferenceService.getPreferences(userId),
    );
    registerEndpoint(app, endpoints.updatePreferences, async ({ userId, body }) => {
      await updateLimiter.consumeQuota(userId);
      return preferenceService.applyOperations(userId, body.operations);
    });
  });
  return { preferenceService };
}
