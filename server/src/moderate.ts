import { createLogger } from './adapters/logger';
import { parseSettings } from './config/settings';
import { createDatabase, createPool } from './db/database';
import { runModerationCommand } from './services/moderation.service';

try {
  const settings = parseSettings(process.env);
  const pool = createPool(settings.DATABASE_URL, createLogger(settings.LOG_LEVEL));
  console.log(await runModerationCommand(createDatabase(pool), process.argv.slice(2)));
  await pool.end();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
