import type { EncodedRoute } from '@bendline/core/track/track-codec';
import type { Queryable } from '../../db/local-database';

export async function findFollowedRoute(db: Queryable, accountId: string) {
  const [row] = await db.query<{ title: string; route_json: string; completed_m: number }>(
    'SELECT title, route_json, completed_m FROM followed_routes JOIN route_progress USING (account_id) WHERE account_id = ?',
    [accountId],
  );
  return (
    row && {
      title: row.title,
      route: JSON.parse(row.route_json) as EncodedRoute,
      completedM: row.completed_m,
    }
  );
}

export async function deleteFollowedRoute(db: Queryable, accountId: string) {
  await db.query('DELETE FROM followed_routes WHERE account_id = ?', [accountId]);
}

/** Call it in a transaction. */
export async function replaceFollowedRoute(
  db: Queryable,
  accountId: string,
  title: string,
  route: EncodedRoute,
) {
  await deleteFollowedRoute(db, accountId);
  await db.query('INSERT INTO followed_routes (account_id, title, route_json) VALUES (?, ?, ?)', [
    accountId,
    title,
    JSON.stringify(route),
  ]);
  await db.query('INSERT INTO route_progress (account_id, completed_m) VALUES (?, 0)', [accountId]);
}

export async function updateRouteProgress(db: Queryable, accountId: string, completedM: number) {
  await db.query('UPDATE route_progress SET completed_m = ? WHERE account_id = ?', [completedM, accountId]);
}
