import { expect, test } from 'vitest';
import { suggestRideTitle } from './suggested-title';

test.each([
  [4, 'Sunday night ride'],
  [5, 'Sunday morning ride'],
  [12, 'Sunday afternoon ride'],
  [17, 'Sunday evening ride'],
  [21, 'Sunday night ride'],
])('a ride started at %d:00 local time is a "%s"', (hour, expectedTitle) => {
  expect(suggestRideTitle(new Date(2026, 4, 17, hour).getTime())).toBe(expectedTitle);
});
