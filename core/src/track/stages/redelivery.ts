import type { Fix } from '../types';

/** The continuity stage recognises older repeats by their position on the track. */
const RECENT_FIX_COUNT = 64;

function containsFix(fixes: readonly Fix[], { timeMs, lat, lng }: Fix): boolean {
  return fixes.some((fix) => fix.timeMs === timeMs && fix.lat === lat && fix.lng === lng);
}

/** Returns a function that tells whether a fix has the time and position of one that it was recently given. */
export function createRedeliveryDetector(): (fix: Fix) => boolean {
  const recentFixes: Fix[] = [];
  let fixCount = 0;
  let latestTimeMs = -Infinity;

  return function isRedelivered(fix) {
    if (fix.timeMs > latestTimeMs) latestTimeMs = fix.timeMs;
    else if (containsFix(recentFixes, fix)) return true;
    recentFixes[fixCount % RECENT_FIX_COUNT] = fix;
    fixCount += 1;
    return false;
  };
}
