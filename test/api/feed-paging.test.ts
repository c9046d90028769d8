import { findFeedPageJson } from '@bendline/server/db/feed.db';
import { beforeEach, describe, expect, test } from 'vitest';
import { readAllPages } from '../support/read-all-pages';
import { startSharedBackend } from '../support/shared-backend';
import { createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const { database } = backend.parts;
const viewer = await createRider(backend);
const ride = await createRide(viewer);

await database.query(
  `INSERT INTO users (id, email, handle, display_name, suspended_at)
   SELECT md5(n::text)::uuid, n || '@bendline.test', 'author' || n, 'Author', CASE WHEN n % 10 = 0 THEN now() END
   FROM generate_series(1, 1200) AS n`,
);

beforeEach(async () => {
  await database.query('DELETE FROM posts');
  await database.query('DELETE FROM follows');
});

function followAuthors(authorCount) {
  return database.query(
    'INSERT INTO follows (follower_id, followee_id) SELECT $1, md5(n::text)::uuid FROM generate_series(1, $2) AS n',
    [viewer.id, authorCount],
  );
}

/** Spreads posts unevenly over the authors, seven at each instant. */
function insertPosts({ postCount, firstAuthor = 1, authorCount, day = '2026-05-01' }) {
  return database.query(
    `INSERT INTO posts (id, author_id, created_at, visibility, ride_id, caption, hide_ends, distance_m,
       moving_seconds, bend_count, bend_rating, thumbnail_route)
     SELECT gen_random_uuid(), md5(($2 + floor(abs(sin(n)) ^ 3 * $3))::text)::uuid,
       $4::timestamptz + n / 7 * interval '1 ms', CASE WHEN n % 25 = 0 THEN 'followers' ELSE 'public' END,
       $5, '', true, 1000, 100, 0, 'straight', '[]'
     FROM generate_series(1, $1) AS n`,
    [postCount, firstAuthor, authorCount, day, ride.id],
  );
}

async function listExpectedIds(scope) {
  const rows = await database.query(
    `SELECT posts.id FROM posts JOIN users ON users.id = author_id
     WHERE suspended_at IS NULL
       AND CASE $1 WHEN 'community' THEN visibility = 'public' ELSE author_id IN (SELECT followee_id FROM follows) END
     ORDER BY posts.created_at DESC, posts.id DESC`,
    [scope],
  );
  return rows.map((row) => row.id);
}

async function readFeedIds(scope, beforeNextPage = async (_page) => {}) {
  const cards = await readAllPages(async (cursor) => {
    const page = await viewer.api.getFeed({ query: { scope, cursor } });
    if (page.nextCursor) await beforeNextPage(page);
    return page;
  });
  return cards.map((card) => card.id);
}

describe.each(['community', 'friends'])('the %s feed', (scope) => {
  test('is one empty page without posts', async () => {
    expect(await viewer.api.getFeed({ query: { scope } })).toEqual({ items: [], nextCursor: null });
  });

  test('is not planned again for each request', async () => {
    const [plans] = await database.runTransaction(async (transaction) => {
      await findFeedPageJson(transaction, Buffer.alloc(32), scope);
      return transaction.query('SELECT sum(custom_plans)::integer AS count FROM pg_prepared_statements');
    });
    expect(plans.count).toBe(0);
  });

  test('has no second page for exactly 20 posts', async () => {
    await Promise.all([followAuthors(3), insertPosts({ postCount: 20, authorCount: 3 })]);
    const page = await viewer.api.getFeed({ query: { scope } });
    expect([page.items.length, page.nextCursor]).toEqual([20, null]);
  });

  test('repeats and skips nothing while posts with equal times are added and deleted', async () => {
    await Promise.all([followAuthors(60), insertPosts({ postCount: 200, authorCount: 80 })]);
    const initialIds = await listExpectedIds(scope);
    const deletedUnreadIds = [];

    const readIds = await readFeedIds(scope, async ({ items }) => {
      const cursorPostId = items.at(-1).id;
      const nextPostId = initialIds[initialIds.indexOf(cursorPostId) + 1];
      deletedUnreadIds.push(nextPostId);
      await database.query('DELETE FROM posts WHERE id IN ($1, $2)', [cursorPostId, nextPostId]);
      await insertPosts({ postCount: 5, authorCount: 80, day: '2026-06-01' });
    });
    expect(readIds).toEqual(initialIds.filter((id) => !deletedUnreadIds.includes(id)));
  });
});

describe('the friends feed equals a plain join', () => {
  test.each([1, 20, 23, 24, 200, 1000])('for a viewer who follows %i riders', async (authorCount) => {
    await Promise.all([
      followAuthors(authorCount),
      insertPosts({ postCount: 300, authorCount: authorCount + 5 }),
    ]);
    expect(await readFeedIds('friends')).toEqual(await listExpectedIds('friends'));
  });

  test('for a viewer of 1,000 riders with fewer than a page of recent posts', async () => {
    await followAuthors(1000);
    await insertPosts({ postCount: 60, authorCount: 40, day: '2026-05-01' });
    await insertPosts({ postCount: 1100, firstAuthor: 1001, authorCount: 200, day: '2026-05-02' });
    await insertPosts({ postCount: 16, authorCount: 1000, day: '2026-05-03' });
    expect(await readFeedIds('friends')).toEqual(await listExpectedIds('friends'));
  });

  test("for a viewer of 1,000 riders whose posts are separated by many strangers' posts", async () => {
    await followAuthors(1000);
    await insertPosts({ postCount: 50, authorCount: 1000, day: '2026-05-01' });
    await insertPosts({ postCount: 1100, firstAuthor: 1001, authorCount: 200, day: '2026-05-02' });
    await insertPosts({ postCount: 30, authorCount: 1000, day: '2026-05-03' });
    expect(await readFeedIds('friends')).toEqual(await listExpectedIds('friends'));
  });
});
