import type { AuthenticatedBackend } from "../backend/backend";
import { BackendError } from "../backend/backend-error";
import { createEmitter } from "../utils/emitter";

export type Connection = ReturnType<typeof createConnection>;

/** Sends the engine's requests, and infers from their outcomes whether the server is reachable. */
export function createConnection(backend: AuthenticatedBackend, onUnauthenticated: () => void) {
  const changes = createEmitter();
  let isReachable = true;
  let isClosed = false;
  let nextRequestIndex = 0;
  let latestSettledIndex = 0;

  /** Ignores an outcome older than the last one, such as a timeout from before a reconnection. */
  function recordOutcome(requestIndex: number, hasReply: boolean): void {
    if (isClosed || requestIndex < latestSettledIndex) return;
    latestSettledIndex = requestIndex;
    if (isReachable === hasReply) return;
    isReachable = hasReply;
    changes.emitEvent();
  }

  function assertOpen(): void {
    if (isClosed) throw new BackendError("unauthenticated");
  }

  async function sendRequest<Data>(
    call: (backend: AuthenticatedBackend) => Promise<Data>,
  ): Promise<Data> {
    assertOpen();
    const requestIndex = nextRequestIndex++;
    try {
      const data = await call(backend);
      assertOpen();
      recordOutcome(requestIndex, true);
      return data;
    } catch (error) {
      const code = error instanceof BackendError ? error.code : "offline";
      recordOutcome(requestIndex, code !== "offline" && code !== "unavailable");
      if (code === "unauthenticated" && !isClosed) onUnauthenticated();
      throw error;
    }
  }

  return {
    sendRequest,
    openGroupSocket: backend.openGroupSocket,
    addChangeListener: changes.addListener,
    isReachable: () => isReachable,
    markUnreachable: () => recordOutcome(nextRequestIndex++, false),
    isClosed: () => isClosed,
    /** Later requests, and those in flight, reject. */
    closeConnection: () => {
      isClosed = true;
    },
  };
}
