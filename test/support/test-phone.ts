import { computeDestination } from '@bendline/core/geo/bearing';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import type { Page } from '@playwright/test';
import type {} from '../../dev/device/device-controls';
import type { DeviceState } from '../../dev/device/device-state';
import type { TestRider } from './test-rider';

/** Drives the simulated phone that the app runs on. */
export class TestPhone {
  position: Coordinate = { lat: 46.5, lng: 11.8 };

  constructor(private readonly page: Page) {}

  /** Stores a session for `rider` and opens the app at `path`. */
  async openAs(rider: TestRider, path = '/') {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (session) => {
        localStorage.setItem('bendline.installed', 'true');
        localStorage.setItem('bendline.session', JSON.stringify(session));
      },
      { token: rider.token, statusToken: rider.statusToken, userId: rider.id, isNew: false },
    );
    await this.page.goto(path);
  }

  getState() {
    return this.page.evaluate(() => window.bendlineDevice.getState());
  }

  setState(changes: Partial<DeviceState>) {
    return this.page.evaluate((state) => window.bendlineDevice.setState(state), changes);
  }

  /** Moves `distanceM` at one fix per simulated second, turning by `turnDegPerSecond`. */
  async travel({ distanceM = 500, speedMps = 10, bearingDeg = 0, turnDegPerSecond = 0 }) {
    const fixes = Array.from({ length: Math.round(distanceM / speedMps) }, (_, second) => {
      const headingDeg = (((bearingDeg + second * turnDegPerSecond) % 360) + 360) % 360;
      this.position = computeDestination(this.position, headingDeg, speedMps);
      return { ...this.position, speedMps, headingDeg, accuracyM: 5 };
    });
    await this.page.evaluate((batch) => window.bendlineDevice.deliverFixes(batch), fixes);
  }

  async standStill(seconds: number) {
    const fixes = Array.from({ length: seconds }, () => ({
      ...this.position,
      speedMps: 0,
      headingDeg: null,
      accuracyM: 5,
    }));
    await this.page.evaluate((batch) => window.bendlineDevice.deliverFixes(batch), fixes);
  }
}
