const MAX_DEPTH = 32;
/** Bounds the cost of parsing and validation. A valid 128 KB config or time series has fewer. */
const MAX_VALUE_COUNT = 18_000;

/**
 * Describes the limit that JSON text exceeds, or returns null. It does not parse `text`, so a
 * refused value is never allocated. An empty object or array counts as two values.
 */
export function findExceededJsonLimit(text: string): string | null {
  let depth = 0;
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (character === '\\') index++;
    else if (isInString) continue;
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[' || character === ',') {
      if (character !== ',' && ++depth > MAX_DEPTH) return `maxDepth=${MAX_DEPTH}`;
      if (++valueCount > MAX_VALUE_COUNT) return `maxValueCount=${MAX_VALUE_COUNT}`;
    }
  }
  return null;
}
