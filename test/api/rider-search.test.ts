import { describe, expect, test } from 'vitest';
import { readAllPages } from '../support/read-all-pages';
import { startSharedBackend } from '../support/shared-backend';
import { createRider } from '../support/test-rider';

const backend = await startSharedBackend();
const { database } = backend.parts;
const viewer = await createRider(backend, { handle: 'viewer' });

for (const [handle, displayName] of [
  ['pepe', 'José Muñoz'],
  ['nordic', 'Søren Łukasz'],
  ['full_throttle', 'Always 100%'],
  ['fullxthrottle', 'Always 1000'],
  ['dmitri', 'Дмитрий'],
  ['yamada', '山田太郎'],
  ['alp', 'Unfollowed'],
]) {
  await createRider(backend, { handle, displayName });
}
// More riders than a search reads in follower order, so the ones above are found through the index.
await database.query(
  `INSERT INTO users (email, handle, display_name, follower_count)
   SELECT n || '@bendline.test', 'crowd' || n, CASE WHEN n % 40 = 0 THEN 'Alpine' ELSE 'Coastal' END, n / 100 + 1
   FROM generate_series(1, 2000) AS n`,
);

async function searchHandles(q: string) {
  return (await viewer.api.searchRiders({ query: { q } })).items.map((rider) => rider.handle);
}

function readAllRiders(q?: string) {
  return readAllPages((cursor) => viewer.api.searchRiders({ query: { q, cursor } }));
}

describe('search', () => {
  test.each([
    ['jose', 'pepe'],
    ['JOSÉ', 'pepe'],
    ['Jose\u0301', 'pepe'],
    ['jose mun', 'pepe'],
    [' @Pepe ', 'pepe'],
    ['oz', 'pepe'],
    ['soren luk', 'nordic'],
    ['дмит', 'dmitri'],
    ['田太', 'yamada'],
    ['0%', 'full_throttle'],
    ['full_t', 'full_throttle'],
  ])('"%s" finds only %s', async (query, expectedHandle) => {
    expect(await searchHandles(query)).toEqual([expectedHandle]);
  });

  test.each(['%%', '__', 'zq', '\\\\', '\u0301\u0301'])('"%s" finds nobody', async (query) => {
    expect(await searchHandles(query)).toEqual([]);
  });

  test('follows a change of name', async () => {
    const rider = await createRider(backend, { handle: 'renamed', displayName: 'Before' });
    await rider.api.updateAccount({ body: { displayName: 'After' } });
    expect([await searchHandles('before'), await searchHandles('after')]).toEqual([[], ['renamed']]);
  });

  test('counter updates do not grow the n-gram index', async () => {
    const readIndexSizes = () =>
      database.query(
        "SELECT pg_relation_size(pg_class.oid) FROM pg_class JOIN pg_am ON pg_am.oid = relam WHERE amname = 'gin'",
      );
    const [initialSize] = await readIndexSizes();
    await database.query('UPDATE users SET following_count = following_count + 1');
    expect(await readIndexSizes()).toEqual([initialSize]);
  });

  test('rejects a single character', async () => {
    await expect(searchHandles('a')).rejects.toThrow('at least 2 characters');
  });

  test('puts an exact handle before riders with more followers', async () => {
    expect((await searchHandles('alp')).slice(0, 2)).toEqual(['alp', 'crowd2000']);
  });

  test('pages through every match once', async () => {
    const handles = (await readAllRiders('alp')).map((rider) => rider.handle);
    const expectedHandles = ['alp', ...Array.from({ length: 50 }, (_, index) => `crowd${(index + 1) * 40}`)];
    expect(handles.toSorted()).toEqual(expectedHandles.toSorted());
  });
});

describe('suggestions', () => {
  test('are ordered by follower count across pages', async () => {
    const counts = (await readAllRiders()).map((rider) => rider.followerCount);
    expect(counts).toEqual(counts.toSorted((a, b) => b - a));
  });

  test('list every rider once, except the viewer', async () => {
    const others = await database.query<{ id: string }>('SELECT id FROM users WHERE id <> $1 ORDER BY id', [
      viewer.id,
    ]);
    expect((await readAllRiders()).map((rider) => rider.id).sort()).toEqual(others.map((rider) => rider.id));
  });
});
