import { ACTIVITY_TYPES, getActivityKind, type ActivityFilter } from '@sdc/contracts';
import { sql } from 'kysely';

/**
 * Returns disjoint conditions whose union is `matchesActivityFilter`. Each names one entry type,
 * because an index returns the rows of several types in no order.
 */
export function listFilterConditions({ kind, actorUserId, deviceName }: ActivityFilter) {
  if ((kind ?? actorUserId ?? deviceName) === undefined) return [sql`true`];
  const types = ACTIVITY_TYPES.filter(
    (type) => kind === undefined || getActivityKind(type) === kind,
  );
  return types.map((type) => {
    const conditions = [sql`entry_type = ${sql.lit(type)}`];
    if (actorUserId !== undefined) conditions.push(sql`actor_user_id = ${actorUserId}`);
    if (deviceName !== undefined && type === 'param.changed') {
      conditions.push(sql`device_key = hashtextextended(${deviceName}, 0)`);
    }
    return sql.join(conditions, sql` and `);
  });
}
