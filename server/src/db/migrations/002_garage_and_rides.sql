CREATE TABLE bikes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  nickname text,
  engine_cc integer,
  sort_index integer NOT NULL,
  cover_image_id uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON bikes (owner_id, sort_index);

CREATE TABLE bike_images (
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  image_id uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  sort_index integer NOT NULL,
  PRIMARY KEY (bike_id, image_id)
);
CREATE INDEX ON bike_images (image_id);

CREATE TABLE rides (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  bike_id uuid REFERENCES bikes ON DELETE SET NULL,
  title text NOT NULL,
  note text,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  moving_seconds integer NOT NULL,
  elapsed_seconds integer NOT NULL,
  distance_m double precision NOT NULL,
  max_speed_mps double precision NOT NULL,
  bend_count integer NOT NULL,
  bend_rating text NOT NULL,
  thumbnail_route text[] NOT NULL
);
CREATE INDEX ON rides (owner_id, started_at DESC, id DESC);
CREATE INDEX ON rides (bike_id, started_at DESC, id DESC) WHERE bike_id IS NOT NULL;

-- Separate from rides so that lists and edits never read or rewrite the large columns.
CREATE TABLE ride_tracks (
  ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  polyline text NOT NULL,
  segment_starts integer[] NOT NULL,
  time_stream text,
  speed_stream text,
  bbox double precision[]
);

CREATE TABLE ride_photos (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  image_id uuid NOT NULL REFERENCES images ON DELETE CASCADE,
  lat double precision,
  lng double precision,
  taken_at timestamptz(3) NOT NULL
);
CREATE INDEX ON ride_photos (ride_id, taken_at);
CREATE INDEX ON ride_photos (image_id);
