import type { RouteProgress } from '@bendline/core/route/progress-tracker';
import { useVisibleState } from '../record/live/use-visible-state';
import { useRouteFollowerState } from './route-follower-context';

/** Causes no renders behind a locked screen or another tab. Null without a followed route. */
export function useRouteProgress(): RouteProgress | null {
  const tracker = useRouteFollowerState((state) => state.route?.tracker);
  // The recorder publishes its state after the tracker has received each batch of fixes.
  return useVisibleState(() => tracker?.getProgress() ?? null);
}
