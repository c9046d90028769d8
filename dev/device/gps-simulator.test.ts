import { computeDestination } from '@bendline/core/geo/bearing';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGpsSimulator } from './gps-simulator';

const ROUTE_START = { lat: 46.5, lng: 11.8 };
const LINE_START = { lat: 53, lng: -7 };
const LINE_END = computeDestination(LINE_START, 0, 2000);
const LINE = [LINE_START, LINE_END];

let storage;
let simulator;

const collectFixes = (seconds) => Array.from({ length: seconds }, () => simulator.advanceSecond());
const advanceSeconds = (seconds) => collectFixes(seconds).at(-1);

beforeEach(() => {
  const items = new Map();
  storage = { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => items.set(key, value) };
  simulator = createGpsSimulator(storage);
});

describe('on a demo route', () => {
  test('the bike stands at the start until recording starts', () => {
    expect(computeDistanceM(advanceSeconds(60), ROUTE_START)).toBeLessThan(1);
  });

  test('Start sets it going', () => {
    simulator.handleRecordingStart([]);
    expect(computeDistanceM(advanceSeconds(60), ROUTE_START)).toBeGreaterThan(500);
  });

  test('Resume continues from where the bike stopped', () => {
    simulator.handleRecordingStart([]);
    advanceSeconds(60);
    simulator.stopRiding();
    const stoppedFix = advanceSeconds(600);
    simulator.handleRecordingStart([]);
    expect(computeDistanceM(advanceSeconds(1), stoppedFix)).toBeLessThan(3);
  });

  test('a reload continues from the last fix', () => {
    simulator.startRiding();
    const lastFix = advanceSeconds(60);
    const nextFix = createGpsSimulator(storage).advanceSecond();
    expect(computeDistanceM(lastFix, nextFix)).toBeCloseTo(nextFix.speedMps, 0);
  });
});

describe('on a given line', () => {
  beforeEach(() => simulator.rideLine(LINE));

  test('the bike stops at the end', () => {
    expect(advanceSeconds(300)).toMatchObject({ lat: expect.closeTo(LINE_END.lat, 4), speedMps: 0 });
  });

  test('a tunnel gives no fixes', () => {
    simulator.store.setState({ isInTunnel: true });
    expect(collectFixes(3)).toEqual([null, null, null]);
  });

  test('the bike keeps moving in a tunnel', () => {
    simulator.store.setState({ isInTunnel: true });
    advanceSeconds(60);
    simulator.store.setState({ isInTunnel: false });
    expect(computeDistanceM(advanceSeconds(1), LINE_START)).toBeGreaterThan(500);
  });

  test('leaving the road moves the bike away from the line', () => {
    simulator.store.setState({ isOffRoad: true });
    const fix = advanceSeconds(60);
    expect(computeDistanceM(fix, { lat: fix.lat, lng: LINE_START.lng })).toBeGreaterThan(400);
  });

  test('the bike returns to the road and finishes the line', () => {
    simulator.store.setState({ isOffRoad: true });
    advanceSeconds(60);
    simulator.store.setState({ isOffRoad: false });
    expect(computeDistanceM(advanceSeconds(300), LINE_END)).toBeLessThan(2);
  });

  test('a line of one point is refused', () => {
    expect(() => simulator.rideLine([LINE_START])).toThrow('at least 2 points');
  });
});

describe('with a guide line on the map', () => {
  beforeEach(() => simulator.handleRecordingStart(LINE));

  test('Start rides the guide line instead of the demo route', () => {
    expect(computeDistanceM(advanceSeconds(1), LINE_START)).toBeLessThan(3);
  });

  test('Resume does not return to its start', () => {
    const lastFix = advanceSeconds(60);
    simulator.stopRiding();
    simulator.handleRecordingStart([...LINE]);
    expect(advanceSeconds(1).lat).toBeGreaterThan(lastFix.lat);
  });
});
