/** Every error code that the API returns, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_identity_token: 401,
  unauthenticated: 401,
  forbidden: 403,
  route_not_found: 404,
  /** The server has no record of this user in this group. */
  group_not_found: 404,
  /** The owner deleted the group. Returned to its former members only. */
  group_deleted: 404,
  /** The owner removed this user from the group. */
  member_removed: 404,
  /** This user left the group, possibly on another device. */
  member_left: 404,
  member_not_found: 404,
  share_code_not_found: 404,
  game_already_open: 409,
  /** The id belongs to another group. */
  id_conflict: 409,
  player_name_taken: 409,
  payload_too_large: 413,
  player_set_mismatch: 422,
  player_count_differs: 422,
  game_limit_reached: 422,
  group_limit_reached: 422,
  member_limit_reached: 422,
  overwritten_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface Refusal {
  code: ErrorCode;
  /** The dot-separated path of the request field at fault, such as "game.entries.0.gain". */
  field?: string;
}
