import type { Session, User } from "@potright/domain";

import { BackendError } from "../backend/backend-error";
import { type EngineOptions, loadEngineContext } from "../engine/engine-context";
import { startEngine } from "../engine/start-engine";
import { coalesceCalls } from "../utils/tasks";

interface ActiveSessionOptions extends Omit<EngineOptions, "userId"> {
  onUserChange: () => void;
}

export type ActiveSession = Awaited<ReturnType<typeof startActiveSession>>;

/** Runs the signed-in user's engine, and keeps the account in step with the server. */
export async function startActiveSession(session: Session, options: ActiveSessionOptions) {
  let { user } = session;
  let isDeletingAccount = false;

  const context = await loadEngineContext({
    ...options,
    userId: user.id,
    onUnauthenticated: () => {
      // A deletion revokes the token before its reply arrives, which is not an expired session.
      if (!isDeletingAccount) options.onUnauthenticated();
    },
  });
  const { sendRequest } = context.connection;

  function setUser(nextUser: User): void {
    if (nextUser.displayName === user.displayName) return;
    user = nextUser;
    options.onUserChange();
  }

  const refreshAccount = coalesceCalls(async () => {
    const userBeforeRequest = user;
    const fetchedUser = await sendRequest((backend) => backend.getAccount());
    if (user === userBeforeRequest) setUser(fetchedUser);
  });

  return {
    ...startEngine(context, refreshAccount),
    session,
    getUser: () => user,
    updateDisplayName: async (displayName: string) =>
      setUser(await sendRequest((backend) => backend.updateAccount(displayName))),
    deleteAccount: async () => {
      isDeletingAccount = true;
      try {
        await sendRequest((backend) => backend.deleteAccount());
      } catch (error) {
        isDeletingAccount = false;
        if (error instanceof BackendError && error.code === "unauthenticated")
          options.onUnauthenticated();
        throw error;
      }
    },
  };
}
