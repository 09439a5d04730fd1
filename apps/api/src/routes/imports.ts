import { importGroupRequestSchema, LIMITS } from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { requireJsonBody } from "../middleware/json-body";
import { limitConcurrencyPerUser } from "../middleware/limit-concurrency";
import type { SessionEnv } from "../middleware/require-session";
import { serializeRequests } from "../middleware/serialize-requests";
import { refuseFirstInvalidGame, validateInput } from "../middleware/validate-input";
import { importAsNewGroup, replaceGroup } from "../services/imports";
import type { RouteContext } from "./context";
import { idParamSchema } from "./params";

const MAX_IMPORTS_PER_USER = 3;

export function createImportRoutes(context: RouteContext) {
  const validateParam = validateInput("param", idParamSchema);
  const validateBody = validateInput("json", importGroupRequestSchema);
  // The largest import needs about 1 GB once it is parsed, so an instance runs one at a time.
  const serializeImports = serializeRequests(() => "import");
  return new Hono<SessionEnv>()
    .use("/:id/import", limitConcurrencyPerUser(MAX_IMPORTS_PER_USER))
    .use("/:id/import", requireJsonBody(LIMITS.importFileBytes))
    .use("/:id/import", serializeImports, refuseFirstInvalidGame)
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
