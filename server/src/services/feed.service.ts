import type { FeedScope } from '@bendline/core/schemas/post';
import { createUnauthorizedError } from '../api-error';
import { findFeedPageJson } from '../db/feed.db';
import * as profilePostDb from '../db/profile-post.db';
import type { ServerParts } from '../server-parts';
import { requireVisibleRider } from './visibility.service';

export async function getFeedPageJson(
  { database }: ServerParts,
  tokenHash: Buffer,
  scope: FeedScope,
  cursor?: string,
) {
  const pageJson = await findFeedPageJson(database, tokenHash, scope, cursor);
  if (pageJson === undefined) throw createUnauthorizedError();
  return pageJson;
}

export async function listRiderPosts(
  { database }: ServerParts,
  viewerId: string,
  riderId: string,
  cursor?: string,
) {
  await requireVisibleRider(database, viewerId, riderId);
  return profilePostDb.listProfilePosts(database, viewerId, riderId, cursor);
}

export async function listRiderPhotos(
  { database }: ServerParts,
  viewerId: string,
  riderId: string,
  cursor?: string,
) {
  await requireVisibleRider(database, viewerId, riderId);
  return profilePostDb.listProfilePhotos(database, viewerId, riderId, cursor);
}
