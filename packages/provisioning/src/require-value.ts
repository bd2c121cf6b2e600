/** Narrows a value that an earlier step must have set. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`Value is missing: name=${name}`);
  return value;
}
