import type { RuleTrigger } from '@sdc/contracts';
import { useAuthState, useNodeStore, type NodeStoreState } from '../../../services';
import { useValueFormat, type ValueFormat } from '../../controls';

/** What wording a rule requires besides the rule. */
export interface RuleContext extends ValueFormat, Pick<NodeStoreState, 'nodesById' | 'scenes'> {
  userId: string | undefined;
  /** A write of the value that one of these waits for reads "keep" instead of "turn". */
  triggers?: RuleTrigger[];
}

/** Re-renders on every report of any node; a list row uses `useRuleText`. */
export function useRuleContext(): RuleContext {
  const nodesById = useNodeStore((state) => state.nodesById);
  const scenes = useNodeStore((state) => state.scenes);
  return { ...useValueFormat(), nodesById, scenes, userId: useAuthState().user?.id };
}

export function useRuleText(buildText: (context: RuleContext) => string): string {
  const valueFormat = useValueFormat();
  const userId = useAuthState().user?.id;
  return useNodeStore(({ nodesById, scenes }) =>
    buildText({ ...valueFormat, nodesById, scenes, userId }),
  );
}
