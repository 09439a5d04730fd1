import { randomUUID } from "node:crypto";

import {
  type Backend,
  createSessionManager,
  type KeyValueStorage,
  type SessionManager,
  type SyncNotice,
} from "@potright/client";

import { createMemoryStorage } from "./memory-storage";

export type Phone<PhoneBackend extends Backend = Backend> = ReturnType<
  typeof createPhone<PhoneBackend>
>;

/** The shipped client on storage that survives kills and relaunches. */
export function createPhone<PhoneBackend extends Backend>(
  backend: PhoneBackend,
  {
    storage = createMemoryStorage(),
    keychain = createMemoryStorage(),
    createId = (): string => randomUUID(),
  } = {},
) {
  const noticeTypes: SyncNotice["type"][] = [];
  let sessionManager: SessionManager;
  let processId = 0;
  let isRunning = false;
  let clockOffsetMs = 0;
  let killPointsToSkip = Infinity;

  function killApp() {
    if (isRunning) sessionManager.stopSync();
    processId += 1;
    isRunning = false;
    killPointsToSkip = Infinity;
  }

  /** The storage as one process sees it. Once that process is killed, its writes never settle. */
  function bindToProcess(disk: KeyValueStorage): KeyValueStorage {
    const ownProcessId = processId;
    function survivesKillPoint() {
      if (ownProcessId === processId && killPointsToSkip-- === 0) killApp();
      return ownProcessId === processId;
    }
    async function runWrite(write: () => Promise<void>) {
      if (survivesKillPoint()) await write();
      if (!survivesKillPoint()) await new Promise(() => {});
    }
    return {
      getItem: (key) => disk.getItem(key),
      getAllKeys: () => disk.getAllKeys(),
      setItem: (key, value) => runWrite(() => disk.setItem(key, value)),
      removeItem: (key) => runWrite(() => disk.removeItem(key)),
    };
  }

  function recordNotice({ type }: SyncNotice) {
    noticeTypes.push(type);
  }

  async function launchApp() {
    killApp();
    isRunning = true;
    const processKeychain = bindToProcess(keychain);
    const manager = createSessionManager({
      backend,
      storage: bindToProcess(storage),
      tokenStore: {
        readToken: () => processKeychain.getItem("token"),
        writeToken: (token) => processKeychain.setItem("token", token),
        clearToken: () => processKeychain.removeItem("token"),
      },
      getNowMs: () => Date.now() + clockOffsetMs,
      createId,
    });
    manager.addStateListener(() => {
      const state = manager.getState();
      if (state.status === "signedIn") state.engine.addNoticeListener(recordNotice);
    });
    sessionManager = manager;
    await manager.restoreSession();
  }

  function getSignedInState() {
    const state = sessionManager.getState();
    if (state.status !== "signedIn")
      throw new Error(`Expected status "signedIn", got "${state.status}"`);
    return state;
  }

  return {
    backend,
    storage,
    keychain,
    noticeTypes,
    launchApp,
    killApp,
    /** There is one kill point before and one after each disk write. Index 0 is the next one. */
    scheduleKill: (killPointIndex: number) => {
      killPointsToSkip = killPointIndex;
    },
    setClockOffset: (offsetMs: number) => {
      clockOffsetMs = offsetMs;
    },
    get isRunning() {
      return isRunning;
    },
    get sessionManager() {
      return sessionManager;
    },
    get sessionToken(): string {
      return JSON.parse(keychain.values.get("token")).token;
    },
    get user() {
      return getSignedInState().user;
    },
    get engine() {
      return getSignedInState().engine;
    },
    get snapshot() {
      return this.engine.getSnapshot();
    },
    /** The first group. Most tests have only one. */
    get group() {
      return this.snapshot.groups[0];
    },
  };
}
