export { createMemoryBackend } from "./memory-backend";
export { createMemoryServer } from "./memory-server";
