import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import type { CrashReporter } from '../crash-reporter';
import { scrubError } from './scrub-error';

type CrashlyticsSdk = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

/** Lazy, because the import throws in a build without Firebase files, which does not link the native module. */
async function importCrashlytics(): Promise<CrashlyticsSdk> {
  if (!Constants.expoConfig?.extra?.hasFirebase) throw new Error('This build has no Firebase files');
  return import('@react-native-firebase/crashlytics');
}

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

/** Crashlytics tracks only React Native's Promise polyfill, which Hermes does not use. */
function trackUnhandledRejections(reporter: CrashReporter) {
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reporter.reportError(error, 'unhandled-rejection'),
  });
}

function startCrashlytics({ getCrashlytics, recordError }: CrashlyticsSdk): CrashReporter {
  const crashlytics = getCrashlytics();

  // getCrashlytics() installs the handler that reports unhandled errors; it must see only scrubbed ones.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => crashlyticsHandler(scrubError(error), isFatal));

  const reporter: CrashReporter = {
    reportError: (error, operation) => recordError(crashlytics, scrubError(error), operation),
  };
  // Hermes has one tracker, and React Native installs its own in a development build.
  if (!__DEV__) trackUnhandledRejections(reporter);
  return reporter;
}

/** Errors are only logged if Crashlytics cannot start. */
export function createCrashlyticsReporter(loadSdk = importCrashlytics): CrashReporter {
  const pendingReporter = loadSdk()
    .then(startCrashlytics)
    .catch(() => null);

  return {
    reportError(error, operation) {
      void pendingReporter.then((reporter) => {
        if (reporter) reporter.reportError(error, operation);
        else console.warn(`Crashlytics is not configured; ${operation} failed:`, scrubError(error));
      });
    },
  };
}
