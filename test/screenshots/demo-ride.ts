import type { Page } from '@playwright/test';
import { createDemoTrack } from '../../dev/demo/rides';
import { createDemoRoute } from '../../dev/demo/routes';
import type { TestPhone } from '../support/test-phone';

/** Returns a function that rides the next `seconds` of demo route 0. */
export async function prepareDemoRide(page: Page, phone: TestPhone) {
  // Stops the clock between fixes, so that the speed does not go blank during a capture.
  await page.clock.setFixedTime(Date.now());
  const track = createDemoTrack(createDemoRoute(0).coordinates, 0);

  return async function rideFor(seconds: number, accuracyM = 5) {
    const fixes = track.splice(0, seconds).map((point) => ({ ...point, accuracyM }));
    phone.position = fixes.at(-1);
    await page.evaluate((batch) => window.bendlineDevice.deliverFixes(batch), fixes);
  };
}
