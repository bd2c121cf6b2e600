import { PARAM_TYPES, scheduleSchema, type ParamValue } from '@sdc/contracts';
import { findServiceParam } from '../nodes/node-selectors';
import type { NodeStore, WriteOutcome } from '../nodes/node-store';
import { NOT_CONFIRMED } from '../nodes/write-tracker';
import { arePosixTimeZonesEqual, buildPosixTimeZone } from './posix-time-zone';
import { getFirmwareZoneName } from './time-zone-names';

/** The firmware can neither clear `TZ` nor set it to UTC, but knows this name for the same time. */
const UTC_EQUIVALENT_NAME = 'Atlantic/Reykjavik';

/** The firmware keeps the timers that it set in the former zone until each schedule is edited. */
function listRescheduleOperations(schedules: ParamValue | undefined) {
  return (Array.isArray(schedules) ? schedules : []).flatMap((entry) => {
    const schedule = scheduleSchema.safeParse(entry).data;
    const usesLocalTime = schedule?.enabled && schedule.triggers[0]?.rsec === undefined;
    return usesLocalTime ? [{ id: schedule.id, operation: 'edit' }] : [];
  });
}

/**
 * Sets the node's clock to the IANA zone `timeZone`. The POSIX string is written if the firmware
 * does not know the name or has outdated rules for it, as for Mexico City, Cairo and Tehran.
 */
export async function writeTimeZone(
  nodeStore: NodeStore,
  nodeId: string,
  timeZone: string,
): Promise<WriteOutcome> {
  function findParam(paramType: string) {
    const node = nodeStore.state.getState().nodesById.get(nodeId);
    return node && findServiceParam(node, paramType);
  }

  async function writeValue(paramType: string, value: ParamValue) {
    const address = findParam(paramType)?.address;
    return address ? nodeStore.writeParam(address, value, { isSilent: true }) : NOT_CONFIRMED;
  }

  const hasFormerName = Boolean(findParam(PARAM_TYPES.timeZone)?.param.value);
  const firmwareName =
    timeZone === 'UTC' && hasFormerName ? UTC_EQUIVALENT_NAME : getFirmwareZoneName(timeZone);
  let outcome =
    firmwareName === null ? NOT_CONFIRMED : await writeValue(PARAM_TYPES.timeZone, firmwareName);

  const posixTimeZone = buildPosixTimeZone(timeZone, Date.now());
  const posixParam = findParam(PARAM_TYPES.posixTimeZone)?.param;
  const hasCurrentRules =
    outcome.status === 'applied' &&
    timeZone !== 'UTC' &&
    typeof posixParam?.value === 'string' &&
    arePosixTimeZonesEqual(posixParam.value, posixTimeZone);
  if (posixParam && !hasCurrentRules) {
    outcome = await writeValue(PARAM_TYPES.posixTimeZone, posixTimeZone);
  }

  const operations = listRescheduleOperations(findParam(PARAM_TYPES.schedules)?.param.value);
  if (outcome.status !== 'applied' || operations.length === 0) return outcome;
  return writeValue(PARAM_TYPES.schedules, operations);
}
