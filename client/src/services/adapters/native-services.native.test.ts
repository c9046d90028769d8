import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createNativeServices } from './native-services';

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
