import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";

const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

/** `connectOrigins` are the other origins that the web app may call, such as a crash reporter's. */
export function setSecurityHeaders(connectOrigins: readonly string[]): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // React Native for Web inserts its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      fontSrc: ["'self'", "data:"],
      connectSrc: ["'self'", "blob:", "data:", ...connectOrigins],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // Off until it is confirmed that the sign-in state in sessionStorage survives the redirect with it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: "max-age=31536000",
    xFrameOptions: "DENY",
  });
}

/** A request from any other origin gets no CORS headers, so the browser blocks it. */
export function allowOrigins(origins: string[] | "*"): MiddlewareHandler {
  const setCorsHeaders = cors({
    origin: origins,
    allowMethods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposeHeaders: ["Retry-After"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  return (c, next) => {
    const isAllowed = origins === "*" || origins.includes(c.req.header("Origin") ?? "");
    return isAllowed ? setCorsHeaders(c, next) : next();
  };
}

/** `/groups/:id` is also a page, so a cached API response could be shown in place of the app. */
export const disableCaching: MiddlewareHandler = async (c, next) => {
  c.header("Cache-Control", "no-store");
  c.header("Vary", "Accept", { append: true });
  await next();
};
