import type { Queryable } from './database';

// Writes take locks in the order that deletes cascade: riders, then the post, then the
// row itself. That keeps them from deadlocking.

/** Keeps the riders from being deleted until the transaction ends. Returns the ids that exist. */
export async function lockRidersAgainstDelete(transaction: Queryable, riderIds: string[]): Promise<string[]> {
  const rows = await transaction.query<{ id: string }>(
    'SELECT id FROM users WHERE id = ANY ($1) ORDER BY id FOR KEY SHARE',
    [riderIds],
  );
  return rows.map((row) => row.id);
}

/** Serializes the transactions that lock any of the same riders. Returns how many exist. */
export async function lockRidersForUpdate(transaction: Queryable, riderIds: string[]): Promise<number> {
  const rows = await transaction.query(
    'SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [riderIds],
  );
  return rows.length;
}

export async function lockPostForUpdate(transaction: Queryable, postId: string) {
  await transaction.query('SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE', [postId]);
}
