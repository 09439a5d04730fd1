import { subscribeRequestSchema, updateMemberRequestSchema } from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { getClientAddress } from "../middleware/client-address";
import { requireJsonBody } from "../middleware/json-body";
import type { SessionEnv } from "../middleware/require-session";
import { validateInput } from "../middleware/validate-input";
import { removeMember, renewShareCode, setEditRight } from "../services/members";
import { subscribeToGroup } from "../services/subscriptions";
import type { RouteContext } from "./context";
import { idParamSchema, memberParamSchema } from "./params";

export function createMemberRoutes(context: RouteContext) {
  return new Hono<SessionEnv>()
    .post(
      "/subscribe",
      requireJsonBody(),
      validateInput("json", subscribeRequestSchema),
      async (c) => {
        const clientAddress = getClientAddress(c, context.trustedProxyCount);
        const attempt = { ...c.req.valid("json"), userId: c.get("userId"), clientAddress };
        return sendData(c, await subscribeToGroup(context, attempt));
      },
    )
    .patch(
      "/groups/:id/members/:userId",
      validateInput("param", memberParamSchema),
      requireJsonBody(),
      validateInput("json", updateMemberRequestSchema),
      async (c) => {
        const { id: groupId, userId } = c.req.valid("param");
        const caller = { groupId, userId: c.get("userId") };
        await setEditRight(context, caller, { userId, ...c.req.valid("json") });
        return sendData(c, null);
      },
    )
    .delete("/groups/:id/members/:userId", validateInput("param", memberParamSchema), async (c) => {
      const { id: groupId, userId } = c.req.valid("param");
      await removeMember(context, { groupId, userId: c.get("userId") }, userId);
      return sendData(c, null);
    })
    .post("/groups/:id/share-code", validateInput("param", idParamSchema), async (c) => {
      await renewShareCode(context, { groupId: c.req.valid("param").id, userId: c.get("userId") });
      return sendData(c, null);
    });
}
