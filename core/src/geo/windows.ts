/** Splits a line into windows of at most `edgeCount` edges; consecutive windows share their boundary point. */
export function splitIntoWindows<Point>(points: readonly Point[], edgeCount: number): Point[][] {
  const windows = [];
  for (let start = 0; start < points.length - 1; start += edgeCount)
    windows.push(points.slice(start, start + edgeCount + 1));
  return windows;
}
