import type { Coordinate } from '@bendline/core/geo/coordinate';
import { alignSegmentTimes } from '@bendline/core/track/align-times';
import { createTrackBuilder } from '@bendline/core/track/build-track';
import { createClockJumpDetector } from '@bendline/core/track/clock-jump';
import {
  applyClockChange,
  applyRideEvent,
  computeElapsedSeconds,
  type RideEvent,
} from '@bendline/core/track/ride-state';
import type { Fix } from '@bendline/core/track/types';
import type { Queryable } from '../../../db/local-database';
import type { FinishedRide } from '../../rides/finished-ride';
import { createLiveLine } from './live-line';
import type { ActiveRide, LineChunk } from './recorder-types';
import {
  insertJournalPage,
  JOURNAL_PAGE_SIZE,
  selectJournalPage,
  upsertRecording,
  type JournalEntry,
  type RecordingDetails,
} from './recording-db';

/** A longer time without any fix means that the date was changed or tracking had stopped. */
const MAX_SILENCE_MS = 24 * 3600 * 1000;

/** SQLite turns NaN into NULL, which the track rules read differently. Negative means the same as NaN. */
function toStorableNumber(value: number | null): number | null {
  return value === null || Number.isFinite(value) ? value : -1;
}

/** One unsaved ride. Changes apply in memory at once, and reach SQLite through `writeChanges`. */
export class Recording {
  readonly track = createTrackBuilder();
  /** The time of the last fix, Start or Resume: when the ride was last known to be tracked. */
  lastActiveAtMs: number;

  private readonly liveLine = createLiveLine(this.track.segments);
  private readonly unwrittenEntries: JournalEntry[] = [];
  private writtenDetails: RecordingDetails | undefined;
  private detectClockJumpMs = createClockJumpDetector();
  private nextSeq = 0;
  private openSegmentIndex = -1;

  constructor(public details: RecordingDetails) {
    this.lastActiveAtMs = details.ride.status.changedAtMs;
  }

  /** Replays the journal through the track rules, which restores the exact state of the last write. */
  static async restore(database: Queryable, details: RecordingDetails): Promise<Recording> {
    const recording = new Recording(details);
    recording.writtenDetails = details;
    let entries: JournalEntry[];
    do {
      entries = await selectJournalPage(database, details.ride.id, recording.nextSeq);
      for (const entry of entries) recording.applyEntry(entry);
    } while (entries.length === JOURNAL_PAGE_SIZE);
    if (!recording.isRecording) recording.track.endSegment();
    return recording;
  }

  get ride(): ActiveRide {
    return this.details.ride;
  }

  get isRecording(): boolean {
    return this.ride.status.state === 'recording';
  }

  updateDetails(changes: Partial<RecordingDetails>) {
    this.details = { ...this.details, ...changes };
  }

  updateRide(changes: Partial<ActiveRide>) {
    this.updateDetails({ ride: { ...this.ride, ...changes } });
  }

  applyEvent(event: RideEvent, nowMs: number) {
    this.markActive(nowMs);
    const status = applyRideEvent(this.ride.status, event, nowMs);
    if (status === this.ride.status) return;
    this.updateRide({ status, needsRecovery: false });
    this.detectClockJumpMs = createClockJumpDetector();
    if (event === 'resume') this.updateDetails({ segmentStartsMs: [...this.details.segmentStartsMs, nowMs] });
    else this.track.endSegment();
  }

  /** Pauses at the last fix, and leaves the choice of Resume or Finish to the rider. */
  markInterrupted() {
    this.applyEvent('pause', this.lastActiveAtMs);
    this.updateRide({ needsRecovery: true });
  }

  /** Keeps the elapsed time after the phone's clock was set by `changeMs`. */
  shiftClock(changeMs: number) {
    this.excludeClockChange(this.lastActiveAtMs, this.lastActiveAtMs + changeMs);
    this.lastActiveAtMs += changeMs;
    this.updateDetails({ clockChangeSeq: this.nextSeq });
  }

  addFix(fix: Fix, receivedAtMs: number) {
    this.markActive(receivedAtMs);
    const entry = {
      seq: this.nextSeq,
      segmentIndex: this.details.segmentStartsMs.length - 1,
      receivedAtMs,
      timeMs: fix.timeMs,
      lat: fix.lat,
      lng: fix.lng,
      speedMps: toStorableNumber(fix.speedMps),
      accuracyM: toStorableNumber(fix.accuracyM),
      headingDeg: toStorableNumber(fix.headingDeg),
    };
    this.unwrittenEntries.push(entry);
    this.applyEntry(entry);

    const clockJumpMs = this.detectClockJumpMs(entry);
    if (clockJumpMs > 0) this.excludeClockChange(receivedAtMs - clockJumpMs, receivedAtMs);
  }

  /** If this rejects, whatever was not written stays in memory for the next call. */
  async writeChanges(database: Queryable) {
    const { details } = this;
    if (details !== this.writtenDetails) await upsertRecording(database, details);
    this.writtenDetails = details;
    while (this.unwrittenEntries.length > 0) {
      const entries = this.unwrittenEntries.slice(0, JOURNAL_PAGE_SIZE);
      await insertJournalPage(database, details.ride.id, entries);
      this.unwrittenEntries.splice(0, entries.length);
    }
  }

  getLiveLine(position: Coordinate | null): LineChunk[] {
    return this.liveLine.getChunks(this.track.hasOpenSegment() ? position : null);
  }

  toFinishedRide(): FinishedRide | null {
    const { id, status, bikeId, draft, photos } = this.ride;
    if (status.state !== 'finished') return null;
    const stats = this.track.getStats();
    // The receiver's clock times the points and the phone's clock times the ride; they can differ.
    const elapsedSeconds = Math.max(computeElapsedSeconds(status, status.changedAtMs), stats.movingSeconds);
    return {
      id,
      bikeId,
      title: draft?.title ?? '',
      note: draft?.note || null,
      startedAtMs: status.startedAtMs,
      endedAtMs: Math.max(status.changedAtMs, status.startedAtMs + elapsedSeconds * 1000),
      elapsedSeconds,
      stats,
      segments: alignSegmentTimes(this.track.segments, status.startedAtMs),
      photos,
    };
  }

  private markActive(nowMs: number) {
    const silenceMs = nowMs - this.lastActiveAtMs;
    if (this.isRecording && (silenceMs < 0 || silenceMs > MAX_SILENCE_MS))
      this.excludeClockChange(this.lastActiveAtMs, nowMs);
    this.lastActiveAtMs = nowMs;
  }

  private excludeClockChange(fromMs: number, toMs: number) {
    this.updateRide({ status: applyClockChange(this.ride.status, fromMs, toMs) });
    // A new detector, so that the same change is not excluded twice.
    this.detectClockJumpMs = createClockJumpDetector();
  }

  private applyEntry(entry: JournalEntry) {
    const { segmentStartsMs, clockChangeSeq = 0 } = this.details;
    if (entry.segmentIndex !== this.openSegmentIndex)
      this.track.startSegment(segmentStartsMs[entry.segmentIndex]);
    if (entry.segmentIndex === segmentStartsMs.length - 1 && entry.seq >= clockChangeSeq)
      this.lastActiveAtMs = entry.receivedAtMs;
    this.openSegmentIndex = entry.segmentIndex;
    this.nextSeq = entry.seq + 1;
    this.track.addFix(entry);
  }
}
