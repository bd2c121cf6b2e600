import type { DeviceConfig, NodeConfig, ParamConfig } from '../../modules/nodes';

/** Matches what precedes a value: `{"device":{"param":`, `},"device":{"param":` or `,"param":`. */
const MEMBER_PREFIX_PATTERN = /(?:(?:^\{|\},)"([^"]*)":\{|,)"([^"]*)":/y;
/** Matches a string, or a character that delimits values. */
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"?|[[\]{},]/gs;
const REPORT_SUFFIX = '}}';
/** Each backtracking step can scan the rest of the report again. */
const MAX_BACKTRACK_COUNT = 4;

/** Returns the index after a value that is not a string, or -1. */
function findValueEnd(text: string, startIndex: number): number {
  let depth = 0;
  for (const { 0: token, index } of text.slice(startIndex).matchAll(TOKEN_PATTERN)) {
    if (token === '[' || token === '{') depth++;
    else if (depth === 0) return startIndex + index;
    else if (token === ']' || token === '}') depth--;
  }
  return -1;
}

/** Yields each index at which the value can end, nearest first. Any quote can end a string. */
function* listValueEnds(text: string, startIndex: number): Generator<number> {
  if (text[startIndex] !== '"') {
    const endIndex = findValueEnd(text, startIndex);
    if (endIndex > startIndex) yield endIndex;
    return;
  }
  let quoteIndex = startIndex;
  while ((quoteIndex = text.indexOf('"', quoteIndex + 1)) >= 0) yield quoteIndex + 1;
}

/**
 * Escapes the string values of a report from firmware before 2.0.0, which prints them as they are.
 * A string ends at the first quote after which the rest reads as further params of `config`.
 * Returns null if the report has no such reading.
 */
export function escapeRawStrings(text: string, config: NodeConfig): string | null {
  const visitedParams = new Set<ParamConfig>();
  let backtrackCount = 0;

  function escapeMembers(index: number, currentDevice?: DeviceConfig): string | null {
    if (currentDevice && text.slice(index) === REPORT_SUFFIX) return REPORT_SUFFIX;
    MEMBER_PREFIX_PATTERN.lastIndex = index;
    const [prefix, deviceName, paramName = ''] = MEMBER_PREFIX_PATTERN.exec(text) ?? [];
    const device = deviceName === undefined ? currentDevice : config.devices.get(deviceName);
    const param = device?.params.get(paramName);
    if (prefix === undefined || param === undefined || visitedParams.has(param)) return null;

    visitedParams.add(param);
    const startIndex = index + prefix.length;
    for (const endIndex of listValueEnds(text, startIndex)) {
      const remainingJson = escapeMembers(endIndex, device);
      if (backtrackCount > MAX_BACKTRACK_COUNT) return null;
      if (remainingJson === null) continue;
      const value = text.slice(startIndex, endIndex);
      return (
        prefix +
        (value.startsWith('"') ? JSON.stringify(value.slice(1, -1)) : value) +
        remainingJson
      );
    }
    visitedParams.delete(param);
    backtrackCount++;
    return null;
  }

  return escapeMembers(0);
}
