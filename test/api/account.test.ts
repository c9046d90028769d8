import { describe, expect, test } from 'vitest';
import { startSharedBackend } from '../support/shared-backend';
import { listMediaFiles } from '../support/stored-data';
import { createBike } from '../support/test-bikes';
import { uploadImage } from '../support/test-images';
import { blockRider, followRider } from '../support/test-posts';
import { createNewAccount, createRider } from '../support/test-rider';
import { createRide } from '../support/test-rides';

const backend = await startSharedBackend();
const viewer = await createRider(backend);

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const rider = await createRider(backend, { bio: 'Passes', homeRegion: 'Tyrol', ridingSince: 2010 });
    await rider.api.updateAccount({ body: { bio: '', ridingSince: 2012 } });
    expect(await rider.api.getAccount()).toMatchObject({
      handle: rider.handle,
      bio: null,
      homeRegion: 'Tyrol',
      ridingSince: 2012,
    });
  });

  test('counts a name in characters', async () => {
    const displayName = '🏍'.repeat(40);
    expect(await viewer.api.updateAccount({ body: { displayName } })).toMatchObject({ displayName });
    await expect(viewer.api.updateAccount({ body: { displayName: `${displayName}x` } })).rejects.toThrow(
      'at most 40',
    );
  });

  test('gives a contested handle to one rider', async () => {
    const accounts = [await createNewAccount(backend), await createNewAccount(backend)];
    const body = { handle: 'contested', displayName: 'Rider' };
    const responses = await Promise.all(
      accounts.map(({ api }) => api.sendRequest('updateAccount', { body })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('requires a name for profile setup', async () => {
    const { api } = await createNewAccount(backend);
    await expect(api.updateAccount({ body: { handle: 'nameless' } })).rejects.toThrow('Name is required.');
  });

  test('removes the files of a removed avatar', async () => {
    const filesBefore = await listMediaFiles(backend);
    await viewer.api.updateAccount({ body: { avatarImageId: (await uploadImage(viewer)).id } });
    await viewer.api.updateAccount({ body: { avatarImageId: null } });
    expect(await listMediaFiles(backend)).toEqual(filesBefore);
  });
});

describe('GET /users/:id', () => {
  test('has the counts, badges and follow state', async () => {
    const rider = await createRider(backend);
    await createRide(rider);
    await followRider(viewer, rider);
    expect(await viewer.api.getProfile({ params: { id: rider.id } })).toMatchObject({
      followerCount: 1,
      followingCount: 0,
      rideCount: 1,
      isFollowing: true,
      followsViewer: false,
      badges: [{ code: 'first_ride', name: 'First Ride' }],
    });
  });

  test('omits the e-mail address and the total distance', async () => {
    const rider = await createRider(backend);
    const response = await viewer.api.sendRequest('getProfile', { params: { id: rider.id } });
    expect(await response.text()).not.toMatch(/@|distance/i);
  });

  test('serves a rider their own profile before setup', async () => {
    const account = await createNewAccount(backend);
    await createRide(account);
    expect((await account.api.getProfile({ params: { id: account.id } })).rideCount).toBe(1);
  });
});

describe('rider visibility', () => {
  const { database } = backend.parts;

  async function createRiderWithImages() {
    const rider = await createRider(backend);
    const [avatar, bikeImage] = [await uploadImage(rider), await uploadImage(rider)];
    await rider.api.updateAccount({ body: { avatarImageId: avatar.id } });
    await createBike(rider, { imageIds: [bikeImage.id] });
    return { ...rider, avatar, bikeImage };
  }

  async function listVisibleResources({ id, handle, avatar, bikeImage }) {
    const canRead = async (name, resourceId) =>
      (await viewer.api.sendRequest(name, { params: { id: resourceId } })).ok;
    const isListed = async (q?: string) =>
      (await viewer.api.searchRiders({ query: { q } })).items.some((rider) => rider.id === id);
    const visibility = {
      profile: await canRead('getProfile', id),
      garage: await canRead('listBikes', id),
      avatar: await canRead('getImage', avatar.id),
      bikeImage: await canRead('getImage', bikeImage.id),
      search: await isListed(handle),
      suggestions: await isListed(),
    };
    return Object.keys(visibility).filter((resource) => visibility[resource]);
  }

  test('shows a stranger everywhere', async () => {
    expect(await listVisibleResources(await createRiderWithImages())).toEqual([
      'profile',
      'garage',
      'avatar',
      'bikeImage',
      'search',
      'suggestions',
    ]);
  });

  test.each([
    ['whom the viewer blocked', (rider) => blockRider(viewer, rider)],
    ['who blocked the viewer', (rider) => blockRider(rider, viewer)],
    [
      'who is suspended',
      ({ id }) => database.query('UPDATE users SET suspended_at = now() WHERE id = $1', [id]),
    ],
    ['without a profile', ({ id }) => database.query('UPDATE users SET handle = NULL WHERE id = $1', [id])],
  ])('hides a rider %s', async (_description, hideRider) => {
    const rider = await createRiderWithImages();
    await hideRider(rider);
    expect(await listVisibleResources(rider)).toEqual([]);
  });
});

test('a JSON reply forbids HTTP caching', async () => {
  const { api } = await createRider(backend);
  expect((await api.sendRequest('getAccount')).headers.get('Cache-Control')).toBe('no-store');
});
