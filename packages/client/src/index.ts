export type * from "./backend/backend";
export { BackendError } from "./backend/backend-error";
export { createHttpBackend } from "./backend/http-backend";
export type * from "./ports";
export {
  SessionProvider,
  useSessionManager,
  useSessionState,
  useSyncEngine,
} from "./react/session-provider";
export * from "./react/snapshot-hooks";
export type * from "./session-manager";
export * from "./session/create-session-manager";
export type * from "./sync-engine";
export type * from "./views";
export { listKeys, removeKeysWithPrefix } from "./storage/storage-keys";
