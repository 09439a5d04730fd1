import {
  createGroupRequestSchema,
  deleteGroupQuerySchema,
  editGroupRequestSchema,
  LIMITS,
} from "@potright/domain";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { z } from "zod";

import { sendData } from "../envelope";
import { requireJsonBody } from "../middleware/json-body";
import { limitConcurrencyPerUser } from "../middleware/limit-concurrency";
import type { SessionEnv } from "../middleware/require-session";
import { serializeRequests } from "../middleware/serialize-requests";
import { validateInput } from "../middleware/validate-input";
import { createGroup, deleteGroup, editGroup, listGroups } from "../services/groups";
import { pullGroup } from "../services/pull";
import type { RouteContext } from "./context";
import { idParamSchema } from "./params";

/** A new device pulls all of its groups at once. */
const MAX_PULLS_PER_USER = 2 * LIMITS.groupsPerUser;

const pullQuerySchema = z.object({ since: z.string().optional() });

export function createGroupRoutes(context: RouteContext) {
  return new Hono<SessionEnv>()
    .get("/", compress(), async (c) => sendData(c, await listGroups(context, c.get("userId"))))
    .post("/", requireJsonBody(), validateInput("json", createGroupRequestSchema), async (c) => {
      const { writeId, ...group } = c.req.valid("json");
      await createGroup(context, { groupId: group.id, userId: c.get("userId"), writeId }, group);
      return sendData(c, null);
    })
    .get(
      "/:id",
      compress(),
      validateInput("param", idParamSchema),
      validateInput("query", pullQuerySchema),
      limitConcurrencyPerUser(MAX_PULLS_PER_USER),
      // A full pull can hold a connection for seconds, so one user's could otherwise drain the pool.
      serializeRequests((c) => c.get("userId")),
      async (c) => {
        const caller = { groupId: c.req.valid("param").id, userId: c.get("userId") };
        return sendData(c, await pullGroup(context, caller, c.req.valid("query").since));
      },
    )
    .patch(
      "/:id",
      validateInput("param", idParamSchema),
      requireJsonBody(),
      validateInput("json", editGroupRequestSchema),
      async (c) => {
        const { writeId, ...edit } = c.req.valid("json");
        const write = { groupId: c.req.valid("param").id, userId: c.get("userId"), writeId };
        await editGroup(context, write, edit);
        return sendData(c, null);
      },
    )
    .delete(
      "/:id",
      validateInput("param", idParamSchema),
      validateInput("query", deleteGroupQuerySchema),
      async (c) => {
        const { writeId } = c.req.valid("query");
        const write = { groupId: c.req.valid("param").id, userId: c.get("userId"), writeId };
        await deleteGroup(context, write);
        return sendData(c, null);
      },
    );
}
