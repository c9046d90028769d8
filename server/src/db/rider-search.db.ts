import { idSchema, type Page } from '@bendline/core/schemas/common';
import { MIN_SEARCH_LENGTH, type RiderListItem } from '@bendline/core/schemas/user';
import * as z from 'zod';
import type { Queryable } from './database';
import {
  buildCursorSql,
  createPage,
  integerKeySchema,
  PAGE_ROW_LIMIT,
  parseCursor,
  type PageRow,
} from './keyset';
import { buildRiderListItemSql } from './rider-sql';

// How many of the most-followed riders a search reads in order before it turns to the n-gram index.
const POPULAR_RIDER_COUNT = 1500;
const FIRST_PAGE_CURSOR = '999999999_00000000-0000-0000-0000-000000000000';
const cursorSchema = z.tuple([integerKeySchema, idSchema]);

// $1 is the viewer's id, ($2, $3) the cursor and $4 the search text.
const PAGE_COLUMNS = `${buildRiderListItemSql('rider', '$1')} AS item,
  ${buildCursorSql('rider.follower_count', 'rider.id')} AS cursor`;
const AFTER_CURSOR = '(follower_count, id) < ($2, $3)';
const MOST_FOLLOWED_FIRST = 'follower_count DESC, id DESC';
const CONTAINS_QUERY = 'strpos(search_text, (SELECT text FROM query)) > 0';

const SUGGESTIONS_SQL = `
  SELECT ${PAGE_COLUMNS} FROM visible_riders($1) AS rider
  WHERE id <> $1 AND ${AFTER_CURSOR}
  ORDER BY ${MOST_FOLLOWED_FIRST} LIMIT ${PAGE_ROW_LIMIT}`;

// Common text fills a page from the popular riders alone. Text that does not is rare enough for
// its index matches to be sorted. An exact handle leads the first page and appears on no other.
const SEARCH_SQL = `
  WITH query AS MATERIALIZED (SELECT text FROM fold_text($4) AS text WHERE length(text) >= ${MIN_SEARCH_LENGTH}),
  popular_matches AS MATERIALIZED (
    SELECT id FROM (
      SELECT id, follower_count, search_text FROM users WHERE ${AFTER_CURSOR}
      ORDER BY ${MOST_FOLLOWED_FIRST} LIMIT ${POPULAR_RIDER_COUNT}
    ) AS popular
    WHERE ${CONTAINS_QUERY}
      AND (SELECT handle FROM visible_riders($1) WHERE id = popular.id) <> (SELECT text FROM query)
    ORDER BY ${MOST_FOLLOWED_FIRST} LIMIT ${PAGE_ROW_LIMIT}
  ),
  indexed_matches AS MATERIALIZED (
    SELECT user_id FROM rider_search
    WHERE (SELECT count(*) FROM popular_matches) < ${PAGE_ROW_LIMIT}
      AND list_ngrams(search_text, 2) || list_ngrams(search_text, 3)
        @> (SELECT list_ngrams(text, least(length(text), 3)) FROM query)
      AND ${CONTAINS_QUERY}
  ),
  indexed_riders AS MATERIALIZED (
    SELECT id, follower_count FROM visible_riders($1)
    WHERE id = ANY (ARRAY(TABLE indexed_matches)) AND handle <> (SELECT text FROM query)
  )
  SELECT ${PAGE_COLUMNS} FROM visible_riders($1) AS rider
  WHERE id = ANY (ARRAY(
    SELECT id FROM users WHERE $5 AND handle = (SELECT text FROM query)
    UNION ALL
    SELECT id FROM popular_matches
    UNION ALL
    (SELECT id FROM indexed_riders WHERE ${AFTER_CURSOR} ORDER BY ${MOST_FOLLOWED_FIRST} LIMIT ${PAGE_ROW_LIMIT})
  ))
  ORDER BY handle = (SELECT text FROM query) DESC, ${MOST_FOLLOWED_FIRST} LIMIT ${PAGE_ROW_LIMIT}`;

/** Lists the riders who match `q`, or without it the suggested riders, most followed first. */
export async function searchRiders(
  db: Queryable,
  viewerId: string,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<RiderListItem>> {
  const values = [viewerId, ...parseCursor(cursor || FIRST_PAGE_CURSOR, cursorSchema)];
  const isFirstPage = !cursor;
  const rows = q
    ? await db.query<PageRow<RiderListItem>>(SEARCH_SQL, [...values, q, isFirstPage])
    : await db.query<PageRow<RiderListItem>>(SUGGESTIONS_SQL, values);
  return createPage(rows);
}
