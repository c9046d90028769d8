import type { Coordinate } from '@bendline/core/geo/coordinate';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { decodePolyline, encodePolyline } from '@bendline/core/geo/polyline';
import { createStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createRideProfile, sampleProfile, type RideProfile } from '../demo/ride-profile';
import { createDemoRoute } from '../demo/routes';
import { MOTION_AT_START, simulateSecond, type BikeMotion, type RideControls } from './simulation';

/** Demo routes that begin with a pass. The first is the default. */
export const SIMULATOR_ROUTE_INDICES = [10, 7, 8, 5] as const;
const SAME_POSITION_M = 100;

type GpsSource = { kind: 'demo'; routeIndex: number } | { kind: 'line'; polyline: string };

interface SimulatorState extends RideControls {
  source: GpsSource;
  motion: BikeMotion;
  /** Simulated seconds per real second while riding. */
  playbackRate: number;
  /** The browser's position replaces the simulated one. */
  usesBrowserLocation: boolean;
  browserLocationError: string | null;
}

const INITIAL_STATE: SimulatorState = {
  source: { kind: 'demo', routeIndex: SIMULATOR_ROUTE_INDICES[0] },
  motion: MOTION_AT_START,
  isRiding: false,
  isInTunnel: false,
  isOffRoad: false,
  playbackRate: 5,
  usesBrowserLocation: false,
  browserLocationError: null,
};

export type GpsSimulator = ReturnType<typeof createGpsSimulator>;

function locateFraction(profile: RideProfile, fraction: number): Coordinate {
  return sampleProfile(profile, profile.lengthM * fraction).coordinate;
}

function isSameLine(a: RideProfile, b: RideProfile): boolean {
  return [0, 0.3, 1].every(
    (fraction) =>
      computeDistanceM(locateFraction(a, fraction), locateFraction(b, fraction)) < SAME_POSITION_M,
  );
}

/** A motorcycle on a line. Its state is kept in `storage`, so a reload does not move it. */
export function createGpsSimulator(storage: StateStorage) {
  const store = createStore(
    persist(() => INITIAL_STATE, { name: 'preview.gps', storage: createJSONStorage(() => storage) }),
  );
  const profiles = new WeakMap<GpsSource, RideProfile>();

  function getProfile(): RideProfile {
    const { source } = store.getState();
    const profile =
      profiles.get(source) ??
      createRideProfile(
        source.kind === 'demo'
          ? createDemoRoute(source.routeIndex).coordinates
          : decodePolyline(source.polyline),
      );
    profiles.set(source, profile);
    return profile;
  }

  const isAtEnd = () => store.getState().motion.distanceM >= getProfile().lengthM;

  /** Puts the bike at the start of `source`. */
  function selectSource(source: GpsSource) {
    store.setState({ source, motion: MOTION_AT_START, isOffRoad: false, usesBrowserLocation: false });
  }

  /** Rides on from the current position, or from the start if the line is finished. */
  function startRiding() {
    if (isAtEnd()) store.setState({ motion: MOTION_AT_START });
    store.setState({ isRiding: true });
  }

  function selectLine(line: readonly Coordinate[]) {
    if (line.length < 2) throw new RangeError(`line must have at least 2 points, got ${line.length}`);
    selectSource({ kind: 'line', polyline: encodePolyline(line) });
  }

  function rideLine(line: readonly Coordinate[]) {
    selectLine(line);
    startRiding();
  }

  const stopRiding = () => void store.setState({ isRiding: false });

  return {
    store,
    selectSource,
    selectLine,
    startRiding,
    stopRiding,
    rideLine,
    getLengthM: () => getProfile().lengthM,

    /** Handles Start and Resume. `guideLine` is the route that the rider follows, or empty. */
    handleRecordingStart(guideLine: readonly Coordinate[]) {
      const { source, usesBrowserLocation } = store.getState();
      if (usesBrowserLocation) return;
      if (guideLine.length < 2) {
        if (source.kind === 'line' && isAtEnd()) selectSource(INITIAL_STATE.source);
        startRiding();
      } else if (!isSameLine(getProfile(), createRideProfile(guideLine))) {
        rideLine(guideLine);
      } else if (!isAtEnd()) {
        startRiding();
      }
    },

    /** Advances by one simulated second and returns its fix, or null in a tunnel. */
    advanceSecond() {
      const state = store.getState();
      const { motion, fix } = simulateSecond(getProfile(), state.motion, state);
      store.setState({ motion });
      if (state.isRiding && isAtEnd()) stopRiding();
      return fix;
    },
  };
}
