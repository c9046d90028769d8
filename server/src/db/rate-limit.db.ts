import { hash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { throwClassifiedError } from './database';

interface RateLimiter {
  /** Counts one request, and returns false if `key` is over its limit. */
  tryConsume(key: string): Promise<boolean>;
  /** Takes back one request that tryConsume counted. */
  refundRequest(key: string): Promise<void>;
  resetCount(key: string): Promise<void>;
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

/** Keeps e-mail and client addresses out of the table, and bounds the key's length. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

function createRateLimiter(
  pool: pg.Pool,
  keyPrefix: string,
  points: number,
  durationSeconds: number,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: durationSeconds,
  });

  return {
    async tryConsume(key) {
      try {
        await limiter.consume(hashKey(key));
        return true;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return false;
        throwClassifiedError(rejection);
      }
    },
    async refundRequest(key) {
      await limiter.reward(hashKey(key)).catch(throwClassifiedError);
    },
    async resetCount(key) {
      await limiter.delete(hashKey(key)).catch(throwClassifiedError);
    },
  };
}

export function createRateLimiters(pool: pg.Pool, writesPerMinute: number) {
  return {
    codesPerEmail: createRateLimiter(pool, 'email', 5, 3600),
    // High because mobile carriers put many riders behind one address.
    codesPerAddress: createRateLimiter(pool, 'address', 200, 3600),
    writesPerUser: createRateLimiter(pool, 'writes', writesPerMinute, 60),
  };
}
