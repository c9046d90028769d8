CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- handle and display_name are null until profile setup.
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
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT users_profile_complete CHECK ((handle IS NULL) = (display_name IS NULL))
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

CREATE TABLE images (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON images (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images ON DELETE SET NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;
