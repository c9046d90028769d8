import type { Segments } from '@bendline/core/geo/coordinate';
import type { TrackPoint, TrackStats } from '@bendline/core/track/types';

export interface LocalPhoto {
  id: string;
  /** The name under which `FileService` holds the JPEG. */
  fileName: string;
  width: number;
  height: number;
  lat: number | null;
  lng: number | null;
  takenAtMs: number;
}

/** What the recorder and GPX import hand to the ride store. */
export interface FinishedRide {
  id: string;
  bikeId: string | null;
  title: string;
  note: string | null;
  startedAtMs: number;
  endedAtMs: number;
  elapsedSeconds: number;
  stats: TrackStats;
  segments: Segments<TrackPoint>;
  photos: LocalPhoto[];
  /** Lets the server refuse a track that another phone has already saved. */
  isImported?: true;
}
