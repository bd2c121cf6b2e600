import type { ActorSource, Schedule, WriteRequest } from '@sdc/contracts';
import type { ReportMatch } from '../writes/write-dispatcher';
import { canCauseChange, listDueSchedules } from './due-schedules';
import type { ReportedParam, ReportedState } from './reported-state';

export interface ParamChange extends WriteRequest {
  paramKey: number;
  /** Null for a change at the device. */
  actorUserId: string | null;
  source?: ActorSource;
  scheduleName?: string;
}

/** Lists the changed controls that are not the echo of a write. A read-only param is a reading. */
export function listReportedChanges(
  state: ReportedState,
  params: ReportedParam[],
  { writtenParamKeys, sideEffectUserIds }: ReportMatch,
  receivedAtMs: number,
): ParamChange[] {
  const changes: ParamChange[] = [];
  let dueSchedules: Schedule[] | undefined;
  for (const param of params) {
    const { device, deviceName, definition, paramKey, value, isChanged } = param;
    if (!isChanged || value === null || writtenParamKeys.includes(paramKey)) continue;
    if (device?.isService !== false || !definition?.properties.includes('write')) continue;
    if (definition.uiType === 'hidden') continue;
    dueSchedules ??= listDueSchedules(state, receivedAtMs);
    const actorUserId = sideEffectUserIds.get(paramKey) ?? null;
    const schedule = dueSchedules.find((candidate) => canCauseChange(candidate, param));
    const scheduleName = actorUserId === null ? schedule?.name : undefined;
    changes.push({
      paramKey,
      actorUserId,
      scheduleName,
      deviceName,
      param: definition.name,
      value,
    });
  }
  return changes;
}
