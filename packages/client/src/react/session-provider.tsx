import { createContext, type ReactNode, use, useState, useSyncExternalStore } from "react";

import type { SessionManager, SessionState } from "../session-manager";
import type { SyncEngine } from "../sync-engine";

const SessionManagerContext = createContext<SessionManager | null>(null);

/** Null until the first sign-in. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

export function SessionProvider({ sessionManager, children }: SessionProviderProps) {
  const state = useSyncExternalStore(sessionManager.addStateListener, sessionManager.getState);
  // The last engine outlives its session, because signed-in screens unmount a frame after sign-out.
  const [engine, setEngine] = useState<SyncEngine | null>(null);
  if (state.status === "signedIn" && state.engine !== engine) setEngine(state.engine);

  return (
    <SessionManagerContext value={sessionManager}>
      <SyncEngineContext value={engine}>{children}</SyncEngineContext>
    </SessionManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error("useSessionManager requires a SessionProvider");
  return sessionManager;
}

export function useSessionState(): SessionState {
  const { addStateListener, getState } = useSessionManager();
  return useSyncExternalStore(addStateListener, getState);
}

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error("useSyncEngine was called before the first sign-in");
  return engine;
}
