/** An unsaved ride is its details plus a journal of unfiltered fixes, from which its track is rebuilt. */
export const RECORDING_TABLES = `
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL UNIQUE,
    details_json TEXT NOT NULL
  );

  CREATE TABLE recording_fixes (
    recording_id TEXT NOT NULL REFERENCES recordings ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    received_at_ms REAL NOT NULL,
    time_ms REAL NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    speed_mps REAL,
    accuracy_m REAL,
    heading_deg REAL,
    PRIMARY KEY (recording_id, seq)
  ) WITHOUT ROWID;
`;
