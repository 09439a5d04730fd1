export { createDatabase, type Database } from "./database/connection";
export { createLogger } from "./logger";
export { migrateDatabase } from "./migrations/migrate";
export { upsertUser } from "./repositories/users";
export type { ApiRoutes } from "./routes";
export { type ServerOptions, startServer } from "./server";
export { importAsNewGroup } from "./services/imports";
export type { TrustedIssuer } from "./trusted-issuers";
