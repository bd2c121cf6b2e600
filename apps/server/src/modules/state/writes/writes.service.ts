import { randomUUID } from 'node:crypto';
import {
  canPerformNodeAction,
  getTargetKey,
  labelSchema,
  MAX_WRITES_PER_SECOND,
  PARAM_TYPES,
  type Assignment,
  type ParamWrite,
  type WriteRequest,
  type WriteResult,
} from '@sdc/contracts';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../../platform/actor';
import { DAY_MS } from '../../../platform/clock';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { RateLimiter } from '../../../platform/rate-limiter';
import {
  createAccessError,
  isAutomationService,
  type NodeAccessService,
  type NodeConfigService,
  type NodeGrant,
  type NodeRequest,
  type OwnershipService,
} from '../../nodes';
import { prepareAutomationWrite } from './automation-operations';
import { writesRequestedChannel, type RequestedWrite } from './write-channels';
import {
  buildConfirmation,
  createValueError,
  requireValidValue,
  requireWritableParam,
  type WriteContext,
} from './write-target';
import { WriteRepository } from './writes.repository';

const WRITE_RATE_LIMIT = { name: 'writes', limit: MAX_WRITES_PER_SECOND, windowMs: 1000 };
const GROUP_RATE_LIMIT = { name: 'write-groups', limit: 2000, windowMs: 10_000 };
const WRITE_RETENTION_MS = 7 * DAY_MS;
const MAX_CACHED_GRANT_COUNT = 10_000;

interface WriteDependencies extends Pick<
  Platform,
  'clock' | 'createRateLimiter' | 'database' | 'eventBus' | 'genericPlanPool'
> {
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  ownershipService: OwnershipService;
}

interface PreparedWrite extends RequestedWrite {
  /** A name param may not be persistent, so the server also keeps the primary user's name. */
  displayName?: string;
}

function catchRefusal<Result>(result: Promise<Result>): Promise<Result | ServiceError> {
  return result.catch((error: unknown) => {
    if (error instanceof ServiceError) return error;
    throw error;
  });
}

export class WriteService {
  private readonly repository: WriteRepository;
  private readonly rateLimiter: RateLimiter;
  private readonly groupRateLimiter: RateLimiter;
  private readonly cachedGrants = new LRUCache<string, NodeGrant>({ max: MAX_CACHED_GRANT_COUNT });

  constructor(private readonly dependencies: WriteDependencies) {
    this.repository = new WriteRepository(dependencies.database, dependencies.genericPlanPool);
    this.rateLimiter = dependencies.createRateLimiter(WRITE_RATE_LIMIT);
    this.groupRateLimiter = dependencies.createRateLimiter(GROUP_RATE_LIMIT);
  }

  async createWrite(nodeRequest: NodeRequest, request: WriteRequest): Promise<ParamWrite> {
    const { nodeAccessService } = this.dependencies;
    const { userId, apiToken, nodeId } = nodeRequest;
    await this.rateLimiter.consumeQuota(userId);
    // A grant includes the limits of its actor's API token.
    const grantKey = `${apiToken?.id ?? userId}/${nodeId}`;
    const cachedGrant = this.cachedGrants.get(grantKey);
    if (cachedGrant) {
      // Saves a query: the insert verifies the grant. Only the current one may refuse the write.
      const preparedWrite = await catchRefusal(
        this.prepareWrite(nodeRequest, cachedGrant, request),
      );
      const isAccepted = !(preparedWrite instanceof ServiceError);
      if (isAccepted && (await this.sendWrites([preparedWrite], cachedGrant.fingerprint))) {
        return preparedWrite.write;
      }
      this.cachedGrants.delete(grantKey);
    }
    const grant = await nodeAccessService.requireAccess({ ...nodeRequest, action: 'control' });
    this.cachedGrants.set(grantKey, grant);
    const preparedWrite = await this.prepareWrite(nodeRequest, grant, request);
    await this.sendWrites([preparedWrite]);
    return preparedWrite.write;
  }

  /** Each assignment succeeds or fails independently. */
  async createWriteGroup(actor: Actor, assignments: Assignment[]): Promise<WriteResult[]> {
    await this.groupRateLimiter.consumeQuota(actor.userId, Math.max(assignments.length, 1));
    const nodeIds = [...new Set(assignments.map(({ nodeId }) => nodeId))];
    const grants = await this.dependencies.nodeAccessService.listGrants(actor, nodeIds, 'control');
    const grantsByNodeId = new Map(grants.map((grant) => [grant.nodeId, grant]));
    // Fills the cache with one query, where the writes would each make their own.
    await this.dependencies.nodeConfigService.attachConfigs(grants);
    const lastAssignments = new Map(assignments.map((entry) => [getTargetKey(entry), entry]));

    const prepareAssignment = async (assignment: Assignment) => {
      const { nodeId } = assignment;
      const grant = grantsByNodeId.get(nodeId);
      if (!grant) throw createAccessError({ ...actor, nodeId, action: 'control' });
      if (lastAssignments.get(getTargetKey(assignment)) !== assignment) {
        throw createValueError(assignment, 'A later value in the same request replaces this one');
      }
      return this.prepareWrite(actor, grant, assignment);
    };
    const results: (PreparedWrite | ServiceError)[] = [];
    for (const assignment of assignments) {
      results.push(await catchRefusal(prepareAssignment(assignment)));
    }
    await this.sendWrites(
      results.flatMap((result) => (result instanceof ServiceError ? [] : result)),
    );
    return results.map((result) =>
      result instanceof ServiceError ? { error: result.formatResponse() } : { write: result.write },
    );
  }

  /** The writes of other users, and those to services, can hold restricted values. */
  async getWrite(request: NodeRequest, writeId: string): Promise<ParamWrite> {
    const { nodeAccessService, nodeConfigService, clock } = this.dependencies;
    const { userId } = request;
    const grant = await nodeAccessService.requireAccess({ ...request, action: 'read' });
    const write = await this.repository.findWrite(writeId, grant.ownershipId);
    if (write) {
      const device = (await nodeConfigService.loadConfig(grant)).devices.get(write.deviceName);
      const ownWriteAction = device?.isService === false ? 'read' : 'audit';
      const action = write.userId === userId ? ownWriteAction : 'manage';
      if (canPerformNodeAction(grant.access, action, clock.getTimeMs())) return write;
    }
    throw new ServiceError('forbidden', `Write is not readable: userId=${userId}, id=${writeId}`);
  }

  deleteExpiredWrites(currentTime: Date): Promise<void> {
    return this.repository.deleteWritesBefore(new Date(currentTime.getTime() - WRITE_RETENTION_MS));
  }

  /** Passes stored writes, once, to the processes with the nodes' connections. */
  dispatchWrites(writes: RequestedWrite[]): void {
    const { eventBus } = this.dependencies;
    if (writes.length > 0) eventBus.publishMessage(writesRequestedChannel, writes);
  }

  private async sendWrites(writes: PreparedWrite[], grantFingerprint?: string): Promise<boolean> {
    const { ownershipService } = this.dependencies;
    if (writes.length === 0) return true;
    if (!(await this.repository.insertWrites(writes, grantFingerprint))) return false;
    this.dispatchWrites(writes);
    for (const { write, displayName } of writes) {
      if (displayName === undefined) continue;
      const devices = [{ name: write.deviceName, displayName }];
      await ownershipService.updateLabels(write, { devices });
    }
    return true;
  }

  private async prepareWrite(
    { userId, source }: Actor,
    grant: NodeGrant,
    request: WriteRequest,
  ): Promise<PreparedWrite> {
    const { nodeConfigService, clock } = this.dependencies;
    const { nodeId, ownershipId, isOnline, processId, access } = grant;
    const config = await nodeConfigService.loadConfig(grant);
    const context = { config, access, currentTimeMs: clock.getTimeMs() };
    const { value, ...tracking } = await this.validateWrite(nodeId, context, request);
    if (!isOnline || processId === null) {
      throw new ServiceError('node_offline', `Node is offline: nodeId=${nodeId}`);
    }
    const write: ParamWrite = {
      id: randomUUID(),
      nodeId,
      userId,
      deviceName: request.deviceName,
      param: request.param,
      value,
      status: 'pending',
      isDelivered: false,
      createdAt: clock.getDate().toISOString(),
    };
    return { processId, ownershipId, write, source, ...tracking };
  }

  private async validateWrite(nodeId: string, context: WriteContext, request: WriteRequest) {
    const { device, param } = requireWritableParam(context, request);
    const { key, definition } = param;
    if (isAutomationService(device) && definition.dataType === 'array') {
      const storedValue = await this.repository.findReportedValue(nodeId, key);
      return prepareAutomationWrite({ context, request, device, param, storedValue });
    }
    const value = requireValidValue(context, param, request);
    const isRenaming =
      definition.type === PARAM_TYPES.name &&
      canPerformNodeAction(context.access, 'manage', context.currentTimeMs);
    return {
      value,
      confirmation: buildConfirmation(param),
      displayName: isRenaming ? labelSchema.safeParse(value).data : undefined,
    };
  }
}
