import type { Segments } from '@bendline/core/geo/coordinate';
import { computeDistanceM } from '@bendline/core/geo/distance';
import type { TrackPoint } from '@bendline/core/track/types';

const SECTION_COUNT = 120;
const MAX_SAMPLE_COUNT = 240;

/** A part of one segment. Consecutive sections of a segment share their boundary point. */
export interface SpeedSection {
  points: TrackPoint[];
  startDistanceM: number;
  lengthM: number;
  /** Averaged over distance, so a stop does not dominate its section. */
  speedMps: number;
}

export interface SpeedSample {
  point: TrackPoint;
  /** From the ride's start to `point`. */
  distanceM: number;
  speedMps: number;
}

/** Splits a track of length `totalDistanceM` into at most SECTION_COUNT sections, plus one per segment. */
export function splitIntoSpeedSections(
  segments: Segments<TrackPoint>,
  totalDistanceM: number,
): SpeedSection[] {
  const minSectionLengthM = totalDistanceM / SECTION_COUNT;
  const sections: SpeedSection[] = [];
  let distanceM = 0;

  for (const segment of segments) {
    let section: SpeedSection | undefined;
    let previous: TrackPoint | undefined;
    for (const point of segment) {
      if (previous) {
        if (!section || section.lengthM > minSectionLengthM) {
          section = { points: [previous], startDistanceM: distanceM, lengthM: 0, speedMps: 0 };
          sections.push(section);
        }
        const edgeLengthM = computeDistanceM(previous, point);
        extendSection(section, point, edgeLengthM);
        distanceM += edgeLengthM;
      }
      previous = point;
    }
  }
  return sections;
}

function extendSection(section: SpeedSection, point: TrackPoint, edgeLengthM: number) {
  section.points.push(point);
  if (edgeLengthM === 0) return;
  section.lengthM += edgeLengthM;
  section.speedMps += ((point.speedMps - section.speedMps) * edgeLengthM) / section.lengthM;
}

/** The chart's data: the start of each section and the end of the ride, at most MAX_SAMPLE_COUNT + 1 in all. */
export function createSpeedSamples(sections: readonly SpeedSection[]): SpeedSample[] {
  const stride = Math.ceil(sections.length / MAX_SAMPLE_COUNT);
  const samples = sections.flatMap(({ points: [point], startDistanceM, speedMps }, index) =>
    point && index % stride === 0 ? { point, distanceM: startDistanceM, speedMps } : [],
  );
  const lastSection = sections.at(-1);
  const lastPoint = lastSection?.points.at(-1);
  if (!lastSection || !lastPoint) return [];
  const distanceM = lastSection.startDistanceM + lastSection.lengthM;
  return [...samples, { point: lastPoint, distanceM, speedMps: lastSection.speedMps }];
}

export function findNearestSampleIndex(samples: readonly SpeedSample[], distanceM: number): number {
  const offsetsM = samples.map((sample) => Math.abs(sample.distanceM - distanceM));
  return offsetsM.indexOf(Math.min(...offsetsM));
}
