import type { Comparison, RuleDefinition, WriteAction } from '@sdc/contracts';

export function listWriteActions({ actions }: Pick<RuleDefinition, 'actions'>): WriteAction[] {
  return actions.filter((action) => action.type === 'write');
}

export function listStopConditions(definition: RuleDefinition): Comparison[] {
  return listWriteActions(definition).flatMap(({ revert }) => revert?.stopCondition ?? []);
}

/** `nodeIds` omits the nodes of the scenes. */
export function listReferences(definition: RuleDefinition) {
  const { triggers, conditions, actions } = definition;
  const parts = [...triggers, ...conditions, ...actions, ...listStopConditions(definition)];
  return {
    nodeIds: [...new Set(parts.flatMap((part) => ('nodeId' in part ? part.nodeId : [])))],
    sceneIds: actions.flatMap((action) => (action.type === 'scene' ? action.sceneId : [])),
  };
}
