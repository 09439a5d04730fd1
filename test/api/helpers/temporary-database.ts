import { randomBytes } from "node:crypto";

import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from "@potright/dev/api";

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty, uniquely named database on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `potright_test_${randomBytes(8).toString("hex")}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
