import { runQuery } from "@potright/dev/api";

/** Returns every row of every table as text, to search for values that must not be stored. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const [row] = await runQuery(
    databaseUrl,
    "select schema_to_xml('public', false, false, '') as dump",
  );
  return String(row?.dump);
}
