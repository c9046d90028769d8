import { getDeviceTimeMs, useDeviceState, type DeviceState } from './device-state';
import { sendPushMessage } from './local-push';
import { deliverFixBatch } from './simulated-location';
import type { UntimedFix } from './simulation';

const deviceControls = {
  getState: () => useDeviceState.getState(),
  setState: (changes: Partial<DeviceState>) => void useDeviceState.setState(changes),
  sendPushMessage,

  /** Delivers one fix per simulated second, without waiting in real time. */
  async deliverFixes(fixes: UntimedFix[]) {
    let timeMs = getDeviceTimeMs();
    for (const fix of fixes) {
      timeMs += 1000;
      useDeviceState.setState({ clockOffsetMs: timeMs - Date.now() });
      await deliverFixBatch([{ ...fix, timeMs }]);
    }
  },
};

declare global {
  interface Window {
    bendlineDevice: typeof deviceControls;
  }
}

/** Lets browser tests drive the simulated phone. */
export function exposeDeviceControls() {
  window.bendlineDevice = deviceControls;
}
