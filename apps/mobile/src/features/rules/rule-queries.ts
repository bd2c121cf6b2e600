import type { Rule, ServerEvent } from '@sdc/contracts';
import { useQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services';

const ROOT_KEY = ['rules'];
const LIST_KEY = [...ROOT_KEY, 'list'];
const getRunsKey = (ruleId: string) => [...ROOT_KEY, 'runs', ruleId];
const getTimedWritesKey = (nodeId: string) => [...ROOT_KEY, 'timedWrites', nodeId];

/** Invalidation alone would keep a first request that started before the change. */
async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Waits for a running request, whose result would overwrite the change. */
async function changeList(queryClient: QueryClient, changeRules: (rules: Rule[]) => Rule[]) {
  const filter = { queryKey: LIST_KEY, fetchStatus: 'fetching' } as const;
  await queryClient.refetchQueries(filter, { cancelRefetch: false });
  queryClient.setQueryData<Rule[]>(LIST_KEY, (rules) => rules && changeRules(rules));
}

function upsertRule(rules: Rule[], newRule: Rule): Rule[] {
  if (!rules.some(({ id }) => id === newRule.id)) return [...rules, newRule];
  return rules.map((rule) =>
    rule.id === newRule.id && rule.stateVersion <= newRule.stateVersion ? newRule : rule,
  );
}

async function applyEvent(queryClient: QueryClient, event: ServerEvent): Promise<void> {
  if (event.type === 'snapshot') {
    await reloadQueries(queryClient, ROOT_KEY);
  } else if (event.type === 'timedWrites.changed') {
    await reloadQueries(queryClient, getTimedWritesKey(event.nodeId));
  } else if (event.type === 'rule.removed') {
    await changeList(queryClient, (rules) => rules.filter(({ id }) => id !== event.ruleId));
  } else if (event.type === 'rule.updated') {
    void reloadQueries(queryClient, getRunsKey(event.rule.id));
    await changeList(queryClient, (rules) => upsertRule(rules, event.rule));
  }
}

/** Keeps the queries of this file current. It is called once for the session. */
export function useRuleEvents(): void {
  const { ruleService } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => ruleService.subscribeToEvents((event) => void applyEvent(queryClient, event)),
    [ruleService, queryClient],
  );
}

/** Shows the result of a command without waiting for its event. */
export function useRuleCache() {
  const queryClient = useQueryClient();
  return {
    applyEvent: (event: ServerEvent) => applyEvent(queryClient, event),
    reloadRules: () => reloadQueries(queryClient, LIST_KEY),
    reloadRuns: (ruleId: string) => reloadQueries(queryClient, getRunsKey(ruleId)),
  };
}

export function useRulesQuery() {
  const { ruleService } = useServices();
  return useQuery({ queryKey: LIST_KEY, queryFn: ruleService.listRules, staleTime: Infinity });
}

export function useRunsQuery(ruleId: string) {
  const { ruleService } = useServices();
  return useQuery({ queryKey: getRunsKey(ruleId), queryFn: () => ruleService.listRuns(ruleId) });
}

export function useTimedWritesQuery(nodeId: string) {
  const { ruleService } = useServices();
  return useQuery({
    queryKey: getTimedWritesKey(nodeId),
    queryFn: () => ruleService.listTimedWrites(nodeId),
  });
}

/** No event announces another user's rule, so the list is loaded whenever `isFocused` turns true. */
export function useNodeRulesQuery(nodeId: string, { isFocused }: { isFocused: boolean }) {
  const { ruleService } = useServices();
  return useQuery({
    queryKey: [...ROOT_KEY, 'node', nodeId],
    queryFn: () => ruleService.listNodeRules(nodeId),
    subscribed: isFocused,
  });
}
