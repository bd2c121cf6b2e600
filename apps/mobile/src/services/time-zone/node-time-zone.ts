import { PARAM_TYPES, type Node } from '@sdc/contracts';
import { useMemo } from 'react';
import { findServiceParam } from '../nodes/node-selectors';
import { arePosixTimeZonesEqual, buildPosixTimeZone, parseStandardOffset } from './posix-time-zone';
import { getCurrentZoneName, getViewerTimeZone } from './time-zone-names';
import { createUtcOffsetGetter, type UtcOffsetGetter } from './utc-offset';

const FIRMWARE_DEFAULT_TIME_ZONE = 'Asia/Shanghai';

export interface NodeTimeZone {
  /** The IANA name, or null for a POSIX string that matches no known zone. */
  name: string | null;
  /** The node has reported no zone, so its clock uses the firmware's default. */
  isDefault: boolean;
  /** Without `name`, this is always the offset of standard time. */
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
  const candidates =
    posixTimeZone === '' ? [reportedName] : [reportedName, getViewerTimeZone(), 'UTC'];
  const matchingName = candidates.find((name) => matchesPosixTimeZone(name, posixTimeZone));
  if (matchingName === undefined && posixTimeZone !== '') {
    return { name: null, isDefault: false, getUtcOffset: () => parseStandardOffset(posixTimeZone) };
  }
  const timeZone = matchingName ?? FIRMWARE_DEFAULT_TIME_ZONE;
  return {
    name: getCurrentZoneName(timeZone),
    isDefault: matchingName === undefined,
    getUtcOffset: createUtcOffsetGetter(timeZone),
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
