import { PAGE_SIZE } from '@bendline/core/limits';
import {
  rideInputSchema,
  rideListItemSchema,
  rideMetadataSchema,
  ridePhotoInputSchema,
} from '@bendline/core/schemas/ride';
import { ApiError } from '../../../client/src/api/api-error';

const DERIVED_FIELDS = {
  distanceM: 1000,
  avgSpeedMps: 10,
  bends: { count: 0, rating: 'straight' },
  thumbnailRoute: [],
  bbox: null,
};

export const createApiError = (status) => new ApiError(status, { code: 'test', message: `Status ${status}` });

/** The ride, photo and post endpoints in memory, with the API's rules for repeated and deleted ids. */
export function createServerModel() {
  const rides = new Map();
  const images = new Map();
  const photos = new Map();
  const posts = new Map();
  const deletedIds = new Set();
  const bikeIds = new Set();
  /** Every ride, photo and post that was ever inserted, in order. */
  const insertions = [];

  const listByRide = (table, rideId) => [...table.values()].filter((record) => record.rideId === rideId);

  function requireRecord(table, ownerId, id) {
    if (table.get(id)?.ownerId !== ownerId) throw createApiError(404);
    return table.get(id);
  }

  function insertRecord(table, record) {
    if (deletedIds.has(record.id)) throw createApiError(410);
    if (!table.has(record.id)) {
      table.set(record.id, record);
      if (table !== images) insertions.push({ id: record.id, ownerId: record.ownerId });
    }
    return requireRecord(table, record.ownerId, record.id);
  }

  function deleteRecord(table, ownerId, id) {
    requireRecord(table, ownerId, id);
    table.delete(id);
    deletedIds.add(id);
  }

  function getRide(ownerId, id) {
    const ridePhotos = listByRide(photos, id);
    return { ...requireRecord(rides, ownerId, id), photos: ridePhotos, photoCount: ridePhotos.length };
  }

  const handlers = {
    createRide(ownerId, { body }) {
      const bikeId = bikeIds.has(body.bikeId) ? body.bikeId : null;
      insertRecord(rides, { ...DERIVED_FIELDS, ...rideInputSchema.parse(body), ownerId, bikeId });
      return getRide(ownerId, body.id);
    },
    getRide: (ownerId, { params }) => getRide(ownerId, params.id),
    getRideMetadata: (ownerId, { params }) => rideMetadataSchema.parse(getRide(ownerId, params.id)),
    listRides(ownerId, { query: { cursor, bikeId } }) {
      const getSortKey = (ride) => ride.startedAt + ride.id;
      const matches = [...rides.values()]
        .filter((ride) => ride.ownerId === ownerId && (!bikeId || ride.bikeId === bikeId))
        .filter((ride) => !cursor || getSortKey(ride) < cursor)
        .sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
      const items = matches
        .slice(0, PAGE_SIZE)
        .map(({ id }) => rideListItemSchema.parse(getRide(ownerId, id)));
      return { items, nextCursor: matches.length > PAGE_SIZE ? getSortKey(items.at(-1)) : null };
    },
    updateRide(ownerId, { params, body }) {
      Object.assign(requireRecord(rides, ownerId, params.id), body);
      return rideListItemSchema.parse(getRide(ownerId, params.id));
    },
    deleteRide(ownerId, { params }) {
      deleteRecord(rides, ownerId, params.id);
      for (const table of [photos, posts])
        for (const { id } of listByRide(table, params.id)) deleteRecord(table, ownerId, id);
    },
    uploadImage: (ownerId, { body: { id } }) =>
      insertRecord(images, { id, ownerId, url: `/images/${id}`, width: 64, height: 48 }),
    createRidePhoto(ownerId, { params, body }) {
      requireRecord(rides, ownerId, params.id);
      const image = requireRecord(images, ownerId, body.imageId);
      return insertRecord(photos, { ...image, ...ridePhotoInputSchema.parse(body), rideId: params.id });
    },
    deleteRidePhoto: (ownerId, { params }) => deleteRecord(photos, ownerId, params.photoId),
    createPost(ownerId, { body }) {
      requireRecord(rides, ownerId, body.rideId);
      for (const photoId of body.photoIds) requireRecord(photos, ownerId, photoId);
      return insertRecord(posts, { ...body, ownerId });
    },
    deletePost: (ownerId, { params }) => deleteRecord(posts, ownerId, params.id),
  };

  return { rides, photos, posts, bikeIds, insertions, handlers };
}
