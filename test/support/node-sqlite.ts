import sqlite from 'node-sqlite3-wasm';
import type { SqliteConnection, SqlValue } from '../../client/src/db/local-database';

/** Real SQLite behind the app's connection interface. In memory unless `path` is given. */
export function openNodeSqlite(path?: string): SqliteConnection & { close(): void } {
  const database = new sqlite.Database(path);
  return {
    execAsync: async (sql) => database.exec(sql),
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) => database.all(sql, values) as Row[],
    close: () => database.close(),
  };
}
