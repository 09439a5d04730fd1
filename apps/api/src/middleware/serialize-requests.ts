import type { Context } from "hono";
import { createMiddleware } from "hono/factory";

import { RefusalError } from "../refusal-error";
import type { SessionEnv } from "./require-session";

/** Runs the requests that share a key one at a time on this instance, in order of arrival. */
export function serializeRequests(getKey: (c: Context<SessionEnv>) => string) {
  const lastRunsByKey = new Map<string, Promise<void>>();
  return createMiddleware<SessionEnv>(async (c, next) => {
    async function runUnlessAborted(): Promise<void> {
      if (c.req.raw.signal.aborted) throw new RefusalError("unavailable");
      await next();
    }

    const key = getKey(c);
    const run = lastRunsByKey.get(key)?.then(runUnlessAborted, runUnlessAborted) ?? next();
    lastRunsByKey.set(key, run);
    try {
      await run;
    } finally {
      if (lastRunsByKey.get(key) === run) lastRunsByKey.delete(key);
    }
  });
}
