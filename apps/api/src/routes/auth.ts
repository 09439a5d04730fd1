import { createSessionRequestSchema } from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { getClientAddress } from "../middleware/client-address";
import { requireJsonBody } from "../middleware/json-body";
import { requireSession } from "../middleware/require-session";
import { validateInput } from "../middleware/validate-input";
import { issueNonce, signIn, signOut } from "../services/sessions";
import type { RouteContext } from "./context";

export function createAuthRoutes(context: RouteContext) {
  return new Hono()
    .post("/nonce", async (c) => {
      const clientAddress = getClientAddress(c, context.trustedProxyCount);
      return sendData(c, { nonce: await issueNonce(context, clientAddress) });
    })
    .post(
      "/session",
      requireJsonBody(),
      validateInput("json", createSessionRequestSchema),
      async (c) => {
        const clientAddress = getClientAddress(c, context.trustedProxyCount);
        return sendData(c, await signIn(context, c.req.valid("json"), clientAddress));
      },
    )
    .delete("/session", requireSession(context), async (c) => {
      await signOut(context, c.get("sessionId"));
      return sendData(c, null);
    });
}
