import type { Queryable } from './database';

const VISIBLE_OWNER_SQL = {
  post: 'SELECT author_id AS id FROM visible_posts($1) WHERE id = $2',
  comment: 'SELECT author_id AS id FROM visible_comments($1) WHERE id = $2',
  user: 'SELECT id FROM visible_riders($1) WHERE id = $2',
};

/** The id of the rider whom the record belongs to. Undefined unless the viewer can see the record. */
export async function findVisibleOwnerId(
  db: Queryable,
  viewerId: string,
  recordType: keyof typeof VISIBLE_OWNER_SQL,
  recordId: string,
) {
  const [owner] = await db.query<{ id: string }>(VISIBLE_OWNER_SQL[recordType], [viewerId, recordId]);
  return owner?.id;
}
