import { normalizeLabel } from '@sdc/contracts';
import type { Database } from '../../../platform/database/database';
import type { NodeConfig, NodeConfigService } from '../../nodes';

/** Keeps a row within the size limit of a B-tree entry. */
const MAX_TEXT_LENGTH = 128;
const BATCH_SIZE = 100;

function formatText(text: string): string {
  return normalizeLabel(text.slice(0, MAX_TEXT_LENGTH));
}

function updateConfigColumns(database: Database, nodeId: string, config: NodeConfig) {
  const devices = [...config.devices.values()].filter(({ isService }) => !isService);
  const onlyDeviceName = devices.length === 1 ? devices[0]?.name : undefined;
  const names = [config.name, onlyDeviceName, config.type, devices[0]?.name];
  return database
    .updateTable('fleetNodes')
    .set({
      isConfigCopied: true,
      defaultName: names.map((name) => formatText(name ?? '')).find(Boolean) ?? null,
      onlyDeviceName: onlyDeviceName?.replaceAll('\0', '\uFFFD') ?? null,
      model: formatText(config.model),
      fwVersion: formatText(config.fwVersion),
    })
    .where('nodeId', '=', nodeId);
}

/** Triggers copy the other columns of `fleet_nodes`, but they cannot parse a config. */
export async function copyConfig(transaction: Database, nodeId: string, config: NodeConfig) {
  await updateConfigColumns(transaction, nodeId, config).execute();
}

/** Copies the configs that were stored before `fleet_nodes` existed. */
export async function copyEarlierConfigs(database: Database, configService: NodeConfigService) {
  for (;;) {
    const references = await database
      .selectFrom('fleetNodes')
      .leftJoin('nodeConfigs', 'nodeConfigs.nodeId', 'fleetNodes.nodeId')
      .select(['fleetNodes.nodeId', 'configHash'])
      .where('isConfigCopied', '=', false)
      .limit(BATCH_SIZE)
      .execute();
    if (references.length === 0) return;
    for (const { nodeId, config } of await configService.attachConfigs(references)) {
      // Another process may have received a newer config meanwhile.
      await updateConfigColumns(database, nodeId, config)
        .where('isConfigCopied', '=', false)
        .execute();
    }
  }
}
