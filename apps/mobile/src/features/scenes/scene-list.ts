import type { Node } from '@sdc/contracts';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNodeStore, type NodeStoreState } from '../../services';
import {
  buildNodeAction,
  canWriteAutomations,
  findAutomationList,
  findEntry,
  listDeviceActions,
  planRemoval,
  planSave,
  type AutomationList,
  type DeviceAction,
  type EntryKey,
} from '../action-editor';

/** The entries that have the same id on one or more nodes. */
export interface Scene {
  id: string;
  /** More than one if a node missed a renaming. */
  names: string[];
  nodeIds: string[];
  actions: DeviceAction[];
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function groupScenes(lists: AutomationList[]): Scene[] {
  const scenesById = new Map<string, Scene>();
  for (const { address, entries } of lists) {
    for (const { id, name, action } of entries) {
      const scene = scenesById.get(id) ?? { id, names: [], nodeIds: [], actions: [] };
      if (name !== '' && !scene.names.includes(name)) scene.names.push(name);
      scene.nodeIds.push(address.nodeId);
      scene.actions.push(...listDeviceActions(address.nodeId, action));
      scenesById.set(id, scene);
    }
  }
  return [...scenesById.values()].sort((first, second) =>
    nameCollator.compare(first.names.join(), second.names.join()),
  );
}

function selectSceneLists({ nodesById }: NodeStoreState): AutomationList[] {
  return [...nodesById.values()].flatMap((node) => findAutomationList(node, 'scene') ?? []);
}

/** Renders again only when a node reports its list of scenes. */
export function useScenes(): Scene[] {
  const lists = useNodeStore(useShallow(selectSceneLists));
  return useMemo(() => groupScenes(lists), [lists]);
}

/** Returns why the user can create no scene at all, or null if they can. */
export function selectCreationRestriction({ nodesById }: NodeStoreState) {
  const nodes = [...nodesById.values()];
  const hasScenes = (node: Node) => findAutomationList(node, 'scene') !== undefined;
  if (nodes.some((node) => hasScenes(node) && canWriteAutomations(node, 'scene'))) return null;
  if (nodes.length === 0) return 'noDevices';
  return nodes.some(hasScenes) ? 'viewOnly' : 'unsupported';
}

/** Removes the scene from a node once the user has removed all of that node's devices from it. */
export function planSceneSave(
  node: Node,
  key: EntryKey,
  values: { name: string; actions: DeviceAction[] },
) {
  const { name, actions } = values;
  if (actions.some(({ nodeId }) => nodeId === node.id)) {
    return planSave(node, key, { name, action: buildNodeAction(node.id, actions) });
  }
  const entry = findEntry(node, key);
  const hadNoDevices = entry !== undefined && Object.keys(entry.action).length === 0;
  return hadNoDevices ? planSave(node, key, { name }) : planRemoval(node, key);
}
