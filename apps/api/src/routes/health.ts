import { Hono } from "hono";

import { sendData } from "../envelope";
import { pingDatabase } from "../repositories/maintenance";
import type { RouteContext } from "./context";

export function createHealthRoutes(context: RouteContext) {
  return new Hono().get("/", async (c) => {
    await pingDatabase(context.db);
    return sendData(c, null);
  });
}
