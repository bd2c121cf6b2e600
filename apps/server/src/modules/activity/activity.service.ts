import { canPerformNodeAction, type ActivityEntry, type ActivityPage } from '@sdc/contracts';
import { DAY_MS } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { NodeAccessService, NodeRequest } from '../nodes';
import { ActivityRepository, type ActivityRange } from './activity.repository';

const ACTIVITY_RETENTION_MS = 365 * DAY_MS;

interface ActivityDependencies extends Pick<Platform, 'database' | 'clock'> {
  nodeAccessService: NodeAccessService;
}

/** One entry beyond the limit shows whether there is a next page. */
function extendRange(range: ActivityRange): ActivityRange {
  return { ...range, limit: range.limit + 1 };
}

function buildPage(candidates: ActivityEntry[], { limit }: ActivityRange): ActivityPage {
  const entries = candidates
    .toSorted((first, second) => Number(second.id) - Number(first.id))
    .slice(0, limit);
  const lastEntry = candidates.length > limit ? entries.at(-1) : undefined;
  return { entries, nextCursor: lastEntry?.id ?? null };
}

export class ActivityService {
  private readonly repository: ActivityRepository;

  constructor(private readonly dependencies: ActivityDependencies) {
    this.repository = new ActivityRepository(dependencies.database);
  }

  async listAccountActivity(userId: string, range: ActivityRange): Promise<ActivityPage> {
    const ownershipIds = await this.dependencies.nodeAccessService.listSharedOwnershipIds(userId);
    const entryLists = await Promise.all([
      this.repository.listPrimaryUserEntries(userId, extendRange(range)),
      this.repository.listSecondaryUserEntries(userId, ownershipIds, extendRange(range)),
    ]);
    return buildPage(entryLists.flat(), range);
  }

  async listNodeActivity(
    { userId, nodeId }: NodeRequest,
    range: ActivityRange,
  ): Promise<ActivityPage> {
    const { nodeAccessService, clock } = this.dependencies;
    const grant = await nodeAccessService.requireAccess({ userId, nodeId, action: 'read' });
    const { ownershipId, access } = grant;
    const entries = canPerformNodeAction(access, 'manage', clock.getTimeMs())
      ? await this.repository.listOwnershipEntries(ownershipId, extendRange(range))
      : await this.repository.listSecondaryUserEntries(userId, [ownershipId], extendRange(range));
    return buildPage(entries, range);
  }

  deleteExpiredEntries(currentTime: Date): Promise<void> {
    const cutoffTime = new Date(currentTime.getTime() - ACTIVITY_RETENTION_MS);
    return this.repository.deleteEntriesBefore(cutoffTime);
  }
}
