import { SaxesParser } from 'saxes';
import { isValidCoordinate, type Coordinate } from '../geo/coordinate';
import { LIMITS } from '../limits';
import { GpxError } from './gpx-error';

const CHUNK_LENGTH = 64 * 1024;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?$/;
const NOT_GPX_MESSAGE = "This isn't a GPX file, or it isn't saved as UTF-8.";

export interface GpxPoint extends Coordinate {
  timeMs: number | null;
  speedMps: number | null;
}

/** All tracks of a file, or all of its routes. */
export interface GpxLine {
  name: string | null;
  segments: GpxPoint[][];
}

export interface GpxDocument {
  creator: string | null;
  name: string | null;
  track: GpxLine;
  route: GpxLine;
  waypointCount: number;
}

/** Awaited between chunks, so a caller can yield to the UI. `fraction` is 0 to 1. */
export type ProgressCallback = (fraction: number) => Promise<void>;

const getLocalName = (tagName: string) => tagName.slice(tagName.indexOf(':') + 1);

const parseDecimal = (text = '') => (text.trim() === '' ? NaN : Number(text));

/** GPX times are UTC, so a time without an offset is not read as local. */
function parseTimeMs(text: string): number | null {
  const [, date, time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] =
    ISO_TIME.exec(text.trim()) ?? [];
  // ECMAScript defines Date.parse only for exactly this form; engines differ on others.
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const timeMs = Date.parse(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timeMs) ? null : timeMs;
}

function createDocumentParser() {
  const parser = new SaxesParser();
  const document: GpxDocument = {
    creator: null,
    name: null,
    track: { name: null, segments: [] },
    route: { name: null, segments: [] },
    waypointCount: 0,
  };
  const openElements: string[] = [];
  let isGpx = false;
  let segment: GpxPoint[] = [];
  let point: GpxPoint | undefined;
  let pointCount = 0;
  let text = '';

  function openPoint(attributes: Record<string, string>) {
    point = {
      lat: parseDecimal(attributes.lat),
      lng: parseDecimal(attributes.lon),
      timeMs: null,
      speedMps: null,
    };
    if (!isValidCoordinate(point))
      throw new GpxError(`The point on line ${parser.line} has no valid latitude and longitude.`);
    pointCount += 1;
    if (pointCount > LIMITS.ridePoints)
      throw new GpxError(`This file has more than ${LIMITS.ridePoints.toLocaleString('en')} points.`);
    segment.push(point);
  }

  function closeSegment({ segments }: GpxLine) {
    if (segment.length > 0) segments.push(segment);
    if (segments.length > LIMITS.rideSegments)
      throw new GpxError(`This file has more than ${LIMITS.rideSegments.toLocaleString('en')} segments.`);
    segment = [];
  }

  function storeName(parentName: string | undefined) {
    const name = text.trim() || null;
    if (parentName === 'trk') document.track.name ??= name;
    else if (parentName === 'rte') document.route.name ??= name;
    else if (parentName === 'metadata' || parentName === 'gpx') document.name ??= name;
  }

  parser.on('opentag', (tag) => {
    const name = getLocalName(tag.name);
    isGpx ||= name === 'gpx';
    if (!isGpx) throw new GpxError(NOT_GPX_MESSAGE);
    openElements.push(name);
    text = '';
    if (name === 'trkpt' || name === 'rtept') openPoint(tag.attributes);
    // Garmin stores the road between two route points in rpt extension elements.
    else if (name === 'rpt' && openElements.at(-4) === 'rtept') openPoint(tag.attributes);
    else if (name === 'gpx') document.creator = tag.attributes.creator ?? null;
    else if (name === 'wpt') document.waypointCount += 1;
  });
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('closetag', () => {
    const name = openElements.pop();
    if (name === 'trkpt' || name === 'rtept') point = undefined;
    else if (name === 'time' && point && openElements.at(-1) === 'trkpt') point.timeMs = parseTimeMs(text);
    // A speed in extensions is ignored, because its unit depends on the app that wrote it.
    else if (name === 'speed' && point && openElements.at(-1) === 'trkpt')
      point.speedMps = parseDecimal(text) >= 0 ? parseDecimal(text) : null;
    else if (name === 'trkseg' || name === 'trk') closeSegment(document.track);
    else if (name === 'rte') closeSegment(document.route);
    else if (name === 'name') storeName(openElements.at(-1));
  });
  parser.on('error', () => {
    throw new GpxError(
      isGpx ? `This file is damaged: line ${parser.line} isn't valid XML.` : NOT_GPX_MESSAGE,
    );
  });

  return {
    writeChunk: (chunk: string) => parser.write(chunk),
    finishDocument(): GpxDocument {
      if (openElements.length > 0)
        throw new GpxError('This file is cut off before its end. Export or download it again.');
      parser.close();
      return document;
    },
  };
}

/** Reads GPX 1.0 or 1.1 with any namespace prefix. Rejects with GpxError. */
export async function readGpx(fileText: string, onProgress?: ProgressCallback): Promise<GpxDocument> {
  const xml = fileText.trimStart();
  if (xml === '') throw new GpxError('This file is empty.');

  const parser = createDocumentParser();
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    await onProgress?.(offset / xml.length);
    parser.writeChunk(xml.slice(offset, offset + CHUNK_LENGTH));
  }
  return parser.finishDocument();
}
