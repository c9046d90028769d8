import { fileURLToPath } from 'node:url';
import { parseSettings } from '@bendline/server/config/settings';
import { startServer } from '@bendline/server/start-server';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from '../backend/database-admin';
import { startMailInbox } from '../backend/mail-inbox';
import { findFreePort } from './ports';

const API_PORT = 3000;
const SMTP_PORT = 2525;

async function prepareDatabase(databaseUrl: string) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    // A refused connection to a host with several addresses has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${new URL(databaseUrl).host} is not usable (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}

/** Starts the SMTP inbox and the real API, which listens on `host`. */
export async function startBackend(host: string) {
  const databaseUrl = getDevelopmentDatabaseUrl();
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL must be a postgres:// URL.');
  await prepareDatabase(databaseUrl);

  const inbox = await startMailInbox(await findFreePort(SMTP_PORT), ({ to, subject, code }) =>
    console.log(`Mail to ${to}: ${code ?? subject}`),
  );
  const settings = parseSettings({
    // One directory per database, because the server assumes that it owns every file in it.
    MEDIA_DIR: fileURLToPath(new URL(`../.data/media${new URL(databaseUrl).pathname}`, import.meta.url)),
    MAIL_FROM: 'Bendline <hello@bendline.test>',
    OPERATOR_EMAIL: 'operator@bendline.test',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    HOST: host,
    PORT: String(await findFreePort(API_PORT, host)),
  });
  return { inbox, server: await startServer(settings) };
}
