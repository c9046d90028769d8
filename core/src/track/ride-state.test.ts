import { expect, test } from 'vitest';
import { applyRideEvent, computeElapsedSeconds, createRideStatus } from './ride-state';

const recording = createRideStatus(100_000);
const paused = applyRideEvent(recording, 'pause', 160_000);
const finished = applyRideEvent(paused, 'finish', 900_000);

test('elapsed time leaves out pauses', () => {
  expect(computeElapsedSeconds(applyRideEvent(paused, 'resume', 500_000), 530_000)).toBe(90);
});

test('elapsed time is never negative', () => {
  expect(computeElapsedSeconds(recording, 0)).toBe(0);
});

test('Finish while paused ends the ride at the pause', () => {
  expect(finished).toEqual({
    state: 'finished',
    startedAtMs: 100_000,
    changedAtMs: 160_000,
    recordedMs: 60_000,
  });
});

test.each([
  { event: 'resume', status: recording },
  { event: 'pause', status: paused },
  { event: 'resume', status: finished },
  { event: 'finish', status: finished },
] as const)('$event does nothing to a ride that is $status.state', ({ event, status }) => {
  expect(applyRideEvent(status, event, 999_000)).toBe(status);
});
