import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/media-storage';
import type { WorkerPool } from './adapters/worker-pool';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import type { RateLimiters } from './db/rate-limit.db';

export interface ServerParts {
  settings: Settings;
  logger: Logger;
  database: Database;
  rateLimiters: RateLimiters;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  workerPool: WorkerPool;
}
