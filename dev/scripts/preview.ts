import { ensureDatabase, getDatabaseUrl } from "../api";
import { buildDevWebApp, DEV_WEB_DIRECTORY } from "./expo-cli";
import { runScript, startSeededServer } from "./run-script";

runScript(async () => {
  // Fails before the slow build when PostgreSQL is unreachable.
  await ensureDatabase(getDatabaseUrl());
  await buildDevWebApp();
  const { url } = await startSeededServer(DEV_WEB_DIRECTORY);
  console.log(`Potright is running at ${url}`);
});
