import { type CompiledQuery, type RawBuilder, sql } from "kysely";

import type { Executor } from "./tables";

/** Returns the placeholder for the value that is passed under `name` when the query runs. */
export type BindValue<Values> = (name: keyof Values) => RawBuilder<unknown>;

/** Compiles a query once instead of on every call, which matters on the path of a game write. */
export function precompileQuery<Values, Row>(
  buildQuery: (bind: BindValue<Values>) => RawBuilder<Row>,
): (db: Executor, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= buildQuery((name) => sql.val(name)).compile(db);
    const parameters = query.parameters.map((name) => values[name as keyof Values]);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
