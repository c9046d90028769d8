import type { FeedScope } from '@bendline/core/schemas/post';
import { expect, type Page } from '@playwright/test';
import type { TestBackend } from './test-backend';
import { createPost } from './test-posts';
import type { TestRider } from './test-rider';

export const FEED_REQUEST_PATTERN = /\/api\/feed\?/;

/** Matches only cards that are accessible, so not those of the unselected feed. */
export const getPostCard = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });

export const getFeedList = (page: Page, scope: FeedScope = 'community') => page.getByTestId(`feed-${scope}`);

export const selectFeed = (page: Page, name: 'Community' | 'Friends') =>
  page.getByRole('radio', { name }).click();

export function openPost(page: Page, caption: string) {
  return getPostCard(page, caption).getByRole('button', { name: 'Open post' }).click();
}

export async function selectPostOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name }).click();
}

export function readPersistedQueries(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem('bendline.queries') ?? '');
}

/** Creates posts captioned "Ride 1." (the newest) to "Ride `postCount`.". Only the newest can be opened. */
export async function createNumberedPosts(backend: TestBackend, author: TestRider, postCount: number) {
  const { id } = await createPost(author, { caption: 'Ride 1.' });
  await backend.parts.database.query(
    `INSERT INTO posts (id, created_at, caption, author_id, ride_id, visibility, hide_ends, distance_m,
       moving_seconds, bend_count, bend_rating, thumbnail_route)
     SELECT gen_random_uuid(), created_at - number * interval '1 minute', 'Ride ' || number || '.', author_id,
       ride_id, visibility, hide_ends, distance_m, moving_seconds, bend_count, bend_rating, thumbnail_route
     FROM posts, generate_series(2, $2::integer) AS number WHERE id = $1`,
    [id, postCount],
  );
}

/** Scrolls Community to its end, page after page, until the card with `caption` is mounted. */
export async function scrollFeedToPost(page: Page, caption: string) {
  await expect(async () => {
    await getFeedList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await getPostCard(page, caption).count()).toBe(1);
  }).toPass({ intervals: [100] });
}
