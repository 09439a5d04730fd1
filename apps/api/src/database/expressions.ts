import { type Insertable, type RawBuilder, sql } from "kysely";

import type { Tables } from "./tables";

/** Unlike `in`, this takes one parameter for any number of `ids`, zero included. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** Sends all `rows` as one JSON parameter, so the statement's text is the same for any number. */
export function buildBulkInsert<Table extends keyof Tables>(
  table: Table,
  columns: readonly (keyof Tables[Table] & string)[],
  rows: readonly Insertable<Tables[Table]>[],
): RawBuilder<unknown> {
  const tableName = sql.raw(table);
  const columnList = sql.raw(columns.join(", "));
  return sql`
    insert into ${tableName} (${columnList})
    select ${columnList} from json_populate_recordset(null::${tableName}, ${JSON.stringify(rows)})`;
}

/** Builds the SET list of an upsert that overwrites `columns`. */
export function assignExcluded(columns: readonly string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `${column} = excluded.${column}`).join(", "));
}
