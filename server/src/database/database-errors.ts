import pg from 'pg';

/** SQLSTATE: connection exception, insufficient resources, operator intervention, idle timeout. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57|25P03)/;

/** pg and pg-pool report these conditions as plain errors without a code. */
const LOST_CONNECTION_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying|^Query read timeout/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isPrimaryKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === `${error.table}_pkey`;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (!(error instanceof Error)) return false;
  const { syscall = '' } = error as NodeJS.ErrnoException;
  return (
    ['connect', 'getaddrinfo', 'read', 'write'].includes(syscall) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}
