import { type RawBuilder, sql } from "kysely";

import type { Tables } from "./tables";

/** Unlike `in`, this takes one parameter for any number of `ids`, zero included. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** Reads all rows from one JSON array, so the statement's text is the same for any number. */
export function buildBulkInsert<Table extends keyof Tables>(
  table: Table,
  columns: readonly (keyof Tables[Table] & string)[],
  rowsJson: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const tableName = sql.raw(table);
  const columnList = sql.raw(columns.join(", "));
  return sql`
    insert into ${tableName} (${columnList})
    select ${columnList} from json_populate_recordset(null::${tableName}, ${rowsJson})`;
}

/** Builds the SET list of an upsert that overwrites `columns`. */
export function assignExcluded(columns: readonly string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `${column} = excluded.${column}`).join(", "));
}
