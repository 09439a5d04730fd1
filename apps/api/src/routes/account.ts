import { updateAccountRequestSchema, type User } from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { requireJsonBody } from "../middleware/json-body";
import type { SessionEnv } from "../middleware/require-session";
import { validateInput } from "../middleware/validate-input";
import { deleteAccount, getAccount, updateAccount } from "../services/accounts";
import type { RouteContext } from "./context";

export function createAccountRoutes(context: RouteContext) {
  return new Hono<SessionEnv>()
    .get("/", async (c) => sendData(c, await getAccount(context, c.get("userId"))))
    .patch("/", requireJsonBody(), validateInput("json", updateAccountRequestSchema), async (c) => {
      const user: User = { id: c.get("userId"), ...c.req.valid("json") };
      await updateAccount(context, user);
      return sendData(c, user);
    })
    .delete("/", async (c) => {
      await deleteAccount(context, c.get("userId"));
      return sendData(c, null);
    });
}
