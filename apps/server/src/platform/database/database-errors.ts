import pg from 'pg';

/** SQLSTATE classes: connection exception, rollback, insufficient resources, intervention. */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isReadOnlyError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '25006';
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '53100';
}

/** True if the same request can succeed once the database is available again. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (isReadOnlyError(error)) return true;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? NETWORK_ERROR_CODE_PATTERN.test(String(error.code))
    : CONNECTION_MESSAGE_PATTERN.test(error.message);
}

/** True if PostgreSQL refused a NUL character in a text or jsonb value. */
export function isUnstorableTextError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && ['22021', '22P05'].includes(error.code ?? '');
}

/** True if a row failed a CHECK constraint. */
export function isCheckViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23514';
}

/** True if a row referred to one that does not exist. */
export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

export function isUndefinedTableError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '42P01';
}
