import type { Context, MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";

import { RefusalError } from "../refusal-error";

/** Returns the pattern of the request's route, such as "/games/:id". Middleware has method "ALL". */
export function findRoutePattern(c: Context): string | undefined {
  return matchedRoutes(c).find((route) => route.method !== "ALL")?.path;
}

/** Runs before the session check, which would otherwise answer an unknown path with a 401. */
export const requireKnownRoute: MiddlewareHandler = async (c, next) => {
  if (findRoutePattern(c) === undefined) throw new RefusalError("route_not_found");
  await next();
};
