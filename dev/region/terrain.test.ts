import { expect, test } from 'vitest';
import { convertToPoint } from './plane';
import { getRegion } from './region';
import { sampleTerrain } from './terrain';

const getElevationM = ({ x, y }) => sampleTerrain(x, y, 50).elevationM;

test('every pass road climbs above both of its towns', () => {
  const passes = getRegion().roads.filter((road) => road.kind === 'pass');
  const climbsM = passes.map(
    ({ points, from, to }) =>
      Math.max(...points.map(getElevationM)) - Math.max(getElevationM(from.point), getElevationM(to.point)),
  );
  expect(Math.min(...climbsM)).toBeGreaterThan(100);
});

test.each([
  { name: 'Ireland', lat: 53.3, lng: -7 },
  { name: 'Kansas', lat: 38.5, lng: -98 },
  { name: 'New Zealand', lat: -44, lng: 170 },
])('$name has both woods and open land', (coordinate) => {
  const { x, y } = convertToPoint(coordinate);
  const isWooded = Array.from(
    { length: 200 },
    (_, step) => sampleTerrain(x + step * 200, y, 50).woodLevel > 0,
  );
  expect(new Set(isWooded)).toEqual(new Set([true, false]));
});
