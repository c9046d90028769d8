import {
  INSTALL_MARKER_KEY,
  SESSION_SECRET_KEY,
  type Session,
} from '@bendline/client/src/features/auth/session-store';
import type { Services } from '@bendline/client/src/services/services';
import { getGuideLine } from '../map/guide-lines';
import { browserServices } from './browser-services';
import { changeSystemSettings, useDeviceState, type DeviceState } from './device-state';
import { startGpsLoop } from './gps-loop';
import { createGpsSimulator } from './gps-simulator';
import { sendPushMessage } from './local-push';
import { takeGeneratedPhoto } from './simulated-camera';

// Longer than the gap after which the recorder offers crash recovery.
const KILL_DOWNTIME_MS = 60_000;

/** What the panel, in the parent window, controls. */
export type FramedPhone = ReturnType<typeof createFramedPhone>;

declare global {
  interface Window {
    bendlinePhone?: FramedPhone;
  }
}

function reloadFrame(changes: Partial<DeviceState>, path = '/') {
  useDeviceState.setState({ isScreenLocked: false, ...changes });
  window.location.replace(path);
}

function createFramedPhone() {
  return {
    deviceStore: useDeviceState,
    simulator: createGpsSimulator(localStorage),
    getGuideLine,
    sendPushMessage,
    changeSystemSettings,
    /** Like a relaunch while the background task keeps running. */
    restartApp: () => reloadFrame({ isAppClosed: false }),
    /** Like a force stop: the background task ends too, and the bike rides on. */
    killApp: () =>
      reloadFrame({
        isAppClosed: true,
        isBackgroundTaskRunning: false,
        clockOffsetMs: useDeviceState.getState().clockOffsetMs + KILL_DOWNTIME_MS,
      }),
    openSession(session: Session, path: string) {
      localStorage.setItem(INSTALL_MARKER_KEY, 'true');
      localStorage.setItem(SESSION_SECRET_KEY, JSON.stringify(session));
      reloadFrame({ isAppClosed: false }, path);
    },
  };
}

/** Starts the simulated GPS, connects to the panel, and returns the services of the framed app. */
export function startFramedPhone(): Services {
  window.bendlinePhone = createFramedPhone();
  startGpsLoop(window.bendlinePhone.simulator);
  return {
    ...browserServices,
    imagePicker: { ...browserServices.imagePicker, takePhoto: takeGeneratedPhoto },
  };
}
