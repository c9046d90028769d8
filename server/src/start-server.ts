import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { closeHttpServer, createHttpServer } from './adapters/http-server';
import { createLogger } from './adapters/logger';
import { createSmtpMailer } from './adapters/mailer';
import { openMediaDirectory } from './adapters/media-storage';
import { createWorkerPool } from './adapters/worker-pool';
import { withSettingName, type Settings } from './config/settings';
import { createServer } from './create-server';
import { createDatabase, createPool } from './db/database';
import { runMigrations } from './db/migrate';
import { createRateLimiters } from './db/rate-limit.db';
import type { ServerParts } from './server-parts';
import { startSweeper } from './services/sweep.service';

export interface RunningServer {
  url: string;
  parts: ServerParts;
  /** Waits for requests in progress, then closes all connections. */
  stopServer(): Promise<void>;
}

/** Migrates the database, builds the real parts and listens. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  const mediaStorage = await withSettingName('MEDIA_DIR', openMediaDirectory(settings.MEDIA_DIR));
  await withSettingName('DATABASE_URL', runMigrations(settings.DATABASE_URL));

  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  const parts: ServerParts = {
    settings,
    logger,
    database: createDatabase(pool),
    rateLimiters: createRateLimiters(pool, settings.WRITES_PER_MINUTE),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStorage,
    workerPool: createWorkerPool(),
  };

  const httpServer = createHttpServer(createServer(parts)).listen(settings.PORT, settings.HOST);
  await withSettingName('HOST or PORT', once(httpServer, 'listening'));
  const { port } = httpServer.address() as AddressInfo;
  const host = isIPv6(settings.HOST) ? `[${settings.HOST}]` : settings.HOST;
  const sweeper = startSweeper(parts);

  return {
    url: `http://${host}:${port}`,
    parts,
    async stopServer() {
      await closeHttpServer(httpServer);
      await sweeper.stopSweeper();
      await parts.workerPool.stopWorkers();
      await pool.end();
    },
  };
}
