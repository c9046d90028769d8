import type { CommentInput, PostComment } from '@bendline/core/schemas/comment';
import type { Queryable } from './database';
import { buildObjectSql, buildTimestampSql } from './json-sql';
import { buildTimeCursorSql, createPage, PAGE_ROW_LIMIT, parseTimeCursor, type PageRow } from './keyset';
import { buildRiderSummarySql } from './rider-sql';

const COMMENT_COLUMNS = `comment.id, comment.post_id AS "postId",
  (SELECT ${buildRiderSummarySql('users')} FROM users WHERE users.id = comment.author_id) AS author,
  comment.text, ${buildTimestampSql('comment.created_at')} AS "createdAt"`;

/** Does nothing if the id is in use. */
export async function insertComment(db: Queryable, authorId: string, postId: string, input: CommentInput) {
  // clock_timestamp(), read under the post's lock, sorts the comment after all that a reader has paged past.
  await db.query(
    `INSERT INTO comments (id, text, author_id, post_id, post_author_id, created_at)
     SELECT $1, $2, $3, id, author_id, clock_timestamp() FROM posts WHERE id = $4
     ON CONFLICT DO NOTHING`,
    [input.id, input.text, authorId, postId],
  );
}

export async function findOwnComment(db: Queryable, authorId: string, commentId: string) {
  const [comment] = await db.query<PostComment>(
    `SELECT ${COMMENT_COLUMNS} FROM comments AS comment WHERE comment.author_id = $1 AND comment.id = $2`,
    [authorId, commentId],
  );
  return comment;
}

/** Undefined unless `viewerId` wrote the comment or its post. */
export async function findDeletableComment(db: Queryable, viewerId: string, commentId: string) {
  const [comment] = await db.query<{ postId: string; authorId: string }>(
    `SELECT post_id AS "postId", author_id AS "authorId" FROM comments
     WHERE id = $2 AND $1 IN (author_id, post_author_id)`,
    [viewerId, commentId],
  );
  return comment;
}

/** Returns false if the comment does not exist. */
export async function deleteComment(db: Queryable, commentId: string): Promise<boolean> {
  const rows = await db.query('DELETE FROM comments WHERE id = $1 RETURNING id', [commentId]);
  return rows.length > 0;
}

export async function listComments(db: Queryable, viewerId: string, postId: string, cursor?: string) {
  const rows = await db.query<PageRow<PostComment>>(
    `SELECT ${buildObjectSql(COMMENT_COLUMNS)} AS item,
       ${buildTimeCursorSql('comment.created_at', 'comment.id')} AS cursor
     FROM visible_comments($1) AS comment
     WHERE comment.post_id = $2 AND (comment.created_at, comment.id) > ($3, $4)
     ORDER BY comment.created_at, comment.id LIMIT ${PAGE_ROW_LIMIT}`,
    [viewerId, postId, ...parseTimeCursor(cursor, 'ascending')],
  );
  return createPage(rows);
}
