import { readdir } from 'node:fs/promises';
import type { TestBackend } from './test-backend';

export async function listMediaFiles({ parts }: TestBackend): Promise<string[]> {
  return (await readdir(parts.settings.MEDIA_DIR)).sort();
}

/** Every row of every table as text, by table name. */
export async function dumpTables({ parts: { database } }: TestBackend): Promise<Record<string, string[]>> {
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await database.query<{ text: string }>(
      `SELECT stored::text AS text FROM ${name} AS stored ORDER BY 1`,
    );
    dump[name] = rows.map((row) => row.text);
  }
  return dump;
}
