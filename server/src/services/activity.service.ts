import * as activityDb from '../db/activity.db';
import type { ServerParts } from '../server-parts';

export function listActivity({ database }: ServerParts, viewerId: string, cursor?: string) {
  return activityDb.listActivity(database, viewerId, cursor);
}

export async function getActivityStatus({ database }: ServerParts, viewerId: string) {
  return { hasUnread: await activityDb.hasUnreadActivity(database, viewerId) };
}

export function markActivityRead({ database }: ServerParts, viewerId: string, readUntil: string) {
  return activityDb.updateActivityReadUntil(database, viewerId, new Date(readUntil));
}
