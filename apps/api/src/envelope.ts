import {
  API_MARKER,
  ERROR_STATUS,
  type ErrorCode,
  type ErrorEnvelope,
  LIMITS,
  type Refusal,
  type SuccessEnvelope,
} from "@potright/domain";
import type { Context } from "hono";

/** For developers. The app chooses its own text by the code. */
const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: "The request is malformed or a value is out of range.",
  invalid_identity_token: "The identity token or its nonce is not valid.",
  unauthenticated: "The session token is missing, unknown or expired.",
  forbidden: "The caller's role does not allow this call.",
  route_not_found: "No route matches this method and path.",
  group_not_found: "The caller has no group with this id.",
  group_deleted: "The owner deleted this group.",
  member_removed: "The owner removed the caller from this group.",
  member_left: "The caller left this group.",
  member_not_found: "The group has no member with this user id.",
  share_code_not_found: "No group has this share code.",
  game_already_open: "The group already has an open game.",
  id_conflict: "The id belongs to another group.",
  player_name_taken: "Two players would have the same name.",
  payload_too_large: "The request body exceeds the size limit.",
  player_set_mismatch: "The player ids differ from the group's.",
  player_count_differs: "The number of players differs from the group's.",
  game_limit_reached: `A group holds at most ${LIMITS.gamesPerGroup} games.`,
  group_limit_reached: `A user belongs to at most ${LIMITS.groupsPerUser} groups.`,
  member_limit_reached: `A group has at most ${LIMITS.membersPerGroup} members.`,
  overwritten_limit_reached: `A game holds at most ${LIMITS.overwrittenResultsPerGame} overwritten results.`,
  rate_limited: "Too many attempts. Retry after the time in the Retry-After header.",
  internal_error: "The server failed unexpectedly.",
  unavailable: "The service is temporarily unavailable.",
};

export function sendData<Data>(c: Context, data: Data) {
  const envelope: SuccessEnvelope<Data> = { api: API_MARKER, data };
  return c.json(envelope, 200);
}

export function sendRefusal(c: Context, refusal: Refusal): Response {
  const envelope: ErrorEnvelope = {
    api: API_MARKER,
    error: { ...refusal, message: ERROR_MESSAGES[refusal.code] },
  };
  return c.json(envelope, ERROR_STATUS[refusal.code]);
}
