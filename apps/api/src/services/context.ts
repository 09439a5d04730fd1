import type { Executor } from "../database/tables";
import type { TrustedIssuer } from "../trusted-issuers";
import type { RateLimiters } from "./rate-limits";

export interface Clock {
  /** Epoch milliseconds, like `Date.now`. */
  now(): number;
}

export interface StorageContext {
  db: Executor;
  clock: Clock;
}

export interface ServiceContext extends StorageContext {
  trustedIssuers: readonly TrustedIssuer[];
  rateLimiters: RateLimiters;
}

export function getCurrentDate(clock: Clock): Date {
  return new Date(clock.now());
}
