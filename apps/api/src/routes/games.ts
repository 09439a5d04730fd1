import {
  createGameRequestSchema,
  deleteGameQuerySchema,
  dismissOverwrittenQuerySchema,
  updateGameRequestSchema,
} from "@potright/domain";
import { Hono } from "hono";

import { sendData } from "../envelope";
import { requireJsonBody } from "../middleware/json-body";
import type { SessionEnv } from "../middleware/require-session";
import { validateInput } from "../middleware/validate-input";
import { RefusalError } from "../refusal-error";
import { dismissOverwrittenResult, writeGame } from "../services/games";
import type { RouteContext } from "./context";
import { idParamSchema, overwrittenParamSchema } from "./params";

export function createGameRoutes(context: RouteContext) {
  return new Hono<SessionEnv>()
    .post(
      "/groups/:id/games",
      validateInput("param", idParamSchema),
      requireJsonBody(),
      validateInput("json", createGameRequestSchema),
      async (c) => {
        const caller = { groupId: c.req.valid("param").id, userId: c.get("userId") };
        await writeGame(context, caller, c.req.valid("json"));
        return sendData(c, null);
      },
    )
    .patch(
      "/games/:id",
      validateInput("param", idParamSchema),
      requireJsonBody(),
      validateInput("json", updateGameRequestSchema),
      async (c) => {
        const { groupId, ...write } = c.req.valid("json");
        if (write.game.id !== c.req.valid("param").id) {
          throw new RefusalError("invalid_request", "game.id");
        }
        await writeGame(context, { groupId, userId: c.get("userId") }, write);
        return sendData(c, null);
      },
    )
    .delete(
      "/games/:id",
      validateInput("param", idParamSchema),
      validateInput("query", deleteGameQuerySchema),
      async (c) => {
        const { groupId, writeId, baseWriteId = null, updatedAt, state } = c.req.valid("query");
        const game = { id: c.req.valid("param").id, state };
        const caller = { groupId, userId: c.get("userId") };
        await writeGame(context, caller, { writeId, baseWriteId, updatedAt, game });
        return sendData(c, null);
      },
    )
    .delete(
      "/games/:id/overwritten/:overwrittenWriteId",
      validateInput("param", overwrittenParamSchema),
      validateInput("query", dismissOverwrittenQuerySchema),
      async (c) => {
        const { id: gameId, overwrittenWriteId } = c.req.valid("param");
        const write = { ...c.req.valid("query"), userId: c.get("userId") };
        await dismissOverwrittenResult(context, write, { gameId, overwrittenWriteId });
        return sendData(c, null);
      },
    );
}
