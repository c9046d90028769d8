import type { Fix } from '@bendline/core/track/types';
import fc from 'fast-check';
import { addNoise, changeFixes, createFixes, moveFix, shiftFixTime } from './test-fixes';

type Fault = (fixes: Fix[], index: number) => Fix[];

/** Faults that the track rules undo. */
export const RECOVERABLE_FAULTS: Record<string, Fault> = {
  sidewaysJump: (fixes, index) =>
    changeFixes(fixes, index, 1, (fix) => moveFix(fix, 140, (fix.headingDeg ?? 0) + 90)),
  distantJump: (fixes, index) => changeFixes(fixes, index, 2, (fix) => moveFix(fix, 30_000)),
  poorAccuracy: (fixes, index) =>
    changeFixes(fixes, index, 6, (fix) => ({ ...moveFix(fix, 70), accuracyM: 80 })),
  invalidPosition: (fixes, index) => changeFixes(fixes, index, 3, (fix) => ({ ...fix, lat: NaN })),
  invalidAccuracy: (fixes, index) => changeFixes(fixes, index, 2, (fix) => ({ ...fix, accuracyM: NaN })),
  speedSpike: (fixes, index) => changeFixes(fixes, index, 1, (fix) => ({ ...fix, speedMps: 85 })),
  zeroSpeed: (fixes, index) => changeFixes(fixes, index, 40, (fix) => ({ ...fix, speedMps: 0 })),
  frozenPosition: (fixes, index) =>
    changeFixes(fixes, index, 6, ({ timeMs }) => ({ ...fixes[index], timeMs })),
  repeatedBatch: (fixes, index) => [...fixes.slice(0, index + 8), ...fixes.slice(index)],
  tunnel: (fixes, index) => fixes.toSpliced(index, 8),
  wrongStamp: (fixes, index) => changeFixes(fixes, index, 1, (fix) => shiftFixTime(fix, 900)),
  clockSetBack: (fixes, index) => changeFixes(fixes, index, Infinity, (fix) => shiftFixTime(fix, -7200)),
};

export const faultNameArbitrary = fc.constantFrom(...Object.keys(RECOVERABLE_FAULTS));

const legArbitrary = fc.record({
  seconds: fc.integer({ min: 5, max: 60 }),
  speedMps: fc.constantFrom(0, 1.2, 4, 15, 35, 88),
  turnDeg: fc.integer({ min: -180, max: 180 }),
});

/** Short, erratic rides whose faults may overlap. For invariants, not for exact figures. */
export const erraticRideArbitrary = fc
  .record({
    legs: fc.array(legArbitrary, { minLength: 2, maxLength: 6 }),
    seed: fc.nat(),
    faults: fc.array(fc.tuple(faultNameArbitrary, fc.nat()), { maxLength: 6 }),
  })
  .map(({ legs, seed, faults }) =>
    // Repeats come last, so that each is an exact copy of what was delivered before it.
    faults
      .toSorted(([a], [b]) => Number(a === 'repeatedBatch') - Number(b === 'repeatedBatch'))
      .reduce(
        (fixes, [name, position]) => RECOVERABLE_FAULTS[name](fixes, position % fixes.length),
        addNoise(createFixes(legs), { seed }),
      ),
  );
