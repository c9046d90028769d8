import type { PrivacyZone } from '@bendline/core/privacy/privacy-zone';
import type { Queryable } from './database';

export async function listPrivacyZones(db: Queryable, ownerId: string): Promise<PrivacyZone[]> {
  const rows = await db.query<Record<'anchor_lat' | 'anchor_lng' | 'center_lat' | 'center_lng', number>>(
    'SELECT anchor_lat, anchor_lng, center_lat, center_lng FROM privacy_zones WHERE owner_id = $1',
    [ownerId],
  );
  return rows.map((row) => ({
    anchor: { lat: row.anchor_lat, lng: row.anchor_lng },
    center: { lat: row.center_lat, lng: row.center_lng },
  }));
}

export async function insertPrivacyZone(db: Queryable, ownerId: string, { anchor, center }: PrivacyZone) {
  await db.query(
    `INSERT INTO privacy_zones (owner_id, anchor_lat, anchor_lng, center_lat, center_lng)
     VALUES ($1, $2, $3, $4, $5)`,
    [ownerId, anchor.lat, anchor.lng, center.lat, center.lng],
  );
}
