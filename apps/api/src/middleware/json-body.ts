import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { RefusalError } from "../refusal-error";
import { checkJsonStructure } from "./json-structure";

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const JSON_CONTENT_TYPE = /^application\/json\s*(?:;|$)/i;

function refuseOversizedBody(): never {
  throw new RefusalError("payload_too_large");
}

/** Checks the content type, size and structure of the body before a validator parses it. */
export function requireJsonBody(maxBytes = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler {
  const limitBodySize = bodyLimit({ maxSize: maxBytes, onError: refuseOversizedBody });
  return async (c, next) => {
    // The validator would read another content type as {}, which is a valid empty edit.
    if (!JSON_CONTENT_TYPE.test(c.req.header("Content-Type") ?? "")) {
      throw new RefusalError("invalid_request", "Content-Type");
    }
    try {
      await limitBodySize(c, async () => checkJsonStructure(await c.req.text()));
    } catch (error) {
      // Any other error means that the client stopped sending the body.
      throw error instanceof RefusalError ? error : new RefusalError("invalid_request");
    }
    await next();
  };
}
