import { expect, it } from 'vitest';
import { describeDirection } from './direction';

it.each([
  [350, null, 'to the north'],
  [230, null, 'to the south-west'],
  [10, 350, 'ahead'],
  [0, 90, 'to your left'],
  [270, 90, 'behind you'],
])('describes bearing %i at heading %s as "%s"', (bearingDeg, headingDeg, expected) => {
  expect(describeDirection(bearingDeg, headingDeg)).toBe(expected);
});
