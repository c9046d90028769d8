export const MAX_GPX_MEGABYTES = 30;

/** A file that cannot be imported. Riders read `message`. */
export class GpxError extends Error {}

/** Call it before reading the file into memory. */
export function assertGpxSize(sizeBytes: number) {
  if (sizeBytes > MAX_GPX_MEGABYTES * 1024 * 1024) {
    throw new GpxError(`This file is larger than ${MAX_GPX_MEGABYTES} MB. Split it into smaller files.`);
  }
}
