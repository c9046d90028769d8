export type Units = 'metric' | 'imperial';

/** Separate parts, so that a screen can draw the unit smaller than the value. */
export interface Measurement {
  value: string;
  unit?: string;
}

const UNIT_SYSTEMS = {
  metric: { metersPerUnit: 1000, distanceUnit: 'km', speedUnit: 'km/h' },
  imperial: { metersPerUnit: 1609.344, distanceUnit: 'mi', speedUnit: 'mph' },
};

const METERS_PER_FOOT = 0.3048;

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `formatCount(2, 'ride')` is "2 rides". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDistance(distanceM: number, units: Units): Measurement {
  const { metersPerUnit, distanceUnit } = UNIT_SYSTEMS[units];
  const distance = distanceM / metersPerUnit;
  return { value: distance < 999.95 ? distance.toFixed(1) : formatInteger(distance), unit: distanceUnit };
}

/** Like `formatDistance`, but in metres or feet when close. */
export function formatNearbyDistance(distanceM: number, units: Units): Measurement {
  const [distance, unit] = units === 'metric' ? [distanceM, 'm'] : [distanceM / METERS_PER_FOOT, 'ft'];
  return distance < 995
    ? { value: String(Math.round(distance / 10) * 10), unit }
    : formatDistance(distanceM, units);
}

/** An unknown speed is a dash. */
export function formatSpeed(speedMps: number | null, units: Units): Measurement {
  const { metersPerUnit, speedUnit } = UNIT_SYSTEMS[units];
  return {
    value: speedMps === null ? '–' : formatInteger((speedMps * 3600) / metersPerUnit),
    unit: speedUnit,
  };
}

/** "45 s", "12 min" or "2:05 h". */
export function formatDuration(seconds: number): Measurement {
  if (seconds < 60) return { value: String(Math.floor(seconds)), unit: 's' };
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return { value: String(minutes), unit: 'min' };
  return { value: `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, unit: 'h' };
}

/** "4:07" or "1:04:07". */
export function formatStopwatch(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return unit ? `${value} ${unit}` : value;
}
