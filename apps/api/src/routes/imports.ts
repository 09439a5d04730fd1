import { importGroupRequestSchema, LIMITS } from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { requireJsonBody } from "../middleware/json-body";
import { limitConcurrencyPerUser } from "../middleware/limit-concurrency";
import type { SessionEnv } from "../middleware/require-session";
import { refuseFirstInvalidGame, validateInput } from "../middleware/validate-input";
import { importAsNewGroup, replaceGroup } from "../services/imports";
import type { RouteContext } from "./context";
import { idParamSchema } from "./params";

/** The largest import needs several hundred megabytes while it runs. */
const MAX_CONCURRENT_IMPORTS = 3;

export function createImportRoutes(context: RouteContext) {
  const validateParam = validateInput("param", idParamSchema);
  const validateBody = validateInput("json", importGroupRequestSchema);
  return new Hono<SessionEnv>()
    .use("/:id/import", limitConcurrencyPerUser(MAX_CONCURRENT_IMPORTS))
    .use("/:id/import", requireJsonBody(LIMITS.importFileBytes), refuseFirstInvalidGame)
    .post("/:id/import", validateParam, validateBody, async (c) => {
      const { writeId, content } = c.req.valid("json");
      const write = { groupId: c.req.valid("param").id, userId: c.get("userId"), writeId };
      await importAsNewGroup(context, write, content);
      return sendData(c, null);
    })
    .put("/:id/import", validateParam, validateBody, async (c) => {
      const { writeId, content } = c.req.valid("json");
      const write = { groupId: c.req.valid("param").id, userId: c.get("userId"), writeId };
      await replaceGroup(context, write, content);
      return sendData(c, null);
    });
}
