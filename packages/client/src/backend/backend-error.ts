import { ERROR_STATUS, type ErrorCode } from "@potright/domain";

/** The code "offline" means that no reply from the API arrived. The request may still have applied. */
export class BackendError extends Error {
  readonly code: ErrorCode | "offline";

  constructor(code: ErrorCode | "offline", options?: ErrorOptions) {
    super(`Backend request failed with code "${code}"`, options);
    this.name = "BackendError";
    this.code = code;
  }
}

/** Returns the code of a final refusal, or null when repeating the request may succeed. */
export function getRefusalCode(error: unknown): ErrorCode | null {
  if (!(error instanceof BackendError) || error.code === "offline") return null;
  const { code } = error;
  const isRetryable =
    code === "unauthenticated" || code === "rate_limited" || ERROR_STATUS[code] >= 500;
  return isRetryable ? null : code;
}

const NO_ACCESS_CODES = [
  "group_not_found",
  "group_deleted",
  "member_removed",
  "member_left",
] as const satisfies ErrorCode[];

export type NoAccessCode = (typeof NO_ACCESS_CODES)[number];

export function isNoAccessCode(code: ErrorCode | null): code is NoAccessCode {
  return NO_ACCESS_CODES.some((noAccessCode) => noAccessCode === code);
}
