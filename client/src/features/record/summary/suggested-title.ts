import dayjs from 'dayjs';

function getDayPeriod(hour: number): string {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "Sunday morning ride", in the phone's time zone. */
export function suggestRideTitle(startedAtMs: number): string {
  const start = dayjs(startedAtMs);
  return `${start.format('dddd')} ${getDayPeriod(start.hour())} ride`;
}
