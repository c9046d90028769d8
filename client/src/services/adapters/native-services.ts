import type { Services } from '../services';
import { createCrashlyticsReporter } from './crashlytics.adapter';
import { nativeFileService } from './files.adapter';
import { expoImagePickerService } from './image-picker.adapter';
import { createLocationService } from './location.adapter';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetworkService } from './network.adapter';
import { secureSecretStore } from './secrets.adapter';
import { nativeShareService } from './share.adapter';
import { nativeSystemService } from './system.adapter';

export function createNativeServices(configuredApiUrl: string | undefined): Services {
  if (!configuredApiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  const crashReporter = createCrashlyticsReporter();

  return {
    apiUrl,
    crashReporter,
    location: createLocationService(crashReporter),
    MapView: GoogleMapView,
    files: nativeFileService,
    imagePicker: expoImagePickerService,
    network: createNetworkService(apiUrl),
    secrets: secureSecretStore,
    share: nativeShareService,
    system: nativeSystemService,
  };
}
