import {
  canPlayRole,
  PARAM_TYPES,
  paramRoleSchema,
  type DeviceChanges,
  type NodeChanges,
} from '@sdc/contracts';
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

function requireValidChanges(
  config: NodeConfig,
  { name, params = [], roles = {} }: DeviceChanges,
): void {
  const device = config.devices.get(name);
  if (device === undefined || device.isService) {
    throw new ServiceError('invalid_request', `Unknown device: name=${name}`, {
      userMessage: 'This device no longer exists',
    });
  }
  const unknownParam = params.find((param) => !device.params.has(param.name));
  if (unknownParam) {
    throw new ServiceError(
      'invalid_request',
      `Unknown param: deviceName=${name}, param=${unknownParam.name}`,
      {
        userMessage: 'This device no longer has one of these values',
      },
    );
  }
  for (const role of paramRoleSchema.options) {
    const paramName = roles[role];
    if (typeof paramName !== 'string') continue;
    const param = device.params.get(paramName);
    if (param && canPlayRole(param.definition, role)) continue;
    throw new ServiceError(
      'invalid_request',
      `Param cannot play role: deviceName=${name}, param=${paramName}, role=${role}`,
      {
        userMessage: "This value can't be used for that",
      },
    );
  }
}

/** Returns the writes that copy the new display names to the devices' own name params. */
function buildNameWrites(config: NodeConfig, { devices = [] }: NodeChanges) {
  const displayNames = new Map(
    devices.flatMap(({ name, displayName }) =>
      displayName === undefined ? [] : [[name, displayName] as const],
    ),
  );
  return [...displayNames].flatMap(([deviceName, value]) => {
    const params = config.devices.get(deviceName)?.params.values() ?? [];
    return [...params]
      .filter(({ definition }) => definition.type === PARAM_TYPES.name)
      .map(({ definition }) => ({ deviceName, param: definition.name, value }));
  });
}

/** Stores an owner's names and overrides, and also writes the names to the node. */
export class NodeLabelService {
  constructor(private readonly dependencies: NodeLabelDependencies) {}

  async updateLabels(request: NodeRequest, changes: NodeChanges): Promise<void> {
    const { nodeAccessService, nodeConfigService, ownershipService, writeService, logger } =
      this.dependencies;
    const grant = await nodeAccessService.requireAccess({ ...request, action: 'manage' });
    const config = await nodeConfigService.loadConfig(grant);
    for (const device of changes.devices ?? []) requireValidChanges(config, device);
    await ownershipService.updateLabels(request, changes);
    // The stored name takes precedence, so an offline node or a read-only param is no failure.
    for (const nameWrite of buildNameWrites(config, changes)) {
      await writeService.createWrite(request, nameWrite).catch((error: unknown) => {
        logger.debug({ err: error, nodeId: grant.nodeId }, 'Name param was not written');
      });
    }
  }
}
