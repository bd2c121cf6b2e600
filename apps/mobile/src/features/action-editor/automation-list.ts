import {
  getServiceActions,
  PARAM_TYPES,
  paramValuesSchema,
  scheduleSchema,
  scheduleTriggerSchema,
  SERVICE_TYPES,
  type Node,
  type Param,
} from '@sdc/contracts';
import { z } from 'zod';
import { findServiceParam, isNodeActionAllowed, type ParamAddress } from '../../services';

const TYPES_BY_KIND = {
  scene: { serviceType: SERVICE_TYPES.scenes, paramType: PARAM_TYPES.scenes },
  schedule: { serviceType: SERVICE_TYPES.schedule, paramType: PARAM_TYPES.schedules },
};
export type AutomationKind = keyof typeof TYPES_BY_KIND;

/** Another app may have stored anything, so each field but `id` has a fallback. */
const entrySchema = z.object({
  id: z.string().min(1),
  name: z.string().catch(''),
  action: paramValuesSchema.catch({}),
  enabled: z.boolean().catch(false),
  triggers: z.array(scheduleTriggerSchema).catch([]),
  validity: scheduleSchema.shape.validity.catch(undefined),
});
/** A scene or schedule as its node reported it. A scene uses only `id`, `name` and `action`. */
export type AutomationEntry = z.infer<typeof entrySchema>;

export interface AutomationList {
  address: ParamAddress;
  entries: AutomationEntry[];
  /** Reported items without an id, which no operation can address. */
  unreadableCount: number;
  /** The node's entry limit if it has been reached, otherwise null. */
  reachedLimit: number | null;
}

const listsByParam = new WeakMap<Param, AutomationList>();

/** Returns the same object until the node reports another list, so store selectors can use it. */
export function findAutomationList(node: Node, kind: AutomationKind): AutomationList | undefined {
  const target = findServiceParam(node, TYPES_BY_KIND[kind].paramType);
  if (target === undefined) return undefined;
  const { param, address } = target;
  if (!listsByParam.has(param)) {
    const items = Array.isArray(param.value) ? param.value : [];
    const entries = items.flatMap((item) => entrySchema.safeParse(item).data ?? []);
    listsByParam.set(param, {
      address,
      entries,
      unreadableCount: items.length - entries.length,
      reachedLimit: items.length >= (param.maxItemCount ?? Infinity) ? param.maxItemCount : null,
    });
  }
  return listsByParam.get(param);
}

export interface EntryKey {
  kind: AutomationKind;
  id: string;
}

export function findEntry(node: Node, { kind, id }: EntryKey): AutomationEntry | undefined {
  return findAutomationList(node, kind)?.entries.find((entry) => entry.id === id);
}

export function canWriteAutomations(node: Node | undefined, kind: AutomationKind): boolean {
  return isNodeActionAllowed(node, getServiceActions(TYPES_BY_KIND[kind].serviceType).write);
}
