import escapeMarkup from 'escape-html';
import type { Coordinate, Segments } from '../geo/coordinate';

export const GPX_CREATOR = 'Bendline';

// XML 1.0 cannot represent these characters, even escaped.
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

type ExportedPoint = Coordinate & { timeMs?: number };

function formatPoint({ lat, lng, timeMs }: ExportedPoint): string {
  const time = timeMs === undefined ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}">${time}</trkpt>`;
}

/** Writes GPX 1.1 with one `trkseg` per segment. */
export function writeGpx(title: string, segments: Segments<ExportedPoint>): string {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">`,
    '  <trk>',
    `    <name>${escapeMarkup(title.replace(ILLEGAL_XML_CHARACTERS, ''))}</name>`,
    '    <type>motorcycling</type>',
    ...segments.map((segment) => `    <trkseg>\n${segment.map(formatPoint).join('\n')}\n    </trkseg>`),
    '  </trk>',
    '</gpx>',
  ];
  return `${lines.join('\n')}\n`;
}
