import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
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

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than a proxy's usual 60 s, so the proxy never reuses a connection as this server closes it.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  url: string;
  parts: ServerParts;
  /** Waits for requests in progress, then closes all connections. */
  stopServer(): Promise<void>;
}

async function closeHttpServer(httpServer: Server) {
  // close() ends only the connections that are idle when it is called.
  const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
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

  const httpServer = createServer(parts).listen(settings.PORT, settings.HOST);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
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
