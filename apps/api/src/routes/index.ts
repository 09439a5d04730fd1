import { Hono } from "hono";

import { requireSession } from "../middleware/require-session";
import { disableCaching } from "../middleware/response-headers";
import { requireKnownRoute } from "../middleware/route-pattern";
import { createAccountRoutes } from "./account";
import { createAuthRoutes } from "./auth";
import type { RouteContext } from "./context";
import { createEventRoutes } from "./events";
import { createGameRoutes } from "./games";
import { createGroupRoutes } from "./groups";
import { createHealthRoutes } from "./health";
import { createImportRoutes } from "./imports";
import { createMemberRoutes } from "./members";

/** Every route that is added after `requireSession` needs a session. */
export function createApiRoutes(context: RouteContext) {
  return new Hono()
    .use(disableCaching, requireKnownRoute)
    .route("/health", createHealthRoutes(context))
    .route("/auth", createAuthRoutes(context))
    .route("/groups", createEventRoutes(context))
    .use(requireSession(context))
    .route("/account", createAccountRoutes(context))
    .route("/groups", createGroupRoutes(context))
    .route("/groups", createImportRoutes(context))
    .route("/", createGameRoutes(context))
    .route("/", createMemberRoutes(context));
}

export type ApiRoutes = ReturnType<typeof createApiRoutes>;
