CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Null until profile setup.
  handle text UNIQUE,
  display_name text,
  bio text,
  home_region text,
  riding_since integer,
  avatar_image_id uuid,
  follower_count integer NOT NULL DEFAULT 0,
  following_count integer NOT NULL DEFAULT 0,
  ride_count integer NOT NULL DEFAULT 0,
  photo_count integer NOT NULL DEFAULT 0,
  total_distance_m numeric NOT NULL DEFAULT 0,
  activity_read_until timestamptz(3) NOT NULL DEFAULT '-infinity',
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT users_profile_complete CHECK (handle IS NULL OR display_name IS NOT NULL)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- The token rule. A set-returning SQL function is inlined into the statement that calls it.
CREATE FUNCTION find_session(bearer_hash bytea) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT user_id FROM sessions WHERE token_hash = bearer_hash
$$;

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- Columns are defined by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Ids of deleted records, which a late retry must not recreate.
CREATE TABLE tombstones (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE images (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Names the files. Not the id, so concurrent uploads of one id cannot overwrite each other.
  storage_key uuid NOT NULL DEFAULT gen_random_uuid(),
  width integer NOT NULL,
  height integer NOT NULL,
  -- Null once the image is attached to a profile, bike or ride.
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON images (owner_id);
CREATE INDEX ON images (expires_at) WHERE expires_at IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

-- Every storage key that may have files but has no images row: an upload in progress, or a deleted
-- image. A row outlives a crash, so the files are removed without scanning the media directory.
CREATE TABLE file_removals (
  storage_key uuid PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION schedule_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO file_removals (storage_key) VALUES (OLD.storage_key);
  RETURN NULL;
END $$;
CREATE TRIGGER schedule_file_removal AFTER DELETE ON images
FOR EACH ROW EXECUTE FUNCTION schedule_file_removal();
