import { expect, it } from 'vitest';
import { formatRelativeTime } from './dates';
import {
  formatDistance,
  formatDuration,
  formatSpeed,
  formatStopwatch,
  joinMeasurement,
} from './measurements';

it.each([
  [500, 'metric', '0.5 km'],
  [160_934, 'imperial', '100.0 mi'],
  [999_960, 'metric', '1,000 km'],
])('formats %i m in %s units as %s', (distanceM, units, expected) => {
  expect(joinMeasurement(formatDistance(distanceM, units))).toBe(expected);
});

it.each([
  [25, 'metric', '90 km/h'],
  [26.8224, 'imperial', '60 mph'],
  [null, 'metric', '– km/h'],
])('formats a speed of %s m/s in %s units as %s', (speedMps, units, expected) => {
  expect(joinMeasurement(formatSpeed(speedMps, units))).toBe(expected);
});

it.each([
  [59, '59 s'],
  [60, '1 min'],
  [3590, '1:00 h'],
  [45_300, '12:35 h'],
])('formats a duration of %i s as %s', (seconds, expected) => {
  expect(joinMeasurement(formatDuration(seconds))).toBe(expected);
});

it.each([
  [7, '0:07'],
  [3599, '59:59'],
  [3847, '1:04:07'],
])('formats a stopwatch at %i s as %s', (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});

it.each([
  ['2026-06-10T12:05', 'Just now'],
  ['2026-06-10T11:15', '45 min ago'],
  ['2026-06-09T13:00', '23 h ago'],
  ['2026-06-04T12:00', '6 d ago'],
  ['2026-06-03T12:00', '3 Jun 2026'],
])('formats %s at noon on 10 June as %s', (time, expected) => {
  expect(formatRelativeTime(time, '2026-06-10T12:00')).toBe(expected);
});
