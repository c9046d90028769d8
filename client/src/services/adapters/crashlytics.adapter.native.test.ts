import { flushPromises } from '../../../test/native-device';
import { createCrashlyticsReporter } from './crashlytics.adapter';

const getCrashlytics = jest.fn(() => 'crashlytics-instance');
const recordError = jest.fn();
const loadSdk = async () => ({ getCrashlytics, recordError });

test('records a scrubbed error under its operation', async () => {
  createCrashlyticsReporter(loadSdk).reportError(new Error('Refused mara@example.org'), 'upload-ride');
  await flushPromises();
  expect(recordError).toHaveBeenCalledWith(
    'crashlytics-instance',
    new Error('Refused [email]'),
    'upload-ride',
  );
});

test('passes a scrubbed unhandled error to the handler that Crashlytics installs', async () => {
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  createCrashlyticsReporter(loadSdk);
  await flushPromises();

  ErrorUtils.getGlobalHandler()(new Error('Bad latitude 46.50123'), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('Bad latitude [number]'), true);
});

test('logs instead of throwing in a build without Firebase', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  createCrashlyticsReporter().reportError(new Error('Timeout'), 'upload-ride');
  await flushPromises();
  expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('upload-ride'), new Error('Timeout'));
});

test('records a scrubbed unhandled promise rejection in a release build', async () => {
  const enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker };
  const developmentFlag = jest.replaceProperty(global, '__DEV__', false);
  createCrashlyticsReporter(loadSdk);
  await flushPromises();
  developmentFlag.restore();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error('Bad latitude 46.50123'));
  expect(recordError).toHaveBeenCalledWith(
    'crashlytics-instance',
    new Error('Bad latitude [number]'),
    'unhandled-rejection',
  );
});
