export type * from "./ports";
export type * from "./session-manager";
export type * from "./sync-engine";
export type * from "./views";
