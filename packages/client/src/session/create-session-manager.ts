import type { Session } from "@potright/domain";

import type { Backend } from "../backend/backend";
import { BackendError } from "../backend/backend-error";
import type { KeyValueStorage, TokenStore } from "../ports";
import type { SessionManager, SessionState } from "../session-manager";
import { evictCaches } from "../storage/cache-eviction";
import { createSessionStore } from "../storage/session-store";
import { createEmitter } from "../utils/emitter";
import { createTaskQueue, ignoreError } from "../utils/tasks";
import { type ActiveSession, startActiveSession } from "./active-session";

export interface SessionManagerOptions {
  backend: Backend;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Returns integer epoch milliseconds. */
  getNowMs: () => number;
  /** Returns a random lower-case UUID. */
  createId: () => string;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { backend, storage, tokenStore, getNowMs, createId } = options;
  const sessionStore = createSessionStore(storage, tokenStore);
  const changes = createEmitter();
  // Transitions run one at a time, so two engines never run together.
  const enqueueTransition = createTaskQueue();
  let state: SessionState = { status: "restoring" };
  let activeSession: ActiveSession | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    changes.emitEvent();
  }

  function requireActiveSession(): ActiveSession {
    if (!activeSession) throw new BackendError("unauthenticated");
    return activeSession;
  }

  async function stopSession(): Promise<void> {
    const stoppedSession = activeSession;
    activeSession = null;
    await stoppedSession?.stopEngine();
  }

  /** Runs `transition` unless `session` has ended in the meantime. */
  function enqueueForSession(
    session: Session,
    transition: (current: ActiveSession) => Promise<void>,
  ): void {
    void enqueueTransition(async () => {
      if (activeSession?.session === session) await transition(activeSession);
    });
  }

  /** Keeps the cache and the outbox for the same user's next sign-in. */
  async function expireSession({ session }: ActiveSession): Promise<void> {
    await stopSession();
    await sessionStore.removeSession(session).catch(ignoreError);
    setState({ status: "signedOut", isExpired: true });
  }

  async function publishUser({ engine, getUser }: ActiveSession): Promise<void> {
    setState({ status: "signedIn", user: getUser(), engine });
    await sessionStore.writeUser(getUser()).catch(ignoreError);
  }

  async function startSession(session: Session): Promise<void> {
    activeSession = await startActiveSession(session, {
      backend: backend.bindToken(session.token),
      storage,
      getNowMs,
      createId,
      onUnauthenticated: () => enqueueForSession(session, expireSession),
      onUserChange: () => enqueueForSession(session, publishUser),
    });
    setState({ status: "signedIn", user: session.user, engine: activeSession.engine });
  }

  async function restoreSession(): Promise<void> {
    if (activeSession) return;
    const session = await sessionStore.readSession();
    if (session) await startSession(session);
    else if (state.status !== "signedOut") setState({ status: "signedOut", isExpired: false });
  }

  async function signOut(): Promise<void> {
    const session = activeSession?.session ?? (await sessionStore.readSession());
    if (session) {
      // First, so that a storage failure leaves the user signed in with a running engine.
      await sessionStore.removeSession(session);
      await stopSession();
      backend.bindToken(session.token).deleteSession().catch(ignoreError);
    }
    await evictCaches(storage).catch(ignoreError);
    setState({ status: "signedOut", isExpired: false });
  }

  const reportStorageError = () => setState({ status: "storageError" });

  return {
    getState: () => state,
    addStateListener: changes.addListener,
    restoreSession: () => enqueueTransition(() => restoreSession().catch(reportStorageError)),
    createNonce: () => backend.createNonce(),
    signIn: async (credential) => {
      const session = await backend.createSession(credential);
      await enqueueTransition(async () => {
        await sessionStore.writeSession(session);
        await stopSession();
        await evictCaches(storage, session.user.id).catch(ignoreError);
        await startSession(session).catch(reportStorageError);
      });
    },
    signOut: () => enqueueTransition(signOut),
    updateDisplayName: async (displayName) => {
      await requireActiveSession().updateDisplayName(displayName);
      // Resolves after the transition that publishes the new name.
      await enqueueTransition(() => Promise.resolve());
    },
    deleteAccount: async () => {
      const { session, deleteAccount } = requireActiveSession();
      await deleteAccount();
      await enqueueTransition(async () => {
        await stopSession();
        await sessionStore.removeUserData(session.user.id).catch(ignoreError);
        await sessionStore.removeSession(session).catch(ignoreError);
        setState({ status: "signedOut", isExpired: false });
      });
    },
    stopSync: () => {
      void stopSession();
      // Also stops the engine of a restore or a sign-in that is still in progress.
      void enqueueTransition(stopSession);
    },
  };
}
