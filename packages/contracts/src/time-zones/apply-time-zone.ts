import type { Node } from '../api/nodes';
import type { Param, ParamValue } from '../api/params';
import type { Assignment, Target } from '../api/writes';
import { scheduleSchema } from '../rules/automations';
import { PARAM_TYPES } from '../rules/standard-types';
import { arePosixTimeZonesEqual, buildPosixTimeZone } from './build-posix-time-zone';
import { getFirmwareZoneName } from './time-zone-names';

/** The firmware can neither clear `TZ` nor set it to UTC, but knows this name for the same time. */
const UTC_EQUIVALENT_NAME = 'Atlantic/Reykjavik';

interface NodeWriter<Outcome> {
  getNode: () => Promise<Node> | Node | undefined;
  /** Resolves when the write has settled and `getNode` shows its result. */
  writeValue: (assignment: Assignment) => Promise<Outcome>;
}

/** Finds a service param by its type, since firmware may give it and its service any name. */
export function findServiceParam(
  node: Node,
  paramType: string,
): { param: Param; address: Target } | undefined {
  for (const service of node.services) {
    const param = service.params.find(({ type }) => type === paramType);
    if (param === undefined) continue;
    return { param, address: { nodeId: node.id, deviceName: service.name, param: param.name } };
  }
  return undefined;
}

/** The firmware keeps the timers that it set in the former zone until each schedule is edited. */
function listRescheduleOperations(schedules: ParamValue | undefined) {
  return (Array.isArray(schedules) ? schedules : []).flatMap((entry) => {
    const schedule = scheduleSchema.safeParse(entry).data;
    const usesLocalTime = schedule?.enabled && schedule.triggers[0]?.rsec === undefined;
    return usesLocalTime ? [{ id: schedule.id, operation: 'edit' }] : [];
  });
}

/**
 * Sets a node's clock to the IANA zone `timeZone`. The POSIX string is written if the firmware does
 * not know the name or has outdated rules for it, as for Mexico City, Cairo and Tehran. Returns the
 * outcome of the last write, or undefined if the node has no param for the zone.
 */
export async function applyTimeZone<Outcome extends { status: string }>(
  timeZone: string,
  currentTimeMs: number,
  { getNode, writeValue }: NodeWriter<Outcome>,
): Promise<Outcome | undefined> {
  let node = await getNode();
  const findParam = (paramType: string) => node && findServiceParam(node, paramType);

  async function writeParam(paramType: string, value: ParamValue) {
    const address = findParam(paramType)?.address;
    const outcome = address && (await writeValue({ ...address, value }));
    node = await getNode();
    return outcome;
  }

  const hasFormerName = Boolean(findParam(PARAM_TYPES.timeZone)?.param.value);
  const firmwareName =
    timeZone === 'UTC' && hasFormerName ? UTC_EQUIVALENT_NAME : getFirmwareZoneName(timeZone);
  let outcome =
    firmwareName === null ? undefined : await writeParam(PARAM_TYPES.timeZone, firmwareName);

  const posixTimeZone = buildPosixTimeZone(timeZone, currentTimeMs);
  const posixParam = findParam(PARAM_TYPES.posixTimeZone)?.param;
  const hasCurrentRules =
    outcome?.status === 'applied' &&
    timeZone !== 'UTC' &&
    typeof posixParam?.value === 'string' &&
    arePosixTimeZonesEqual(posixParam.value, posixTimeZone);
  if (posixParam && !hasCurrentRules) {
    outcome = await writeParam(PARAM_TYPES.posixTimeZone, posixTimeZone);
  }

  const operations = listRescheduleOperations(findParam(PARAM_TYPES.schedules)?.param.value);
  if (outcome?.status !== 'applied' || operations.length === 0) return outcome;
  return writeParam(PARAM_TYPES.schedules, operations);
}
