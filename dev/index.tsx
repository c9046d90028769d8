import '@expo/metro-runtime';
import { createApp } from '@bendline/client/src/app-shell/create-app';
import { registerRootComponent } from 'expo';
import { browserServices } from './device/browser-services';
import { exposeDeviceControls } from './device/device-controls';

exposeDeviceControls();
registerRootComponent(createApp(browserServices));
