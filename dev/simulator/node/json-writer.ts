export type JsonMember = readonly [name: string, jsonText: string | undefined];

/** Joins members that are JSON text already, and omits undefined ones. */
export function formatObject(members: JsonMember[]): string {
  const texts = members.flatMap(([name, jsonText]) =>
    jsonText === undefined ? [] : `${JSON.stringify(name)}:${jsonText}`,
  );
  return `{${texts.join(',')}}`;
}

export function formatArray(itemTexts: string[]): string {
  return `[${itemTexts.join(',')}]`;
}

/** Prints a 32-bit float with five decimals: 1234.56 becomes `1234.56006`. */
export function formatFloat(value: number, hasLenientJson = false): string {
  const float = Math.fround(value);
  if (Number.isFinite(float)) return float.toFixed(5);
  if (!hasLenientJson) return 'null';
  return Number.isNaN(float) ? 'nan' : String(float).replace('Infinity', 'inf');
}
