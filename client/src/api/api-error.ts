import type { ErrorBody } from '@bendline/core/schemas/common';

/** An error reply from the Bendline API. Its message is written for riders. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** No reply from the Bendline API. `unexpectedReply` is typically a captive portal. */
export class ConnectionError extends Error {
  constructor(readonly reason: 'unreachable' | 'timeout' | 'unexpectedReply') {
    super("Can't connect. Check your connection and try again.");
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isRetryableError(error: unknown): boolean {
  if (error instanceof ConnectionError) return error.reason === 'timeout';
  return error instanceof ApiError && error.status >= 500;
}

export function getErrorMessage(error: unknown): string {
  const isForRiders = error instanceof ApiError || error instanceof ConnectionError;
  return isForRiders ? error.message : 'Something went wrong. Try again.';
}
