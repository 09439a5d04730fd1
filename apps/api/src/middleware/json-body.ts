import { findJsonStructureError } from "@potright/domain";
import type { Context, Env, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { RefusalError } from "../refusal-error";

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const JSON_CONTENT_TYPE = /^application\/json\s*(?:;|$)/i;

function refuseOversizedBody(): never {
  throw new RefusalError("payload_too_large");
}

async function readBody(c: Context<Env, string>, maxBytes: number): Promise<string> {
  const contentLength = c.req.header("Content-Length");
  if (Number(contentLength) > maxBytes) refuseOversizedBody();
  // bodyLimit wraps the body in a web stream, which is slow, so only chunked bodies go through it.
  if (contentLength === undefined) {
    await bodyLimit({ maxSize: maxBytes, onError: refuseOversizedBody })(c, async () => {});
  }
  return c.req.text();
}

/** Checks the content type, size and structure of the body before a validator parses it. */
export function requireJsonBody(maxBytes = DEFAULT_MAX_BODY_BYTES): MiddlewareHandler<Env> {
  return async (c, next) => {
    if (!JSON_CONTENT_TYPE.test(c.req.header("Content-Type") ?? "")) {
      throw new RefusalError("invalid_request", "Content-Type");
    }
    const text = await readBody(c, maxBytes).catch((error: unknown) => {
      // Any other error means that the client stopped sending the body.
      throw error instanceof RefusalError ? error : new RefusalError("invalid_request");
    });
    const structureError = findJsonStructureError(text);
    if (structureError === "tooDeep") throw new RefusalError("invalid_request");
    if (structureError === "tooManyValues") refuseOversizedBody();
    await next();
  };
}
