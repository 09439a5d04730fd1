import { type Insertable, type RawBuilder, sql } from "kysely";

import type { Tables } from "./tables";

/** Unlike `in`, this takes one parameter for any number of `ids`, zero included. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** Selects `rows` with all columns of `table` from one parameter. An omitted column is null. */
export function selectRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): RawBuilder<unknown> {
  return sql`select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}
