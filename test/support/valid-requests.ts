import { randomUUID } from 'node:crypto';
import { createBike, createBikeInput } from './test-bikes';
import { createJpeg } from './test-images';
import { createComment, createPost } from './test-posts';
import type { TestRider } from './test-rider';
import { addRidePhoto, createRide, createRideInput } from './test-rides';

const TIMESTAMP = '2026-06-06T08:05:00Z';

type RecordIds = Awaited<ReturnType<typeof createOwnRecords>>;

/** Gives `rider` one record of each type, and returns their ids. */
export async function createOwnRecords(rider: TestRider, reportedRider: TestRider) {
  const ride = await createRide(rider);
  const photo = await addRidePhoto(rider, ride.id);
  const post = await createPost(rider, { rideId: ride.id, visibility: 'followers', photoIds: [photo.id] });
  const report = {
    id: randomUUID(),
    targetType: 'user',
    targetId: reportedRider.id,
    reason: 'spam',
  } as const;
  return {
    ride: ride.id,
    photo: photo.id,
    image: photo.imageId,
    post: post.id,
    bike: (await createBike(rider)).id,
    comment: (await createComment(rider, post.id)).id,
    report: (await rider.api.createReport({ body: report })).id,
  };
}

/** For each endpoint that takes input, a request that refers to `ids` and creates records under `newIds`. */
export async function createValidRequests(ids: RecordIds, newIds: RecordIds, otherRiderId: string) {
  const ride = { params: { id: ids.ride } };
  const post = { params: { id: ids.post } };
  const profile = { params: { id: otherRiderId } };
  const relation = { params: { userId: otherRiderId } };
  const bikeImages = { imageIds: [ids.image], coverImageId: ids.image };
  return {
    requestSignInCode: { body: { email: 'valid@bendline.test' } },
    verifySignInCode: { body: { email: 'valid@bendline.test', code: '123456' } },
    updateAccount: { body: { avatarImageId: ids.image } },
    uploadImage: { body: { id: newIds.image }, file: await createJpeg() },
    getImage: { params: { id: ids.image } },
    listBikes: profile,
    createBike: { body: createBikeInput({ id: newIds.bike, ...bikeImages }) },
    reorderBikes: { body: { bikeIds: [ids.bike] } },
    updateBike: { params: { id: ids.bike }, body: { imageIds: [ids.image] } },
    createRide: { body: createRideInput({ id: newIds.ride, distanceM: 300, hasStreams: true }) },
    listRides: {},
    getRide: ride,
    getRideMetadata: ride,
    updateRide: { ...ride, body: { title: 'Edited', bikeId: ids.bike } },
    createRidePhoto: {
      ...ride,
      body: { id: newIds.photo, imageId: ids.image, lat: 46, lng: 11, takenAt: TIMESTAMP },
    },
    getFeed: {},
    previewPost: { ...ride, body: {} },
    createPost: { body: { id: newIds.post, rideId: ids.ride, visibility: 'public', photoIds: [ids.photo] } },
    getPost: post,
    listRiderPosts: profile,
    listRiderPhotos: profile,
    likePost: post,
    unlikePost: post,
    listLikes: post,
    listComments: post,
    createComment: { ...post, body: { id: newIds.comment, text: 'Nice' } },
    searchRiders: {},
    getProfile: profile,
    listFollowers: profile,
    listFollowing: profile,
    followRider: relation,
    unfollowRider: relation,
    removeFollower: relation,
    listBlocks: {},
    blockRider: relation,
    unblockRider: relation,
    listActivity: {},
    markActivityRead: { body: { readUntil: TIMESTAMP } },
    createReport: { body: { id: newIds.report, targetType: 'user', targetId: otherRiderId, reason: 'spam' } },
    deleteComment: { params: { id: ids.comment } },
    deletePost: post,
    deleteRidePhoto: { params: { id: ids.ride, photoId: ids.photo } },
    deleteRide: ride,
    deleteBike: { params: { id: ids.bike } },
  };
}
