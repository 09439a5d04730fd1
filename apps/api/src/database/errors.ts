import { DatabaseError } from "pg";

/**
 * SQLSTATE classes and codes: connection exception, read-only standby, transaction rollback,
 * insufficient resources, not accepting connections or lock timeout, and operator intervention.
 */
const TRANSIENT_SQLSTATE = /^(?:08|25006|25P03|40|53|55|57)/;

/** The driver raises these without a code. */
const CONNECTION_FAILURE_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True when the same query may succeed later without a change to the request. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? "");
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  return (
    error instanceof Error && ("syscall" in error || CONNECTION_FAILURE_MESSAGE.test(error.message))
  );
}

/** True when a statement wrote a game whose id belongs to another group. */
export function isGameIdConflict(error: unknown): boolean {
  return error instanceof DatabaseError && error.constraint === "games_fixed_group";
}
