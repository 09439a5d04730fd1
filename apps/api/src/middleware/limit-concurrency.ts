import { createMiddleware } from "hono/factory";

import { RateLimitError } from "../refusal-error";
import type { SessionEnv } from "./require-session";

const RETRY_AFTER_MS = 10_000;

/** Refuses a request while its user already has `maxCount` in progress on this instance. */
export function limitConcurrencyPerUser(maxCount: number) {
  const activeCountsByUserId = new Map<string, number>();
  return createMiddleware<SessionEnv>(async (c, next) => {
    const userId = c.get("userId");
    const getActiveCount = () => activeCountsByUserId.get(userId) ?? 0;
    if (getActiveCount() >= maxCount) throw new RateLimitError(RETRY_AFTER_MS);

    activeCountsByUserId.set(userId, getActiveCount() + 1);
    try {
      await next();
    } finally {
      if (getActiveCount() === 1) activeCountsByUserId.delete(userId);
      else activeCountsByUserId.set(userId, getActiveCount() - 1);
    }
  });
}
