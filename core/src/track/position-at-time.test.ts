import { expect, test } from 'vitest';
import { findPositionAtTime } from './position-at-time';

const createSegment = (timesMs: number[]) => timesMs.map((timeMs) => ({ lat: timeMs / 100, lng: 5, timeMs }));
const SEGMENTS = [createSegment([100, 200, 300]), createSegment([700, 800])];

test.each([100, 250, 300, 750])('time %d is on the track', (timeMs) => {
  expect(findPositionAtTime(SEGMENTS, timeMs)).toEqual({ lat: timeMs / 100, lng: 5 });
});

test.each([99, 500, 801])('time %d is outside every segment', (timeMs) => {
  expect(findPositionAtTime(SEGMENTS, timeMs)).toBeNull();
});
