import '@expo/metro-runtime';
import { createApp } from '@bendline/client/src/app-shell/create-app';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import './browser.css';
import { browserServices } from './device/browser-services';
import { exposeDeviceControls } from './device/device-controls';
import { useDeviceState } from './device/device-state';
import { startFramedPhone } from './device/framed-phone';
import { FRAMED_META_NAME, PHONE_FRAME_NAME } from './panel/panel-protocol';
import { PreviewPage } from './panel/PreviewPage';

/** One bundle serves the bare app, the page with the panel, and the app in that page's iframe. */
function createRootComponent(): ComponentType {
  const isFramed = document.querySelector(`meta[name="${FRAMED_META_NAME}"]`) !== null;
  if (isFramed && window.name !== PHONE_FRAME_NAME) return PreviewPage;

  exposeDeviceControls();
  if (!isFramed) return createApp(browserServices);
  const services = startFramedPhone();
  return useDeviceState.getState().isAppClosed ? () => null : createApp(services);
}

registerRootComponent(createRootComponent());
