import { createMiddleware } from "hono/factory";

import { RefusalError } from "../refusal-error";
import type { StorageContext } from "../services/context";
import { resumeSession } from "../services/sessions";

const BEARER_HEADER = /^Bearer (\S+)$/i;

export interface SessionEnv {
  Variables: { userId: string; sessionId: string };
}

export function requireSession(context: StorageContext) {
  return createMiddleware<SessionEnv>(async (c, next) => {
    const token = BEARER_HEADER.exec(c.req.header("Authorization") ?? "")?.[1];
    const session = token === undefined ? undefined : await resumeSession(context, token);
    if (!session) throw new RefusalError("unauthenticated");
    c.set("userId", session.userId);
    c.set("sessionId", session.id);
    await next();
  });
}
