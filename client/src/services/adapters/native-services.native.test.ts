import NetInfo from '@react-native-community/netinfo';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { flushPromises } from '../../../test/native-device';
import { createNativeServices } from './native-services';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { name: 'ride.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

const createServices = () => createNativeServices('https://api.bendline.test/');

function writeCacheFile(text) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write(text);
  return file.uri;
}

test('a missing API address is named', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

describe('network', () => {
  test('checks reachability against the API', () => {
    createServices();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.bendline.test/health');
  });

  test.each([
    [null, true],
    [false, false],
  ])('isConnected %s gives isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createServices().network.watchConnectivity(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: null });
    expect(listener).toHaveBeenCalledWith(isOnline);
  });
});

describe('secrets', () => {
  test('are readable while the phone is locked', async () => {
    await createServices().secrets.setSecret('key', 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('reject on a keychain error instead of reading as absent', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));
    await expect(createServices().secrets.getSecret('key')).rejects.toThrow('Keychain is locked');
  });
});

describe('files', () => {
  test('are copied from the cache to the document directory', async () => {
    await createServices().files.copyFile(writeCacheFile('pixels'), 'photo.jpg');
    expect(await new File(Paths.document, 'media', 'photo.jpg').text()).toBe('pixels');
  });

  test('replace the remains of an interrupted copy', async () => {
    const { files } = createServices();
    await files.copyFile(writeCacheFile('pix'), 'retried.jpg');
    await files.copyFile(writeCacheFile('pixels'), 'retried.jpg');
    expect(await new File(await files.getFileUri('retried.jpg')).text()).toBe('pixels');
  });

  test('can be deleted when already missing', async () => {
    await expect(createServices().files.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

test('the share sheet waits for a closing dialog', async () => {
  const pendingShare = createServices().share.shareTextFile(GPX_FILE);
  await flushPromises();
  expect(shareAsync).not.toHaveBeenCalled();

  await pendingShare;
  expect(shareAsync).toHaveBeenCalled();
});

describe('temporary files', () => {
  test('include an exported ride', async () => {
    const { files, share } = createServices();
    await share.shareTextFile(GPX_FILE);
    files.deleteTemporaryFiles();
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  test.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator'])('include the copies in %s', (name) => {
    new Directory(Paths.cache, name).create();
    new File(Paths.cache, name, 'copy').write('content');
    createServices().files.deleteTemporaryFiles();
    expect(new File(Paths.cache, name, 'copy').exists).toBe(false);
  });
});

test("the location page is the device's switch on Android, and the app's page on iOS", async () => {
  await createServices().system.openSettings('location');
  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.select({ android: [[['android.settings.LOCATION_SOURCE_SETTINGS']], []], ios: [[], [[]]] }),
  );
});
