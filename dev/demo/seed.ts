import type { ServerParts } from '@bendline/server/server-parts';
import { deleteAccount } from '@bendline/server/services/account.service';
import { backdateDemoRows } from './backdate';
import { DEMO_POSTS } from './posts';
import { DEMO_RIDERS, getDemoEmail } from './riders';
import { seedPost, type SeededPost } from './seed-posts';
import { seedFollows, seedReactions } from './seed-reactions';
import { seedRider, type SeededRider } from './seed-riders';

export function listDemoAccounts({ database }: ServerParts) {
  return database.query<{ id: string; email: string }>('SELECT id, email FROM users WHERE email = ANY ($1)', [
    DEMO_RIDERS.map(({ handle }) => getDemoEmail(handle)),
  ]);
}

/** The empty `demo_seeded` schema marks a complete seed. The last transaction of the seed creates it. */
export async function hasDemoData({ database }: ServerParts): Promise<boolean> {
  const rows = await database.query(`SELECT FROM pg_namespace WHERE nspname = 'demo_seeded'`);
  return rows.length > 0;
}

async function seedRiderPosts(parts: ServerParts, rider: SeededRider): Promise<SeededPost[]> {
  const posts = [];
  for (const post of DEMO_POSTS.filter(([author]) => author === rider.handle))
    posts.push(await seedPost(parts, rider, post));
  return posts;
}

/** Creates the demo community once. After an interrupted run, it deletes the demo accounts and starts again. */
export async function seedDemoData(parts: ServerParts) {
  if (await hasDemoData(parts)) return;
  for (const { id } of await listDemoAccounts(parts)) await deleteAccount(parts, id);

  const riders = await Promise.all(DEMO_RIDERS.map((rider) => seedRider(parts, rider)));
  const riderIds = riders.map((rider) => rider.id);
  const followerIdsByRider = await seedFollows(parts, riderIds);
  const posts = (await Promise.all(riders.map((rider) => seedRiderPosts(parts, rider)))).flat();
  for (const post of posts) await seedReactions(parts, post, followerIdsByRider.get(post.authorId) ?? []);

  await parts.database.runTransaction(async (transaction) => {
    await backdateDemoRows(transaction, riderIds, posts);
    await transaction.query('CREATE SCHEMA demo_seeded');
  });
}
