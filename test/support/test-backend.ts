import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseSettings } from '@bendline/server/config/settings';
import { startServer } from '@bendline/server/start-server';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/backend/database-admin';
import { startMailInbox } from '../../dev/backend/mail-inbox';

/** Creates a database, SMTP inbox and media directory, and the server variables that point to them. */
export async function createTestEnvironment() {
  const databaseName = `bendline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const inbox = await startMailInbox();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'bendline-media-'));

  return {
    inbox,
    variables: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Bendline <hello@bendline.test>',
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    async removeEnvironment() {
      await inbox.stopInbox();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts the real server in this process, in an environment of its own. */
export async function startTestBackend(overrides: Record<string, string> = {}) {
  const environment = await createTestEnvironment();
  const variables = { ...environment.variables, ...overrides };
  const server = await startServer(parseSettings(variables));

  return {
    url: server.url,
    variables,
    parts: server.parts,
    inbox: environment.inbox,
    async stopBackend() {
      await server.stopServer();
      await environment.removeEnvironment();
    },
  };
}
