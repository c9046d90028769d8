import type { RideListItem } from '@bendline/core/schemas/ride';
import dayjs from 'dayjs';

export interface MonthRow {
  type: 'month';
  startMs: number;
  rideCount: number;
  distanceM: number;
  movingSeconds: number;
  /** False while the server may have more rides in this month. */
  isComplete: boolean;
}

export type RideListRow = MonthRow | { type: 'ride'; ride: RideListItem };

/** In the phone's time zone. */
export function getMonthStartMs(time: string | number): number {
  return dayjs(time).startOf('month').valueOf();
}

/** Inserts a row of totals before each month. `rides` is sorted by latest start first. */
export function groupRidesByMonth(rides: readonly RideListItem[], incompleteMonthStartMs: number | null) {
  const rows: RideListRow[] = [];
  let month: MonthRow | undefined;
  for (const ride of rides) {
    if (!month || Date.parse(ride.startedAt) < month.startMs) {
      const startMs = getMonthStartMs(ride.startedAt);
      const isComplete = startMs !== incompleteMonthStartMs;
      month = { type: 'month', startMs, rideCount: 0, distanceM: 0, movingSeconds: 0, isComplete };
      rows.push(month);
    }
    month.rideCount += 1;
    month.distanceM += ride.distanceM;
    month.movingSeconds += ride.movingSeconds;
    rows.push({ type: 'ride', ride });
  }
  return rows;
}
