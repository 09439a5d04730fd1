import type { CreateSessionRequest, User } from "@potright/domain";

import type { SyncEngine } from "./sync-engine";

export type SessionState =
  | { status: "restoring" }
  /** The token or the outbox could not be read. `restoreSession` may be called again. */
  | { status: "storageError" }
  | { status: "signedOut"; isExpired: boolean }
  /** The engine has loaded its cache and restarted its outbox. */
  | { status: "signedIn"; user: User; engine: SyncEngine };

/** Owns the session token and the lifetime of the signed-in user's SyncEngine. */
export interface SessionManager {
  getState: () => SessionState;
  addStateListener: (listener: () => void) => () => void;
  /** Restores the stored session without waiting for the network. Never rejects. */
  restoreSession: () => Promise<void>;
  /** Fetches the single-use nonce that the identity token must contain. */
  createNonce: () => Promise<string>;
  signIn: (credential: CreateSessionRequest) => Promise<void>;
  /** Works offline. Clears the user's cache and keeps the outbox for that user's next sign-in. */
  signOut: () => Promise<void>;
  updateDisplayName: (displayName: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Stops the engine's timers and sockets. Stored data is unchanged. */
  stopSync: () => void;
}
