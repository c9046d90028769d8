/** A failure reported to the client as `{code, message, fields?}`. Riders read `message`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also the answer for a resource that the caller may not access, so its existence stays private. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, 'not_found', `That ${resourceName} isn't available.`);
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { [field]: message });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}
