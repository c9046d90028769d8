import type { PostInput } from '@bendline/core/schemas/post';
import { createAvatarJpeg, createLandscapeJpeg } from '../../dev/demo/pictures';
import { createDemoRide } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import type { TestBackend } from '../support/test-backend';
import { createBike } from '../support/test-bikes';
import { uploadImage } from '../support/test-images';
import { createComment, createPost, followRider } from '../support/test-posts';
import { createRider, type TestRider } from '../support/test-rider';
import { addRidePhoto } from '../support/test-rides';

const RIDER_NAMES = ['Mara Lindqvist', 'Jonas Weber', 'Aoife Byrne', 'Luca Moretti'];

interface ScenicRideOptions {
  routeIndex: number;
  photoCount: number;
}

/** A ride along a demo route, with photos spread evenly along it. */
export async function createScenicRide(rider: TestRider, { routeIndex, photoCount }: ScenicRideOptions) {
  const { body, track } = createDemoRide(createDemoRoute(routeIndex), Date.parse('2026-06-06T08:00:00Z'));
  const bike = await createBike(rider, routeIndex % 2 === 0 ? { make: 'Ducati', model: 'Monster' } : {});
  await rider.api.createRide({ body: { ...body, bikeId: bike.id } });
  const photoIds = [];
  for (let index = 0; index < photoCount; index += 1) {
    const { lat, lng } = track[Math.floor((track.length * (index + 1)) / (photoCount + 1))];
    const file = await createLandscapeJpeg(routeIndex + index);
    photoIds.push((await addRidePhoto(rider, body.id, { lat, lng, file })).id);
  }
  return { rideId: body.id, photoIds };
}

export async function createScenicPost(rider: TestRider, options: ScenicRideOptions & Partial<PostInput>) {
  return createPost(rider, { ...options, ...(await createScenicRide(rider, options)) });
}

async function createRiderWithAvatar(backend: TestBackend, displayName: string, avatarIndex: number) {
  const rider = await createRider(backend, { displayName, handle: displayName.split(' ')[0].toLowerCase() });
  const avatar = await uploadImage(rider, await createAvatarJpeg(avatarIndex));
  await rider.api.updateAccount({ body: { avatarImageId: avatar.id } });
  return rider;
}

/** Three riders follow `author`, and have liked and commented on the newest post. */
export async function createCommunity(backend: TestBackend) {
  const [author, ...followers] = await Promise.all(
    RIDER_NAMES.map((name, index) => createRiderWithAvatar(backend, name, index)),
  );
  await createScenicPost(followers[0], { routeIndex: 1, photoCount: 0, caption: 'The long way home.' });
  const post = await createScenicPost(author, {
    routeIndex: 4,
    photoCount: 3,
    caption: 'Cold start, empty passes and fresh tarmac all the way down.',
  });
  for (const follower of followers) {
    await followRider(follower, author);
    await follower.api.likePost({ params: { id: post.id } });
  }
  await createComment(followers[1], post.id, 'That descent is my favourite. Was the café at the top open?');
  await createComment(author, post.id, 'It was, and the strudel is as good as ever.');
  await createComment(followers[2], post.id, 'Saving this for Sunday.');
  return { author, followers, post };
}
