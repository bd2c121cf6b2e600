/**
 * Formats a PostgreSQL array faster than pg, which runs two replacements on every element. JSON
 * escapes the same way, provided that no string holds a control character, as no JSON text does.
 */
export function formatArray(elements: (number | string | null)[]): string {
  return `{${JSON.stringify(elements).slice(1, -1)}}`;
}
