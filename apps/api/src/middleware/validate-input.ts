import { zValidator } from "@hono/zod-validator";
import { gameSchema } from "@potright/domain";
import type { MiddlewareHandler } from "hono";
import { z } from "zod";

import { RefusalError } from "../refusal-error";

const importedGamesSchema = z.object({ content: z.object({ games: z.array(z.unknown()) }) });

function refuseFirstIssue(error: z.core.$ZodError, pathPrefix: PropertyKey[] = []): never {
  const path = [...pathPrefix, ...(error.issues[0]?.path ?? [])];
  throw new RefusalError("invalid_request", path.length > 0 ? path.join(".") : undefined);
}

export function validateInput<Target extends "json" | "query" | "param", Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
) {
  return zValidator(
    target,
    schema,
    (result) => {
      if (!result.success) refuseFirstIssue(result.error);
    },
    // The default is asynchronous parsing, which skips Zod's compiled fast path.
    { validationFunction: (_schema, value) => schema.safeParse(value) as never },
  );
}

/** Stops at the first invalid game. The import schema would collect the issues of all of them. */
export const refuseFirstInvalidGame: MiddlewareHandler = async (c, next) => {
  const body: unknown = await c.req.json().catch(() => undefined);
  const games = importedGamesSchema.safeParse(body).data?.content.games ?? [];
  games.forEach((game, index) => {
    const { error } = gameSchema.safeParse(game);
    if (error) refuseFirstIssue(error, ["content", "games", index]);
  });
  await next();
};
