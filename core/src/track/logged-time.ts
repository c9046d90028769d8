import type { Segments } from '../geo/coordinate';
import { createContinuityStage } from './stages/continuity';
import { createIntake } from './stages/intake';
import type { Fix } from './types';

/** The time that a log covers, stops included. Wrong times and silences too long to bridge add nothing. */
export function computeLoggedSeconds(fixSegments: Segments<Fix>): number {
  let loggedMs = 0;
  let previousTimeMs: number | undefined;
  const continuity = createContinuityStage({
    addSample({ timeMs }) {
      loggedMs += timeMs - (previousTimeMs ?? timeMs);
      previousTimeMs = timeMs;
    },
    endSegment() {
      previousTimeMs = undefined;
    },
  });
  const intake = createIntake(continuity);
  for (const fixes of fixSegments) {
    intake.startSegment();
    for (const fix of fixes) intake.addFix(fix);
  }
  continuity.endSegment();
  return loggedMs / 1000;
}
