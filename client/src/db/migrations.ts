import { RECORDING_TABLES } from './recording-tables';
import { RIDE_TABLES } from './ride-tables';
import { ROUTE_TABLES } from './route-tables';

/** Applied in order; SQLite's user_version counts those applied. A released entry never changes. */
export const MIGRATIONS = [RECORDING_TABLES, RIDE_TABLES, ROUTE_TABLES];
