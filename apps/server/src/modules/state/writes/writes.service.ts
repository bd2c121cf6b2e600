import { randomUUID } from 'node:crypto';
import {
  canPerformNodeAction,
  labelSchema,
  MAX_WRITES_PER_SECOND,
  PARAM_TYPES,
  type ParamWrite,
  type WriteRequest,
} from '@sdc/contracts';
import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../../platform/clock';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { RateLimiter } from '../../../platform/rate-limiter';
import {
  isAutomationService,
  type NodeAccessService,
  type NodeConfigService,
  type NodeGrant,
  type NodeRequest,
  type OwnershipService,
} from '../../nodes';
import { prepareAutomationWrite } from './automation-operations';
import { writeRequestedChannel, type RequestedWrite } from './write-channels';
import { requireValidValue, requireWritableParam } from './write-target';
import { WriteRepository } from './writes.repository';

const WRITE_RATE_LIMIT = { name: 'writes', limit: MAX_WRITES_PER_SECOND, windowMs: 1000 };
const WRITE_RETENTION_MS = 7 * DAY_MS;
const MAX_CACHED_GRANT_COUNT = 10_000;

interface WriteDependencies extends Pick<
  Platform,
  'clock' | 'createRateLimiter' | 'database' | 'eventBus' | 'pool'
> {
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  ownershipService: OwnershipService;
}

export class WriteService {
  private readonly repository: WriteRepository;
  private readonly rateLimiter: RateLimiter;
  private readonly cachedGrants = new LRUCache<string, NodeGrant>({ max: MAX_CACHED_GRANT_COUNT });

  constructor(private readonly dependencies: WriteDependencies) {
    this.repository = new WriteRepository(dependencies.database, dependencies.pool);
    this.rateLimiter = dependencies.createRateLimiter(WRITE_RATE_LIMIT);
  }

  async createWrite({ userId, nodeId }: NodeRequest, request: WriteRequest): Promise<ParamWrite> {
    const { nodeAccessService } = this.dependencies;
    await this.rateLimiter.consumeQuota(userId);
    const grantKey = `${userId}/${nodeId}`;
    let grant = this.cachedGrants.get(grantKey);
    let write = grant && (await this.sendWriteIfGrantIsCurrent(grant, request));
    if (!grant || !write) {
      this.cachedGrants.delete(grantKey);
      grant = await nodeAccessService.requireAccess({ userId, nodeId, action: 'control' });
      this.cachedGrants.set(grantKey, grant);
      write = await this.sendWrite(grant, request);
    }
    await this.storeWrittenName(grant, write);
    return write;
  }

  /** Stores a pending write and passes it, once, to the process with the node's connection. */
  async sendWrite(grant: NodeGrant, request: WriteRequest): Promise<ParamWrite> {
    const requestedWrite = await this.buildWrite(grant, request);
    await this.repository.insertWrite(requestedWrite);
    return this.publishWrite(requestedWrite);
  }

  /** A secondary user sees only their own writes, because others can hold restricted values. */
  async getWrite({ userId, nodeId }: NodeRequest, writeId: string): Promise<ParamWrite> {
    const { nodeAccessService, clock } = this.dependencies;
    const grant = await nodeAccessService.requireAccess({ userId, nodeId, action: 'read' });
    const write = await this.repository.findWrite(writeId, grant.ownershipId);
    const canManage = canPerformNodeAction(grant.access, 'manage', clock.getTimeMs());
    if (write && (canManage || write.userId === userId)) return write;
    throw new ServiceError('forbidden', `Write is not readable: userId=${userId}, id=${writeId}`);
  }

  deleteExpiredWrites(currentTime: Date): Promise<void> {
    return this.repository.deleteWritesBefore(new Date(currentTime.getTime() - WRITE_RETENTION_MS));
  }

  /**
   * Saves the query for the grant: the insert verifies `cachedGrant`. Returns undefined, and has no
   * effect, if that grant is outdated or refuses the write, since only the current one may refuse.
   */
  private async sendWriteIfGrantIsCurrent(cachedGrant: NodeGrant, request: WriteRequest) {
    try {
      const requestedWrite = await this.buildWrite(cachedGrant, request);
      const isInserted = await this.repository.insertWrite(requestedWrite, cachedGrant.fingerprint);
      return isInserted ? this.publishWrite(requestedWrite) : undefined;
    } catch (error) {
      if (error instanceof ServiceError) return undefined;
      throw error;
    }
  }

  private publishWrite(requestedWrite: RequestedWrite): ParamWrite {
    this.dependencies.eventBus.publishMessage(writeRequestedChannel, requestedWrite);
    return requestedWrite.write;
  }

  private async buildWrite(grant: NodeGrant, request: WriteRequest): Promise<RequestedWrite> {
    const { userId, nodeId, ownershipId, isOnline, processId } = grant;
    const { value, ...tracking } = await this.prepareWrite(grant, request);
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
      createdAt: this.dependencies.clock.getDate().toISOString(),
    };
    return { processId, ownershipId, write, ...tracking };
  }

  /** A name param may not be persistent, so the server also keeps the primary user's name. */
  private async storeWrittenName(grant: NodeGrant, write: ParamWrite): Promise<void> {
    const { nodeConfigService, ownershipService, clock } = this.dependencies;
    const device = (await nodeConfigService.loadConfig(grant)).devices.get(write.deviceName);
    if (device?.params.get(write.param)?.definition.type !== PARAM_TYPES.name) return;
    const displayName = labelSchema.safeParse(write.value).data;
    if (!displayName || !canPerformNodeAction(grant.access, 'manage', clock.getTimeMs())) return;
    await ownershipService.updateLabels(write, { devices: [{ name: device.name, displayName }] });
  }

  private async prepareWrite(grant: NodeGrant, request: WriteRequest) {
    const { nodeConfigService, clock } = this.dependencies;
    const config = await nodeConfigService.loadConfig(grant);
    const context = { config, access: grant.access, currentTimeMs: clock.getTimeMs() };
    const { device, param } = requireWritableParam(context, request);
    const { key, definition } = param;
    if (isAutomationService(device) && definition.dataType === 'array') {
      const storedValue = await this.repository.findReportedValue(grant.nodeId, key);
      return prepareAutomationWrite({ context, request, device, param, storedValue });
    }
    // A Wi-Fi reset disconnects the node before it can echo.
    const isAppliedOnDelivery =
      definition.uiType === 'trigger' || definition.type === PARAM_TYPES.wifiReset;
    return {
      value: requireValidValue(param, request),
      confirmation: { paramKey: key, isAppliedOnDelivery, resultParamKeys: [key] },
    };
  }
}
