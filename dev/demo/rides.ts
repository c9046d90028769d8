import type { Coordinate } from '@bendline/core/geo/coordinate';
import type { RideInput } from '@bendline/core/schemas/ride';
import { encodeTrack } from '@bendline/core/track/track-codec';
import type { TrackPoint } from '@bendline/core/track/types';
import { advanceMotion, createRideProfile, sampleProfile, type Motion } from './ride-profile';
import type { DemoRoute } from './routes';

/** Rides `line` from end to end, slowing for its corners, with one point per second. */
export function createDemoTrack(line: readonly Coordinate[], startedAtMs: number, speedFactor = 1) {
  const profile = createRideProfile(line);
  const track: (TrackPoint & { headingDeg: number })[] = [];
  let motion: Motion = { distanceM: 0, speedMps: 0 };
  while (motion.distanceM < profile.lengthM) {
    const { coordinate, headingDeg } = sampleProfile(profile, motion.distanceM);
    track.push({
      ...coordinate,
      headingDeg,
      speedMps: motion.speedMps,
      timeMs: startedAtMs + track.length * 1000,
    });
    motion = advanceMotion(profile, motion, speedFactor);
  }
  return track;
}

/** The body of `POST /rides` for a ride along `route`, and its track. */
export function createDemoRide(route: DemoRoute, startedAtMs: number, speedFactor = 1) {
  const track = createDemoTrack(route.coordinates, startedAtMs, speedFactor);
  const movingSeconds = track.length - 1;
  const body: RideInput = {
    id: crypto.randomUUID(),
    title: route.title,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + movingSeconds * 1000).toISOString(),
    movingSeconds,
    maxSpeedMps: track.reduce((max, point) => Math.max(max, point.speedMps), 0),
    ...encodeTrack([track], startedAtMs),
  };
  return { body, track };
}
