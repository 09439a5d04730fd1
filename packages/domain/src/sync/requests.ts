import { z } from "zod";

import { gameSchema, tombstoneSchema } from "../game/game";
import { groupSchema } from "../group/group";
import { groupEditSchema } from "../group/group-edit";
import { groupImportSchema } from "../group/group-import";
import { displayNameSchema } from "../group/names";
import { shareCodeSchema } from "../group/share-code";
import { idSchema } from "../id";
import { gameWriteSchema } from "./merge-game";

/** Body of `POST /auth/session`. The token's issuer selects the provider. */
export const createSessionRequestSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  /** Used only while the account has no display name. */
  displayName: displayNameSchema.optional(),
});

/** Body of `PATCH /account`. */
export const updateAccountRequestSchema = z.object({ displayName: displayNameSchema });

/** Body of `POST /groups`. */
export const createGroupRequestSchema = groupSchema.extend({ writeId: idSchema });

/** Body of `PATCH /groups/:id`. */
export const editGroupRequestSchema = groupEditSchema.extend({ writeId: idSchema });

/** Query of `DELETE /groups/:id`. */
export const deleteGroupQuerySchema = z.object({ writeId: idSchema });

/** Body of `POST /groups/:id/import` (as a new group) and `PUT /groups/:id/import` (replace). */
export const importGroupRequestSchema = z.object({ writeId: idSchema, content: groupImportSchema });

/** Body of `POST /groups/:id/games`. */
export const createGameRequestSchema = gameWriteSchema.extend({ game: gameSchema });

/** Body of `PATCH /games/:id`. It names the group because the write is an upsert. */
export const updateGameRequestSchema = createGameRequestSchema.extend({ groupId: idSchema });

/** Query of `DELETE /games/:id`. */
export const deleteGameQuerySchema = z.object({
  groupId: idSchema,
  writeId: idSchema,
  baseWriteId: idSchema.optional(),
  updatedAt: z.string().regex(/^\d+$/).transform(Number).pipe(gameWriteSchema.shape.updatedAt),
  state: tombstoneSchema.shape.state,
});

/** Query of `DELETE /games/:id/overwritten/:overwrittenWriteId`. */
export const dismissOverwrittenQuerySchema = z.object({ groupId: idSchema, writeId: idSchema });

/** Body of `POST /subscribe`. */
export const subscribeRequestSchema = z.object({ shareCode: shareCodeSchema });

/** Body of `PATCH /groups/:id/members/:userId`. */
export const updateMemberRequestSchema = z.object({ canEdit: z.boolean() });

/** The first and only message that a client sends on `GET /groups/:id/events`. */
export const socketAuthMessageSchema = z.object({
  type: z.literal("auth"),
  token: z.string().max(200),
});

export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;
export type ImportGroupRequest = z.infer<typeof importGroupRequestSchema>;
