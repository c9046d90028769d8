import type { Profile } from '@bendline/core/schemas/user';
import { createNotFoundError } from '../api-error';
import { findVisibleProfile } from '../db/profile.db';
import * as riderSearchDb from '../db/rider-search.db';
import type { ServerParts } from '../server-parts';
import { listEarnedBadges } from './badge.service';

export async function getProfile(
  { database }: ServerParts,
  viewerId: string,
  riderId: string,
): Promise<Profile> {
  const row = await findVisibleProfile(database, viewerId, riderId);
  if (!row) throw createNotFoundError('rider');
  const { badgeTimes, handle, displayName, ...profile } = row;
  return {
    ...profile,
    handle: handle ?? '',
    displayName: displayName ?? '',
    badges: listEarnedBadges(badgeTimes),
  };
}

export function searchRiders(
  { database }: ServerParts,
  viewerId: string,
  query: { q?: string; cursor?: string },
) {
  return riderSearchDb.searchRiders(database, viewerId, query);
}
