import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

export interface Queryable {
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

/** The subset of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export interface LocalDatabase extends Queryable {
  /** `operation` must query through `transaction`; using the database itself would deadlock. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
}

async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

async function prepareConnection(connection: SqliteConnection, migrations: readonly string[]) {
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON;',
  );
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, sql] of migrations.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await runAtomically(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
  return connection;
}

/**
 * One lazily opened connection behind one lock. expo-sqlite's own transactions take no lock, so the
 * background task and the UI would otherwise join and roll back each other's work.
 */
export function createLocalDatabase(
  openConnection: () => Promise<SqliteConnection>,
  migrations: readonly string[],
): LocalDatabase {
  const mutex = new Mutex();
  let openedConnection: SqliteConnection | undefined;

  function runExclusive<Result>(operation: (connection: SqliteConnection) => Promise<Result>) {
    return mutex.runExclusive(async () => {
      openedConnection ??= await prepareConnection(await openConnection(), migrations);
      return operation(openedConnection);
    });
  }

  return {
    query: (sql, values = []) => runExclusive((connection) => connection.getAllAsync(sql, values)),
    runTransaction: (operation) =>
      runExclusive((connection) =>
        runAtomically(connection, () =>
          operation({ query: (sql, values = []) => connection.getAllAsync(sql, values) }),
        ),
      ),
  };
}

/** Deleted rows otherwise stay readable in the file's free pages and in its write-ahead log. */
export async function eraseDeletedRows(database: Queryable) {
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
