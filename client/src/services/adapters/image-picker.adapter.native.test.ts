import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoImagePickerService } from './image-picker.adapter';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes the picker return one HEIC image that decodes to `size`. */
function stubPickedImage({ size = { width: 800, height: 600 }, exif = null } = {}) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/result.jpg', ...size }));
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  const result = { canceled: false, assets: [{ uri: 'file:///cache/original.heic', exif }] };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  return { resize: context.resize, saveAsync };
}

test('re-encodes a HEIC image as JPEG', async () => {
  const { saveAsync } = stubPickedImage();
  await expoImagePickerService.pickImages(1);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 2048 }],
  [{ width: 3000, height: 4000 }, { height: 2048 }],
])('scales %j by its long edge only', async (size, expectedResize) => {
  const { resize } = stubPickedImage({ size });
  await expoImagePickerService.pickImages(1);
  expect(resize).toHaveBeenCalledWith(expectedResize);
});

test('does not enlarge a small image', async () => {
  const { resize } = stubPickedImage();
  await expoImagePickerService.pickImages(1);
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  [
    { DateTimeOriginal: '2026:05:17 14:03:09', OffsetTimeOriginal: '+02:00' },
    Date.UTC(2026, 4, 17, 12, 3, 9),
  ],
  [{ DateTimeOriginal: '2026:05:17 14:03:09' }, new Date(2026, 4, 17, 14, 3, 9).getTime()],
  [{ DateTimeOriginal: '1970:01:01 00:00:00', OffsetTimeOriginal: '+01:00' }, null],
  [null, null],
])('reads the capture time from EXIF %j', async (exif, expectedTimeMs) => {
  stubPickedImage({ exif });
  const { images } = await expoImagePickerService.pickImages(1);
  expect(images[0].takenAtMs).toBe(expectedTimeMs);
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoImagePickerService.takePhoto()).toEqual({ isDenied: true });
});

test('recovers the photo taken while Android had destroyed the activity', async () => {
  stubPickedImage();
  expect(await expoImagePickerService.recoverPendingPhoto()).toMatchObject({
    uri: 'file:///cache/result.jpg',
  });
});
