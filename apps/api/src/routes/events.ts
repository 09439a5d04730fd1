import { upgradeWebSocket } from "@hono/node-server";
import { idSchema } from "@potright/domain";
import { Hono } from "hono";

import { validateInput } from "../middleware/validate-input";
import { createSocketHandlers } from "../realtime/socket-handshake";
import type { RouteContext } from "./context";
import { idParamSchema } from "./params";

/** Browsers cannot set headers on a WebSocket, so it authenticates in its first message. */
export function createEventRoutes(context: RouteContext) {
  return new Hono().get(
    "/:id/events",
    validateInput("param", idParamSchema),
    upgradeWebSocket((c) => createSocketHandlers(context, idSchema.parse(c.req.param("id")))),
  );
}
