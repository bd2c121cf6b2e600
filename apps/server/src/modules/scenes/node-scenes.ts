import {
  isJsonObject,
  MAX_LABEL_LENGTH,
  MAX_WRITE_GROUP_SIZE,
  normalizeLabel,
  normalizeParamValue,
  PARAM_TYPES,
  type Assignment,
  type ParamValue,
} from '@sdc/contracts';
import type { NodeConfig } from '../nodes';

const MAX_ENTRY_KEY_LENGTH = 128;
/** Bounds the rows of a node that keeps reporting new ids. */
const MAX_IMPORT_COUNT_PER_NODE = 1000;

interface ReportedList {
  nodeId: string;
  ownershipId: number;
  userId: string;
  paramKey: number;
  value: ParamValue;
  importedKeys: string[];
}

/** One node's part of a scene, from the firmware's scene service. */
export interface NodeScene extends Pick<ReportedList, 'nodeId' | 'ownershipId' | 'userId'> {
  entryKey: string;
  name: string;
  actions: Assignment[];
}

/** Returns the entries that have an id and have not been imported, each with its key. */
export function listNewEntries({ value, importedKeys }: ReportedList) {
  const entries = Array.isArray(value)
    ? value.flatMap((entry) => (isJsonObject(entry) ? [entry] : []))
    : [];
  const entriesByKey = new Map(
    entries.flatMap((entry) =>
      typeof entry.id === 'string' ? [[JSON.stringify(entry.id), entry] as const] : [],
    ),
  );
  for (const key of importedKeys) entriesByKey.delete(key);
  return [...entriesByKey]
    .filter(([key]) => key.length <= MAX_ENTRY_KEY_LENGTH)
    .slice(0, Math.max(MAX_IMPORT_COUNT_PER_NODE - importedKeys.length, 0));
}

/** Omits services and the values that a write would refuse. */
function listActions(nodeId: string, config: NodeConfig, action: ParamValue = null): Assignment[] {
  return Object.entries(isJsonObject(action) ? action : {}).flatMap(([deviceName, values]) => {
    const device = config.devices.get(deviceName);
    if (device?.isService !== false || !isJsonObject(values)) return [];
    return Object.entries(values).flatMap(([param, value]) => {
      const definition = device.params.get(param)?.definition;
      if (!definition?.properties.includes('write')) return [];
      const result = normalizeParamValue(definition, value);
      return result.isValid ? { nodeId, deviceName, param, value: result.value } : [];
    });
  });
}

/** Returns nothing if `list` is the value of another param than the node's scenes. */
export function listNewNodeScenes(list: ReportedList & { config: NodeConfig }): NodeScene[] {
  const { nodeId, ownershipId, userId, paramKey, config } = list;
  const isSceneList = [...config.devices.values()]
    .flatMap(({ params, isService }) => (isService ? [...params.values()] : []))
    .some(({ key, definition }) => key === paramKey && definition.type === PARAM_TYPES.scenes);
  return (isSceneList ? listNewEntries(list) : []).map(([entryKey, { name, action }]) => ({
    nodeId,
    ownershipId,
    userId,
    entryKey,
    name: normalizeLabel(typeof name === 'string' ? name.slice(0, MAX_LABEL_LENGTH) : ''),
    actions: listActions(nodeId, config, action).slice(0, MAX_WRITE_GROUP_SIZE),
  }));
}

/** Returns the most frequent name, since a node may have missed a renaming. */
export function selectSceneName(parts: NodeScene[]): string {
  const countsByName = new Map<string, number>();
  for (const { name } of parts) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  countsByName.delete('');
  return [...countsByName].sort((first, second) => second[1] - first[1])[0]?.[0] ?? 'Scene';
}
