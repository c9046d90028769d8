// The number format of Google's polyline encoding, for a single series of integers of up to 53 bits.
const CHARACTER_OFFSET = 63;
const CHUNK_BASE = 32;
const INVALID_STREAM = /[^?-~]|[_-~]{10}|[_-~]$/;

/** Encodes each value as its difference from the previous one. */
export function encodeIntegers(values: readonly number[]): string {
  let stream = '';
  let previous = 0;
  for (const value of values) {
    const delta = value - previous;
    let remainder = delta < 0 ? -2 * delta - 1 : 2 * delta;
    while (remainder >= CHUNK_BASE) {
      stream += String.fromCharCode(CHARACTER_OFFSET + CHUNK_BASE + (remainder % CHUNK_BASE));
      remainder = Math.floor(remainder / CHUNK_BASE);
    }
    stream += String.fromCharCode(CHARACTER_OFFSET + remainder);
    previous = value;
  }
  return stream;
}

export function decodeIntegers(stream: string): number[] {
  const values = [];
  let value = 0;
  let zigzag = 0;
  let multiplier = 1;
  for (let index = 0; index < stream.length; index += 1) {
    const chunk = stream.charCodeAt(index) - CHARACTER_OFFSET;
    zigzag += (chunk % CHUNK_BASE) * multiplier;
    multiplier *= CHUNK_BASE;
    if (chunk >= CHUNK_BASE) continue;
    value += zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
    values.push(value);
    zigzag = 0;
    multiplier = 1;
  }
  return values;
}

/** Counts the integers of a stream or polyline without allocating them. Null if it is malformed. */
export function countIntegers(stream: string): number | null {
  if (INVALID_STREAM.test(stream)) return null;
  let count = 0;
  for (let index = 0; index < stream.length; index += 1) {
    if (stream.charCodeAt(index) < CHARACTER_OFFSET + CHUNK_BASE) count += 1;
  }
  return count;
}
