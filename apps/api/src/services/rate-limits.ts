import type { Pool } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { RateLimitError } from "../refusal-error";
import { computeHash } from "../secrets";

const WINDOW_SECONDS = 10 * 60;

/** The number of attempts allowed per key in one window. */
export const RATE_LIMITS = {
  unusedNoncesByAddress: 1000,
  failedSignInsByAddress: 30,
  wrongShareCodesByUser: 10,
  wrongShareCodesByAddress: 100,
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

interface RateLimiter {
  /** Throws when `key` has no attempts left. Counts nothing. */
  assertAllowed(key: string): Promise<void>;
  /** Counts one attempt atomically, and throws when it exceeds the limit. */
  countAttempt(key: string): Promise<void>;
  refundAttempt(key: string): Promise<void>;
}

export type RateLimiters = Record<RateLimitName, RateLimiter>;

/** Keeps network addresses out of the database in plain text. */
function hashKey(key: string): string {
  return computeHash(key).toString("base64url");
}

function createRateLimiter(pool: Pool, name: RateLimitName): RateLimiter {
  const limit = RATE_LIMITS[name];
  const store = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: WINDOW_SECONDS,
  });
  return {
    async assertAllowed(key) {
      const usage = await store.get(hashKey(key));
      if (usage && usage.consumedPoints >= limit) throw new RateLimitError(usage.msBeforeNext);
    },
    async countAttempt(key) {
      const usage = await store.penalty(hashKey(key));
      if (usage.consumedPoints > limit) throw new RateLimitError(usage.msBeforeNext);
    },
    async refundAttempt(key) {
      await store.reward(hashKey(key));
    },
  };
}

/** The counters are in PostgreSQL, so all instances share them. */
export function createRateLimiters(pool: Pool): RateLimiters {
  return {
    unusedNoncesByAddress: createRateLimiter(pool, "unusedNoncesByAddress"),
    failedSignInsByAddress: createRateLimiter(pool, "failedSignInsByAddress"),
    wrongShareCodesByUser: createRateLimiter(pool, "wrongShareCodesByUser"),
    wrongShareCodesByAddress: createRateLimiter(pool, "wrongShareCodesByAddress"),
  };
}
