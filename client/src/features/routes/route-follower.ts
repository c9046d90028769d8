import type { Coordinate, Segments } from '@bendline/core/geo/coordinate';
import { measureRoute, type RouteVertex } from '@bendline/core/route/measured-route';
import {
  createProgressTracker,
  type ProgressTracker,
  type RouteProgress,
} from '@bendline/core/route/progress-tracker';
import { decodeRoute, encodeRoute } from '@bendline/core/track/track-codec';
import { createStore } from 'zustand';
import type { Recorder } from '../record/engine/recorder';
import type { RecorderDependencies } from '../record/engine/recorder-types';
import {
  deleteFollowedRoute,
  findFollowedRoute,
  replaceFollowedRoute,
  updateRouteProgress,
} from './followed-route-db';

const PROGRESS_WRITE_INTERVAL_M = 100;

export interface FollowedRoute {
  accountId: string;
  title: string;
  segments: Segments<RouteVertex>;
  tracker: ProgressTracker;
}

export interface RouteFollowerState {
  route: FollowedRoute | null;
  progress: RouteProgress | null;
}

const NO_ROUTE: RouteFollowerState = { route: null, progress: null };

export type RouteFollower = ReturnType<typeof createRouteFollower>;

/** Tracks progress along the signed-in account's route. It lives outside React, so it runs with the screen locked. */
export function createRouteFollower(
  {
    database,
    sessionState,
    crashReporter,
  }: Pick<RecorderDependencies, 'database' | 'sessionState' | 'crashReporter'>,
  recorder: Pick<Recorder, 'store' | 'subscribeToFixes'>,
) {
  const store = createStore(() => NO_ROUTE);
  const getAccountId = () => sessionState.getState().session?.userId;
  const reportError = (error: unknown) => crashReporter.reportError(error, 'follow-route');
  let writtenCompletedM = 0;

  async function loadRoute() {
    const accountId = getAccountId();
    if (!accountId) return store.setState(NO_ROUTE);
    const stored = await findFollowedRoute(database, accountId);
    if (!stored || accountId !== getAccountId()) return store.setState(NO_ROUTE);

    const segments = measureRoute(decodeRoute(stored.route));
    const tracker = createProgressTracker(segments, stored.completedM);
    writtenCompletedM = stored.completedM;
    store.setState({
      route: { accountId, title: stored.title, segments, tracker },
      progress: tracker.getProgress(),
    });
  }

  function updatePosition(position: Coordinate) {
    const { route, progress: previousProgress } = store.getState();
    if (!route) return;
    const progress = route.tracker.updatePosition(position);
    if (progress === previousProgress) return;
    store.setState({ progress });

    if (
      progress.status === 'finished' ||
      Math.abs(progress.completedM - writtenCompletedM) >= PROGRESS_WRITE_INTERVAL_M
    ) {
      writtenCompletedM = progress.completedM;
      updateRouteProgress(database, route.accountId, progress.completedM).catch(reportError);
    }
  }

  /** Replaces the route that the account follows. One of `segments` must have at least two points. */
  async function followRoute(accountId: string, title: string, segments: Segments) {
    await database.runTransaction((transaction) =>
      replaceFollowedRoute(transaction, accountId, title, encodeRoute(segments)),
    );
    await loadRoute();
  }

  async function stopFollowing(accountId: string) {
    await deleteFollowedRoute(database, accountId);
    await loadRoute();
  }

  recorder.subscribeToFixes(updatePosition);
  sessionState.subscribe(() => void loadRoute().catch(reportError));
  // A route lasts until its ride is saved or discarded. Sign-out hides the ride too, but leaves no account id.
  recorder.store.subscribe(({ ride }, previous) => {
    const accountId = getAccountId();
    if (previous.ride && !ride && accountId) stopFollowing(accountId).catch(reportError);
  });

  return { store, followRoute, stopFollowing };
}
