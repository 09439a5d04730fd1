import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

import { RefusalError } from "../refusal-error";
import { findRoutePattern } from "./route-pattern";

/** Logs the route pattern instead of the URL, so nothing that a client sent reaches the log. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startMs = performance.now();
    await next();
    logger.info(
      {
        method: c.req.method,
        route: findRoutePattern(c),
        status: c.res.status,
        errorCode: c.error instanceof RefusalError ? c.error.refusal.code : undefined,
        durationMs: Math.round(performance.now() - startMs),
      },
      "Request handled",
    );
  };
}
