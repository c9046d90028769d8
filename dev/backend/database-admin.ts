import { userInfo } from 'node:os';
import pg from 'pg';

/** DATABASE_URL, or `bendline_dev` on the local server as the operating-system user. */
export function getDevelopmentDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/bendline_dev`;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, sql: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the maintenance database of the server that hosts `databaseUrl`. */
function runAdminStatement(databaseUrl: string, sql: string) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing) throw error;
    await runAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string) {
  return runAdminStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
