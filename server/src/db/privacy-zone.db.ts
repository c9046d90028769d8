import type { PrivacyZone } from '@bendline/core/privacy/privacy-zone';
import type { Queryable } from './database';

export function listPrivacyZones(db: Queryable, ownerId: string) {
  return db.query<PrivacyZone>(
    `SELECT json_build_object('lat', anchor_lat, 'lng', anchor_lng) AS anchor,
       json_build_object('lat', center_lat, 'lng', center_lng) AS center
     FROM privacy_zones WHERE owner_id = $1`,
    [ownerId],
  );
}

export async function insertPrivacyZone(db: Queryable, ownerId: string, { anchor, center }: PrivacyZone) {
  await db.query(
    `INSERT INTO privacy_zones (owner_id, anchor_lat, anchor_lng, center_lat, center_lng)
     VALUES ($1, $2, $3, $4, $5)`,
    [ownerId, anchor.lat, anchor.lng, center.lat, center.lng],
  );
}
