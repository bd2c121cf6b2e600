import {
  arePosixTimeZonesEqual,
  buildPosixTimeZone,
  getCurrentZoneName,
  getViewerTimeZone,
  PARAM_TYPES,
  parsePosixTimeZone,
  type Node,
  type UtcOffsetGetter,
} from '@sdc/contracts';
import { useMemo } from 'react';
import { findServiceParam } from '../nodes/node-selectors';

const FIRMWARE_DEFAULT_TIME_ZONE = 'Asia/Shanghai';

export interface NodeTimeZone {
  /** The IANA name, or null for a POSIX string that matches no known zone. */
  name: string | null;
  /** The node has reported no zone, so its clock uses the firmware's default. */
  isDefault: boolean;
  getUtcOffset: UtcOffsetGetter;
}

function matchesPosixTimeZone(timeZone: string, posixTimeZone: string): boolean {
  try {
    const expectedZone = buildPosixTimeZone(timeZone, Date.now());
    return posixTimeZone === '' || arePosixTimeZonesEqual(expectedZone, posixTimeZone);
  } catch {
    // The node may report any text, and Intl throws for a name that it does not know.
    return false;
  }
}

/** The clock follows `posixTimeZone`; writing that string leaves a stale `reportedName` behind. */
export function resolveNodeTimeZone(reportedName: string, posixTimeZone: string): NodeTimeZone {
  if (posixTimeZone === '') {
    const isDefault = !matchesPosixTimeZone(reportedName, posixTimeZone);
    const timeZone = isDefault ? FIRMWARE_DEFAULT_TIME_ZONE : reportedName;
    const getUtcOffset = parsePosixTimeZone(buildPosixTimeZone(timeZone, Date.now()));
    return { name: getCurrentZoneName(timeZone), isDefault, getUtcOffset };
  }
  const candidates = posixTimeZone === 'UTC0' ? [] : [reportedName, getViewerTimeZone()];
  const name = [...candidates, 'UTC'].find((item) => matchesPosixTimeZone(item, posixTimeZone));
  return {
    name: name === undefined ? null : getCurrentZoneName(name),
    isDefault: false,
    getUtcOffset: parsePosixTimeZone(posixTimeZone),
  };
}

function getReportedText(node: Node, paramType: string): string {
  const value = findServiceParam(node, paramType)?.param.value;
  return typeof value === 'string' ? value : '';
}

export function useNodeTimeZone(node: Node): NodeTimeZone {
  const name = getReportedText(node, PARAM_TYPES.timeZone);
  const posixTimeZone = getReportedText(node, PARAM_TYPES.posixTimeZone);
  return useMemo(() => resolveNodeTimeZone(name, posixTimeZone), [name, posixTimeZone]);
}
