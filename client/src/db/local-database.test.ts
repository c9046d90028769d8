import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openNodeSqlite } from '../../../test/support/node-sqlite';
import { createLocalDatabase, eraseDeletedRows } from './local-database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT NOT NULL PRIMARY KEY)';

function openConnection(path?) {
  const connection = openNodeSqlite(path);
  onTestFinished(() => connection.close());
  return connection;
}

const openDatabase = (migrations, connection = openConnection()) =>
  createLocalDatabase(async () => connection, migrations);
const insertNote = (db, text) => db.query('INSERT INTO notes (text) VALUES (?)', [text]);

describe('migrations', () => {
  it('applies only the new migrations after an update', async () => {
    const connection = openConnection();
    await insertNote(openDatabase([CREATE_NOTES], connection), 'kept');
    const updatedDatabase = openDatabase([CREATE_NOTES, 'ALTER TABLE notes ADD color TEXT'], connection);
    expect(await updatedDatabase.query('SELECT * FROM notes')).toEqual([{ text: 'kept', color: null }]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const connection = openConnection();
    const database = openDatabase([`${CREATE_NOTES}; SELECT * FROM missing`], connection);
    await expect(database.query('SELECT 1')).rejects.toThrow('no such table');
    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
  });
});

describe('connection', () => {
  it('opens once for concurrent first queries', async () => {
    const openOnce = vi.fn(async () => openConnection());
    const database = createLocalDatabase(openOnce, [CREATE_NOTES]);
    await Promise.all([insertNote(database, 'a'), insertNote(database, 'b')]);
    expect(openOnce).toHaveBeenCalledOnce();
  });

  it('opens again after a failed attempt', async () => {
    const openWithFailure = vi.fn(async () => openConnection()).mockRejectedValueOnce(new Error('locked'));
    const database = createLocalDatabase(openWithFailure, [CREATE_NOTES]);
    await expect(database.query('SELECT * FROM notes')).rejects.toThrow('locked');
    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  it('enforces foreign keys', async () => {
    const database = openDatabase([CREATE_NOTES, 'CREATE TABLE tags (note TEXT REFERENCES notes)']);
    await expect(database.query("INSERT INTO tags VALUES ('missing')")).rejects.toThrow('FOREIGN KEY');
  });
});

describe('overlapping work', () => {
  const runFailingTransaction = (database) =>
    database.runTransaction(async (transaction) => {
      await insertNote(transaction, 'rolled back');
      await insertNote(transaction, null);
    });

  it('commits a transaction although an overlapping one fails', async () => {
    const database = openDatabase([CREATE_NOTES]);
    await Promise.allSettled([
      database.runTransaction((transaction) => insertNote(transaction, 'committed')),
      runFailingTransaction(database),
    ]);
    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'committed' }]);
  });

  it('keeps a single query out of an open transaction', async () => {
    const database = openDatabase([CREATE_NOTES]);
    await Promise.allSettled([runFailingTransaction(database), insertNote(database, 'independent')]);
    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'independent' }]);
  });

  it("rejects with the full-disk error, not the rollback's", async () => {
    const database = openDatabase([CREATE_NOTES]);
    await database.query('PRAGMA max_page_count = 4');
    const write = database.runTransaction((transaction) => insertNote(transaction, 'x'.repeat(100_000)));
    await expect(write).rejects.toThrow('disk is full');
  });
});

it('erases deleted rows from the database file', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'bendline-database-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'notes.db');
  const database = openDatabase([CREATE_NOTES], openConnection(path));
  await insertNote(database, 'garage door '.repeat(1000));
  await database.query('DELETE FROM notes');

  await eraseDeletedRows(database);

  expect((await readFile(path)).includes('garage door')).toBe(false);
});
