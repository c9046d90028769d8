import { expect, test, vi } from 'vitest';
import {
  flushUpdates,
  relaunchApp,
  RIDE_FIXES,
  setUpRide,
} from '../../../../../test/support/recorder-fixture';
import { START_TIME_MS } from '../../../../../test/support/test-fixes';
import { saveRide } from '../../rides/store/ride-writes';

const IMAGE = { uri: 'file:///cache/shot.jpg', width: 2048, height: 1536, takenAtMs: null };
const CAMERA_FIX = RIDE_FIXES[50];
const CAMERA_TAG = { lat: CAMERA_FIX.lat, lng: CAMERA_FIX.lng, takenAtMs: CAMERA_FIX.timeMs };

async function openCamera() {
  const app = await setUpRide(RIDE_FIXES.slice(0, 51));
  await app.recorder.preparePhoto();
  return app;
}

test('a shot is tagged with the position at which the camera opened', async () => {
  const { device, recorder, getState } = await openCamera();
  await device.deliverFixes(RIDE_FIXES.slice(51));
  await recorder.addCameraPhoto(IMAGE);
  expect(getState().ride?.photos).toMatchObject([CAMERA_TAG]);
});

test('a shot is recovered after Android ends the app behind the camera', async () => {
  const { device } = await openCamera();
  device.pendingImage = IMAGE;
  expect((await relaunchApp(device)).getState().ride?.photos).toMatchObject([CAMERA_TAG]);
});

test('a shot survives a sign-out while the camera is open', async () => {
  const { device, recorder } = await openCamera();
  device.setAccount(null);
  await recorder.addCameraPhoto(IMAGE);
  expect((await relaunchApp(device)).getState().ride?.photos).toMatchObject([CAMERA_TAG]);
});

test("after a cancelled shot, another screen's pending image is left alone", async () => {
  const { device, recorder } = await openCamera();
  await recorder.addCameraPhoto(undefined);
  device.pendingImage = IMAGE;
  expect((await relaunchApp(device)).getState().ride?.photos).toEqual([]);
});

test('a shot that cannot be copied is refused', async () => {
  const { device, recorder, getState } = await openCamera();
  device.isDiskFull = true;
  await expect(recorder.addCameraPhoto(IMAGE)).rejects.toThrow('disk is full');
  expect(getState().ride?.photos).toEqual([]);
});

test.each([
  [29, true],
  [30, false],
])('with %d photos, the camera may open: %s', async (photoCount, expected) => {
  const { recorder } = await setUpRide([]);
  await recorder.addLibraryPhotos(Array(photoCount).fill(IMAGE));
  expect(await recorder.preparePhoto()).toBe(expected);
});

test('library photos past the 30th are not copied', async () => {
  const { device, recorder } = await setUpRide([]);
  await recorder.addLibraryPhotos(Array(32).fill(IMAGE));
  expect(device.fileNames.size).toBe(30);
});

test('a library photo is pinned by its time on the track', async () => {
  const { recorder, getState } = await setUpRide();
  await recorder.addLibraryPhotos([{ ...IMAGE, takenAtMs: CAMERA_FIX.timeMs }]);
  expect(getState().ride?.photos[0].lng).toBeCloseTo(CAMERA_FIX.lng, 4);
});

test.each([null, START_TIME_MS - 60_000])('a library photo taken at %s has no pin', async (takenAtMs) => {
  const { recorder, getState } = await setUpRide();
  await recorder.addLibraryPhotos([{ ...IMAGE, takenAtMs }]);
  expect(getState().ride?.photos).toMatchObject([{ lat: null, lng: null }]);
});

test('removing a photo deletes its file and no other', async () => {
  const { device, recorder, getState } = await setUpRide([]);
  await recorder.addLibraryPhotos([IMAGE, IMAGE]);
  const [removed, kept] = getState().ride.photos;
  await recorder.removePhoto(removed.id);
  expect(getState().ride?.photos).toEqual([kept]);
  expect([...device.fileNames]).toEqual([kept.fileName]);
});

test('discarding a ride deletes its photo files', async () => {
  const { device, recorder } = await setUpRide([]);
  await recorder.addLibraryPhotos([IMAGE]);
  await recorder.discardRide();
  expect(device.fileNames.size).toBe(0);
});

// Discard follows a save if completing the ride failed.
test.each(['completeRide', 'discardRide'] as const)('%s keeps the files of a saved ride', async (action) => {
  const { device, recorder } = await setUpRide();
  await recorder.addLibraryPhotos([IMAGE]);
  await recorder.finishRide();
  await saveRide(device.database, 'ada', await recorder.loadFinishedRide());
  await recorder[action]();
  expect(device.fileNames.size).toBe(1);
});

test('a file whose copy was the last step before a crash is deleted with the account', async () => {
  const { device, recorder } = await openCamera();
  vi.spyOn(device.files, 'copyFile').mockImplementationOnce((_sourceUri, name) => {
    device.fileNames.add(name);
    return new Promise(() => {});
  });
  void recorder.addCameraPhoto(IMAGE);
  await flushUpdates();

  await (await relaunchApp(device)).recorder.deleteAccountData('ada');
  expect(device.fileNames.size).toBe(0);
});

test('a photo whose removal was not stored keeps its file', async () => {
  const { device, recorder, getState } = await setUpRide([]);
  await recorder.addLibraryPhotos([IMAGE]);
  device.isDiskFull = true;
  await recorder.removePhoto(getState().ride.photos[0].id);

  const [photo] = (await relaunchApp(device)).getState().ride.photos;
  expect([...device.fileNames]).toEqual([photo.fileName]);
});
