import { hasStatus } from '../../api/api-error';

/** A rejection handler for DELETE requests, where 404 means that the record is already deleted. */
export function ignoreNotFound(error: unknown): void {
  if (!hasStatus(error, 404)) throw error;
}
