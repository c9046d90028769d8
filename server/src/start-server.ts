import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/mailer';
import { openMediaDirectory } from './adapters/media-storage';
import { createWorkerPool } from './adapters/worker-pool';
import type { Settings } from './config/settings';
import { createServer } from './create-server';
import { createDatabase, createPool } from './db/database';
import { runMigrations } from './db/migrate';
import { createRateLimiters } from './db/rate-limit.db';
import type { ServerParts } from './server-parts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  url: string;
  parts: ServerParts;
  /** Waits for requests in progress, then closes all connections. */
  stopServer(): Promise<void>;
}

/** Migrates the database, builds the real parts and listens. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  await runMigrations(settings.DATABASE_URL);

  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  const parts: ServerParts = {
    settings,
    logger,
    database: createDatabase(pool),
    rateLimiters: createRateLimiters(pool, settings.WRITES_PER_MINUTE),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStorage: await openMediaDirectory(settings.MEDIA_DIR),
    workerPool: createWorkerPool(),
  };

  const httpServer = createServer(parts).listen(settings.PORT, settings.HOST);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;

  return {
    url: `http://${settings.HOST}:${port}`,
    parts,
    async stopServer() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearTimeout(timeout);
      await parts.workerPool.stopWorkers();
      await pool.end();
    },
  };
}
