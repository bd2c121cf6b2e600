import { PARAM_TYPES, type NodeChanges } from '@sdc/contracts';
import { ServiceError } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import type {
  NodeAccessService,
  NodeConfig,
  NodeConfigService,
  NodeRequest,
  OwnershipService,
} from '../nodes';
import type { WriteService } from './writes/writes.service';

interface NodeLabelDependencies extends Pick<Platform, 'logger'> {
  nodeAccessService: NodeAccessService;
  nodeConfigService: NodeConfigService;
  ownershipService: OwnershipService;
  writeService: WriteService;
}

/** Returns the writes that copy the new display names to the devices' own name params. */
function buildNameWrites(config: NodeConfig, { devices = [] }: NodeChanges) {
  const displayNames = new Map(devices.map(({ name, displayName }) => [name, displayName]));
  return [...displayNames].flatMap(([deviceName, value]) => {
    const device = config.devices.get(deviceName);
    if (device === undefined || device.isService) {
      throw new ServiceError('invalid_request', `Unknown device: name=${deviceName}`, {
        userMessage: 'This device no longer exists',
      });
    }
    return [...device.params.values()]
      .filter(({ definition }) => definition.type === PARAM_TYPES.name)
      .map(({ definition }) => ({ deviceName, param: definition.name, value }));
  });
}

/** Stores the names that an owner gives, and also writes them to the node. */
export class NodeLabelService {
  constructor(private readonly dependencies: NodeLabelDependencies) {}

  async updateLabels(request: NodeRequest, changes: NodeChanges): Promise<void> {
    const { nodeAccessService, nodeConfigService, ownershipService, writeService, logger } =
      this.dependencies;
    const grant = await nodeAccessService.requireAccess({ ...request, action: 'manage' });
    const nameWrites = buildNameWrites(await nodeConfigService.loadConfig(grant), changes);
    await ownershipService.updateLabels(request, changes);
    // The stored name takes precedence, so an offline node or a read-only param is no failure.
    for (const nameWrite of nameWrites) {
      await writeService.createWrite(request, nameWrite).catch((error: unknown) => {
        logger.debug({ err: error, nodeId: grant.nodeId }, 'Name param was not written');
      });
    }
  }
}
