import type { DeviceOverrides, OverrideChanges } from '../api/presentation';

/** Applies `changes` field by field, also within `roles` and within each of `params`. */
export function mergeOverrides(
  current: DeviceOverrides,
  { isReset, ...changes }: OverrideChanges,
): DeviceOverrides {
  const previous: DeviceOverrides = isReset ? { room: current.room } : current;
  const merged = { ...previous, ...changes };
  // A relay that is inverted as a lock must not stay inverted as a garage door.
  if ((merged.kind ?? null) !== (previous.kind ?? null))
    Object.assign(merged, { roles: changes.roles, isInverted: changes.isInverted });
  else if (changes.roles) merged.roles = { ...previous.roles, ...changes.roles };
  if (changes.params) {
    const paramsByName = new Map(previous.params?.map((param) => [param.name, param]));
    for (const param of changes.params) {
      paramsByName.set(param.name, { ...paramsByName.get(param.name), ...param });
    }
    merged.params = [...paramsByName.values()];
  }
  return merged;
}
