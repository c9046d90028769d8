import { FIRST_PAGE } from '../../../client/src/features/sync/ride-downloader';
import { createFinishedRide, createPhotoMetadata, createPostInput } from './ride-data';

/**
 * Runs `steps` on `phone`. Resolves to the rides, photos and posts that the server must end up with.
 * `createSession(accountIndex)` signs in, and `advanceTime(durationMs)` lets background work run.
 */
export async function runSteps(phone, steps, { createSession, advanceTime }) {
  const expected = { rides: [], photos: [], posts: [] };
  const finishedRidesById = new Map();
  const ownerIdsByRecordId = new Map();
  let ownerId;

  function addRecord(table, record) {
    expected[table].push({ ...record, ownerId });
    ownerIdsByRecordId.set(record.id, ownerId);
  }

  function removeRecord(id) {
    for (const table of Object.keys(expected))
      expected[table] = expected[table].filter((record) => record.id !== id && record.rideId !== id);
  }

  /** Like a rider, it acts only on a ride that the phone lists for the signed-in account. */
  async function runWithRecord(table, index, action) {
    const records = expected[table].filter((record) => record.ownerId === ownerId);
    const record = records[index % records.length];
    if (record && (await phone.rideStore.findRide(ownerId, record.rideId ?? record.id))) await action(record);
  }

  const actions = {
    saveRide({ photoCount }) {
      const ride = createFinishedRide(phone, { photoCount });
      finishedRidesById.set(ride.id, ride);
      addRecord('rides', { id: ride.id, title: ride.title });
      for (const { id } of ride.photos) addRecord('photos', { id, rideId: ride.id });
      return phone.rideStore.saveRide(ownerId, ride);
    },
    saveRideAgain: ({ rideIndex }) =>
      runWithRecord('rides', rideIndex, ({ id }) =>
        phone.rideStore.saveRide(ownerId, finishedRidesById.get(id)),
      ),
    editRide: ({ rideIndex, titleNumber }) =>
      runWithRecord('rides', rideIndex, (ride) => {
        ride.title = `Ride ${titleNumber}`;
        return phone.rideStore.updateRide(ownerId, ride.id, { title: ride.title });
      }),
    deleteRide: ({ rideIndex }) =>
      runWithRecord('rides', rideIndex, ({ id }) => {
        removeRecord(id);
        return phone.rideStore.deleteRide(ownerId, id);
      }),
    addPhoto: ({ rideIndex }) =>
      runWithRecord('rides', rideIndex, (ride) => {
        const metadata = createPhotoMetadata();
        addRecord('photos', { id: metadata.id, rideId: ride.id });
        return phone.rideStore.addPhoto(ownerId, ride.id, 'file:///picked.jpg', metadata);
      }),
    deletePhoto: ({ photoIndex }) =>
      runWithRecord('photos', photoIndex, ({ id, rideId }) => {
        removeRecord(id);
        return phone.rideStore.deletePhoto(ownerId, rideId, id);
      }),
    queuePost: ({ rideIndex }) =>
      runWithRecord('rides', rideIndex, (ride) => {
        const photoIds = expected.photos.filter(({ rideId }) => rideId === ride.id).map(({ id }) => id);
        const post = createPostInput(ride.id, photoIds);
        addRecord('posts', { id: post.id, rideId: ride.id });
        return phone.rideStore.queuePost(ownerId, post);
      }),
    cancelPost: ({ postIndex }) =>
      runWithRecord('posts', postIndex, (post) => {
        removeRecord(post.id);
        return phone.rideStore.cancelPost(ownerId, post);
      }),

    // Downloads are not awaited, so that later steps race with their replies.
    downloadList: () =>
      void Promise.allSettled([phone.rideDownloader.downloadPage({ accountId: ownerId }, FIRST_PAGE)]),
    downloadRide: ({ rideIndex }) =>
      runWithRecord('rides', rideIndex, ({ id }) => {
        void Promise.allSettled([phone.rideDownloader.downloadRide(ownerId, id)]);
      }),

    advanceTime: ({ durationMs }) => advanceTime(durationMs),
    setOnline: ({ isOnline }) => phone.setOnline(isOnline),
    switchAccount: async ({ accountIndex }) => phone.setSession(await createSession(accountIndex)),
    async restartApp({ callCount }) {
      phone.appProcess.killAfterCalls(callCount);
      await advanceTime(450);
      await phone.restartApp();
    },
  };

  for (const step of steps) {
    if (!phone.session) await actions.switchAccount({ accountIndex: 0 });
    ownerId = phone.session.userId;
    await actions[step.type](step);
  }
  return { expected, ownerIdsByRecordId };
}

/** Reduces each table of records to the fields that `runSteps` predicts, in id order. */
export function normalizeRecords({ rides, photos, posts }) {
  const normalizeTable = (records) =>
    [...records.values()]
      .map(({ id, ownerId, rideId, title }) => ({ id, ownerId, rideId, title }))
      .sort((a, b) => a.id.localeCompare(b.id));
  return { rides: normalizeTable(rides), photos: normalizeTable(photos), posts: normalizeTable(posts) };
}
