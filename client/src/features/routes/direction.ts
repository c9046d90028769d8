const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const RELATIVE_DIRECTIONS = ['ahead', 'to your right', 'behind you', 'to your left'];

function selectSector(names: string[], angleDeg: number): string {
  return names[Math.round(((angleDeg + 360) / 360) * names.length) % names.length] ?? '';
}

/** Relative to `headingDeg`, or by the compass for a rider who has not moved yet. */
export function describeDirection(bearingDeg: number, headingDeg: number | null): string {
  return headingDeg === null
    ? `to the ${selectSector(COMPASS_DIRECTIONS, bearingDeg)}`
    : selectSector(RELATIVE_DIRECTIONS, bearingDeg - headingDeg);
}
