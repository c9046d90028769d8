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
  ride_count integer NOT NULL DEFAULT 0,
  total_distance_m numeric NOT NULL DEFAULT 0,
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

CREATE TABLE user_badges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, code)
);

-- Triggers maintain the counters, so cascades count too. Totals are numeric, so subtraction is exact.
CREATE FUNCTION update_user_ride_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE users SET ride_count = ride_count + 1, total_distance_m = total_distance_m + NEW.distance_m::numeric
    WHERE id = NEW.owner_id;
  ELSE
    UPDATE users SET ride_count = ride_count - 1, total_distance_m = total_distance_m - OLD.distance_m::numeric
    WHERE id = OLD.owner_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_user_ride_totals AFTER INSERT OR DELETE ON rides
FOR EACH ROW EXECUTE FUNCTION update_user_ride_totals();

-- OLD is null on insert and NEW is null on delete, so that statement matches no bike.
CREATE FUNCTION update_bike_ride_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bikes SET ride_count = ride_count - 1, total_distance_m = total_distance_m - OLD.distance_m::numeric
  WHERE id = OLD.bike_id;
  UPDATE bikes SET ride_count = ride_count + 1, total_distance_m = total_distance_m + NEW.distance_m::numeric
  WHERE id = NEW.bike_id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_bike_ride_totals AFTER INSERT OR DELETE OR UPDATE OF bike_id ON rides
FOR EACH ROW EXECUTE FUNCTION update_bike_ride_totals();

CREATE FUNCTION update_user_photo_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE users SET photo_count = photo_count + 1 WHERE id = NEW.owner_id;
  ELSE
    UPDATE users SET photo_count = photo_count - 1 WHERE id = OLD.owner_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_user_photo_count AFTER INSERT OR DELETE ON ride_photos
FOR EACH ROW EXECUTE FUNCTION update_user_photo_count();
