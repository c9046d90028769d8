import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { throwClassifiedError } from './database';

interface RateLimiter {
  /** Counts one request, and returns false if `key` is over its limit. */
  tryConsume(key: string): Promise<boolean>;
  resetCount(key: string): Promise<void>;
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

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
        await limiter.consume(key);
        return true;
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) return false;
        throwClassifiedError(rejection);
      }
    },
    async resetCount(key) {
      await limiter.delete(key).catch(throwClassifiedError);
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
