import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

import { isGameIdConflict, isTransientDatabaseError } from "../database/errors";
import { sendRefusal } from "../envelope";
import { RateLimitError, RefusalError } from "../refusal-error";

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof RateLimitError) {
      c.header("Retry-After", String(Math.ceil(error.retryAfterMs / 1000)));
    }
    if (error instanceof RefusalError) return sendRefusal(c, error.refusal);
    // Hono's validator throws this for malformed JSON.
    if (error instanceof HTTPException) return sendRefusal(c, { code: "invalid_request" });
    if (isGameIdConflict(error)) return sendRefusal(c, { code: "id_conflict", field: "game.id" });
    if (isTransientDatabaseError(error)) {
      logger.warn({ error }, "Database unavailable");
      return sendRefusal(c, { code: "unavailable" });
    }
    logger.error({ error }, "Request failed");
    return sendRefusal(c, { code: "internal_error" });
  };
}
