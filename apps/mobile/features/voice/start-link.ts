import { idSchema } from "@potright/domain";
import { z } from "zod";

export type StartLink =
  | { kind: "malformed" }
  | {
      kind: "start";
      /** Null when the link names no group. */
      groupId: string | null;
      /** Null for a link that was not made for one use, such as a bookmark. */
      invocation: { nonce: string; issuedAtMs: number } | null;
    };

// Matched as text because "start-game" is the host in the custom scheme and the path on the web.
const START_LINK =
  /^(?:potright:\/\/\/?|https?:\/\/[^/?#]+\/|\/)start-game\/?(?:\?([^#]*))?(?:#|$)/i;
const MAX_QUERY_LENGTH = 2048;

const querySchema = z.object({
  group: idSchema.nullable(),
  n: idSchema.nullable(),
  t: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .nullable(),
});

export function isStartLink(url: string): boolean {
  return START_LINK.test(url);
}

/** Parses `start-game?group={id}&n={nonce}&t={milliseconds}`. Returns null for any other URL. */
export function parseStartLink(url: string): StartLink | null {
  const match = START_LINK.exec(url);
  if (match === null) return null;

  const query = parseQuery(match[1] ?? "");
  if (query === null) return { kind: "malformed" };

  const { group: groupId, n: nonce, t: issuedAtMs } = query;
  if (nonce === null) return { kind: "start", groupId, invocation: null };
  // A nonce without a timestamp could never expire.
  if (issuedAtMs === null) return { kind: "malformed" };
  return { kind: "start", groupId, invocation: { nonce, issuedAtMs } };
}

/** The link has no nonce, so it can be reused and the app asks before it starts a game. */
export function createWebStartLink(origin: string, groupId: string): string {
  return `${origin}/start-game?group=${groupId}`;
}

function parseQuery(query: string): z.output<typeof querySchema> | null {
  if (query.length > MAX_QUERY_LENGTH) return null;

  const parameters = new URLSearchParams(query);
  const names = Object.keys(querySchema.shape);
  if (names.some((name) => parameters.getAll(name).length > 1)) return null;

  const values = Object.fromEntries(names.map((name) => [name, parameters.get(name)]));
  return querySchema.safeParse(values).data ?? null;
}
