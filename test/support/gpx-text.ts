import type { Coordinate } from '@bendline/core/geo/coordinate';

export const GPX_START_MS = Date.UTC(2026, 6, 12, 9);

export function wrapInGpx(content: string): string {
  return `<?xml version="1.0"?>\n<gpx version="1.1" creator="Planner" xmlns="http://www.topografix.com/GPX/1/1">\n${content}\n</gpx>\n`;
}

/** Points have times only if `intervalSeconds` is given. */
export function createTrackXml(
  points: Coordinate[],
  intervalSeconds?: number,
  { name = 'Passo Gardena', startMs = GPX_START_MS } = {},
): string {
  const elements = points.map(({ lat, lng }, index) => {
    const time =
      intervalSeconds === undefined
        ? ''
        : `<time>${new Date(startMs + index * intervalSeconds * 1000).toISOString()}</time>`;
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><ele>1200</ele>${time}</trkpt>`;
  });
  return `<trk><name>${name}</name><trkseg>\n${elements.join('\n')}\n</trkseg></trk>`;
}

export function createRouteXml(points: Coordinate[], name = 'Planned loop'): string {
  return `<rte><name>${name}</name>${points.map(({ lat, lng }) => `<rtept lat="${lat}" lon="${lng}"/>`).join('')}</rte>`;
}
