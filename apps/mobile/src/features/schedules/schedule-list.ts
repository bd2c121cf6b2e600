import {
  isRevertTimer,
  PARAM_TYPES,
  paramValuesSchema,
  scheduleSchema,
  scheduleTriggerSchema,
  type Node,
  type Param,
} from '@sdc/contracts';
import { z } from 'zod';
import { findServiceParam, type ParamAddress } from '../../services';

/** Another app may have stored anything, so each field but `id` has a fallback. */
const entrySchema = z.object({
  id: z.string().min(1),
  name: z.string().catch(''),
  action: paramValuesSchema.catch({}),
  enabled: z.boolean().catch(false),
  triggers: z.array(scheduleTriggerSchema).catch([]),
  validity: scheduleSchema.shape.validity.catch(undefined),
});
/** A schedule as its node reported it. */
export type ScheduleEntry = z.infer<typeof entrySchema>;

export interface ScheduleList {
  address: ParamAddress;
  /** Without the timers of pending reverts, which the server manages. */
  entries: ScheduleEntry[];
  /** Reported items without an id, which no operation can address. */
  unreadableCount: number;
  /** The node's entry limit if it has been reached, otherwise null. */
  reachedLimit: number | null;
}

const listsByParam = new WeakMap<Param, ScheduleList>();

/** Returns the same object until the node reports another list, so store selectors can use it. */
export function findScheduleList(node: Node): ScheduleList | undefined {
  const target = findServiceParam(node, PARAM_TYPES.schedules);
  if (target === undefined) return undefined;
  const { param, address } = target;
  if (!listsByParam.has(param)) {
    const items = Array.isArray(param.value) ? param.value : [];
    const entries = items.flatMap((item) => entrySchema.safeParse(item).data ?? []);
    listsByParam.set(param, {
      address,
      entries: entries.filter((entry) => !isRevertTimer(entry)),
      unreadableCount: items.length - entries.length,
      reachedLimit: items.length >= (param.maxItemCount ?? Infinity) ? param.maxItemCount : null,
    });
  }
  return listsByParam.get(param);
}

export function findEntry(node: Node, id: string): ScheduleEntry | undefined {
  return findScheduleList(node)?.entries.find((entry) => entry.id === id);
}
