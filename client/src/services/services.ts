import type { ComponentType } from 'react';
import type { CrashReporter } from './crash-reporter';
import type { FileService } from './files';
import type { ImagePickerService } from './image-picker';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { PushService } from './push';
import type { SecretStore } from './secrets';
import type { ShareService } from './share';
import type { SystemService } from './system';

/** Everything that the app needs from the device. An entry point passes these to `createApp`. */
export interface Services {
  /** Base URL of the Bendline API, without a trailing slash. */
  apiUrl: string;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  files: FileService;
  imagePicker: ImagePickerService;
  network: NetworkService;
  secrets: SecretStore;
  share: ShareService;
  system: SystemService;
  crashReporter: CrashReporter;
  push?: PushService;
}
