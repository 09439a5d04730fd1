import type { ErrorCode, Outcome, Refusal } from "@potright/domain";

/** An expected refusal. Throwing it rolls back the transaction and yields an error envelope. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(code: ErrorCode, field?: string) {
    super(code);
    this.refusal = { code, field };
  }
}

export class RateLimitError extends RefusalError {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super("rate_limited");
    this.retryAfterMs = retryAfterMs;
  }
}

export function unwrapOutcome<Value>(outcome: Outcome<Value, Refusal>): Value {
  if (!outcome.ok) throw new RefusalError(outcome.error.code, outcome.error.field);
  return outcome.value;
}
