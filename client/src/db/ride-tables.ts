export const RIDE_TABLES = `
  CREATE TABLE rides (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    bike_id TEXT,
    list_item_json TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
  CREATE INDEX rides_by_start ON rides (account_id, started_at_ms);

  CREATE TABLE ride_tracks (
    account_id TEXT NOT NULL,
    ride_id TEXT NOT NULL,
    accessed_at_ms INTEGER NOT NULL,
    track_json TEXT NOT NULL,
    PRIMARY KEY (account_id, ride_id),
    FOREIGN KEY (account_id, ride_id) REFERENCES rides ON DELETE CASCADE
  );

  -- A photo has a file_name until the server has it, and a url afterwards.
  CREATE TABLE ride_photos (
    account_id TEXT NOT NULL,
    ride_id TEXT NOT NULL,
    id TEXT NOT NULL,
    file_name TEXT,
    url TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    taken_at_ms INTEGER NOT NULL,
    PRIMARY KEY (account_id, ride_id, id),
    FOREIGN KEY (account_id, ride_id) REFERENCES rides ON DELETE CASCADE,
    CHECK ((file_name IS NULL) <> (url IS NULL))
  );
  CREATE INDEX ride_photos_by_file ON ride_photos (file_name) WHERE file_name IS NOT NULL;

  -- Every photo file. One that no saved or unsaved ride refers to is deleted, also after a crash.
  CREATE TABLE ride_files (name TEXT PRIMARY KEY);

  -- ride_id is no foreign key, because a deleteRide job outlives its ride.
  -- A null next_attempt_at_ms marks a failed job.
  CREATE TABLE upload_jobs (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL,
    ride_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    target_id TEXT NOT NULL,
    body_json TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at_ms INTEGER DEFAULT 0,
    error_message TEXT
  );
  CREATE INDEX upload_jobs_by_ride ON upload_jobs (account_id, ride_id);
`;
