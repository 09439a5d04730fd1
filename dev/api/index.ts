export {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from "./database-admin";
export { type DevServer, type DevServerOptions, startDevServer } from "./dev-server";
