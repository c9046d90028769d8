import { computeBendStats } from '@bendline/core/route/bends';
import { expect, test } from 'vitest';
import { convertToCoordinate } from '../region/plane';
import { getRegion } from '../region/region';
import { createDemoRide } from './rides';
import { createDemoRoute } from './routes';

const routes = [0, 1, 2, 3].map((routeIndex) => createDemoRoute(routeIndex));

test("routes run along the map's roads", () => {
  const formatKey = ({ lat, lng }) => `${lat},${lng}`;
  const roadKeys = new Set(
    getRegion().roads.flatMap((road) => road.points.map(convertToCoordinate).map(formatKey)),
  );
  const offRoadPoints = routes
    .flatMap((route) => route.coordinates)
    .filter((point) => !roadKeys.has(formatKey(point)));
  expect(offRoadPoints).toEqual([]);
});

test('an index always gives the same route', () => {
  expect(createDemoRoute(1)).toEqual(routes[1]);
});

test('no route is rated straight', () => {
  expect(routes.map((route) => computeBendStats([route.coordinates]).rating)).not.toContain('straight');
});

test('a ride slows below 40 km/h for hairpins', () => {
  const speedsMps = createDemoRide(routes[0], 0)
    .track.slice(60, -60)
    .map((point) => point.speedMps);
  expect(Math.min(...speedsMps) * 3.6).toBeLessThan(40);
});

test('a ride stays below 110 km/h', () => {
  expect(createDemoRide(routes[0], 0).body.maxSpeedMps * 3.6).toBeLessThan(110);
});
