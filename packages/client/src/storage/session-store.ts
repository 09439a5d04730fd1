import type { Session, User } from "@potright/domain";
import { z } from "zod";

import type { KeyValueStorage, TokenStore } from "../ports";
import { parseJson } from "../utils/parse-json";
import { ignoreError } from "../utils/tasks";
import { writeWithEviction } from "./cache-eviction";
import { getStorageKeys, removeKeysWithPrefix } from "./storage-keys";

// One value holds both, so a kill or a second tab cannot pair a token with another user's outbox.
const storedTokenSchema = z.object({
  version: z.literal(1),
  userId: z.string(),
  token: z.string(),
});
const storedUserSchema = z.object({ id: z.string(), displayName: z.string() });

export function createSessionStore(storage: KeyValueStorage, tokenStore: TokenStore) {
  async function readStoredToken() {
    return storedTokenSchema.safeParse(parseJson(await tokenStore.readToken())).data;
  }

  function writeUser(user: User): Promise<void> {
    return writeWithEviction(storage, getStorageKeys(user.id).accountKey, JSON.stringify(user));
  }

  return {
    writeUser,
    readSession: async (): Promise<Session | null> => {
      const storedToken = await readStoredToken();
      if (!storedToken) return null;
      const userText = await storage.getItem(getStorageKeys(storedToken.userId).accountKey);
      const user = storedUserSchema.safeParse(parseJson(userText)).data;
      return {
        token: storedToken.token,
        user: user ?? { id: storedToken.userId, displayName: "" },
      };
    },
    writeSession: async ({ token, user }: Session) => {
      await writeUser(user);
      await tokenStore.writeToken(JSON.stringify({ version: 1, userId: user.id, token }));
    },
    /** Does nothing when another tab has since stored a different session. */
    removeSession: async ({ token, user }: Session) => {
      if ((await readStoredToken())?.token !== token) return;
      await tokenStore.clearToken();
      await storage.removeItem(getStorageKeys(user.id).accountKey).catch(ignoreError);
    },
    /** Removes everything stored for `userId`, including the outbox. */
    removeUserData: async (userId: string) => {
      const { userPrefix, cachePrefix } = getStorageKeys(userId);
      await removeKeysWithPrefix(storage, userPrefix);
      await removeKeysWithPrefix(storage, cachePrefix);
    },
  };
}
