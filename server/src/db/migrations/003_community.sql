CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (follower_id, created_at, followee_id);
CREATE INDEX ON follows (followee_id, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- The anchor is the ride end that created the zone; the center is secret. Zones outlive their
-- rides and posts, because several offsets around one place would average out to it.
CREATE TABLE privacy_zones (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  anchor_lat double precision NOT NULL,
  anchor_lng double precision NOT NULL,
  center_lat double precision NOT NULL,
  center_lng double precision NOT NULL,
  PRIMARY KEY (owner_id, anchor_lat, anchor_lng)
);

-- Holds the public view of a ride, so no query made for another rider reads the ride itself.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  visibility text NOT NULL CHECK (visibility IN ('public', 'followers')),
  caption text NOT NULL,
  hide_ends boolean NOT NULL,
  distance_m double precision NOT NULL,
  moving_seconds integer NOT NULL,
  bend_count integer NOT NULL,
  bend_rating text NOT NULL,
  thumbnail_route json NOT NULL,
  -- Triggers keep the remaining columns current.
  bike_name text,
  cover_image_id uuid,
  photo_count integer NOT NULL DEFAULT 0,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON posts (created_at, id) WHERE visibility = 'public';
CREATE INDEX ON posts (created_at, id) INCLUDE (author_id);
CREATE INDEX ON posts (author_id, created_at, id);
CREATE INDEX ON posts (author_id, created_at, id) WHERE photo_count > 0;
CREATE INDEX ON posts (ride_id);

-- Separate from posts so that feeds read small rows.
CREATE TABLE post_routes (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  route text[] NOT NULL
);

CREATE TABLE post_photos (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES ride_photos ON DELETE CASCADE,
  image_id uuid NOT NULL,
  sort_index integer NOT NULL,
  -- The public pin: null for a photo taken in a hidden place.
  lat double precision,
  lng double precision,
  PRIMARY KEY (post_id, sort_index)
);
CREATE INDEX ON post_photos (photo_id);
CREATE INDEX ON post_photos (image_id);

-- post_author_id is copied into likes and comments so that activity is read in index order.
CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_author_id uuid NOT NULL,
  activity_id uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX ON likes (post_id, created_at, user_id);
CREATE INDEX ON likes (post_author_id, created_at, activity_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_author_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  text text NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (post_author_id, created_at, id);
CREATE INDEX ON comments (author_id);

-- Activity is derived, so an entry cannot be duplicated or outlive its cause.
CREATE VIEW activity AS
SELECT * FROM (
  SELECT follower_id AS id, 'follow' AS kind, followee_id AS recipient_id, follower_id AS actor_id,
    NULL::uuid AS post_id, NULL::text AS comment_text, created_at
  FROM follows
  UNION ALL
  SELECT activity_id, 'like', post_author_id, user_id, post_id, NULL, created_at FROM likes
  UNION ALL
  SELECT id, 'comment', post_author_id, author_id, post_id, text, created_at FROM comments
) AS events
WHERE actor_id <> recipient_id;

-- The visibility rule. Read riders, posts, post photos and comments for a viewer only through
-- these functions. PostgreSQL inlines them unless the argument is a subquery.

CREATE FUNCTION visible_riders(viewer_id uuid) RETURNS SETOF users
LANGUAGE sql STABLE AS $$
  SELECT * FROM users
  WHERE handle IS NOT NULL
    AND suspended_at IS NULL
    AND id <> ALL (ARRAY(
      SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
      UNION ALL
      SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
    ))
$$;

-- Each scalar subquery is one index probe per post. As a join or EXISTS, it may be planned with a
-- hash table whose set-up cost grows with the number of riders or follows.
CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
  SELECT * FROM posts
  WHERE (SELECT true FROM visible_riders(viewer_id) AS author WHERE author.id = posts.author_id)
    AND (
      visibility = 'public'
      OR author_id = viewer_id
      OR (SELECT true FROM follows WHERE follower_id = viewer_id AND followee_id = posts.author_id)
    )
$$;

CREATE FUNCTION visible_post_photos(viewer_id uuid) RETURNS SETOF post_photos
LANGUAGE sql STABLE AS $$
  SELECT post_photos.* FROM post_photos
  JOIN visible_posts(viewer_id) AS post ON post.id = post_photos.post_id
$$;

CREATE FUNCTION visible_comments(viewer_id uuid) RETURNS SETOF comments
LANGUAGE sql STABLE AS $$
  SELECT comments.* FROM comments
  JOIN visible_posts(viewer_id) AS post ON post.id = comments.post_id
  JOIN visible_riders(viewer_id) AS author ON author.id = comments.author_id
$$;

-- Derived columns. Statement triggers also fire for cascades, and update each parent row once.
-- They lock parent rows in id order so that concurrent statements do not deadlock.

CREATE FUNCTION update_follow_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  change record;
BEGIN
  FOR change IN
    SELECT user_id, sum(followers) AS followers, sum(following) AS following
    FROM changed_rows,
      LATERAL (VALUES (followee_id, delta, 0), (follower_id, 0, delta)) AS side (user_id, followers, following)
    GROUP BY user_id ORDER BY user_id
  LOOP
    UPDATE users
    SET follower_count = follower_count + change.followers, following_count = following_count + change.following
    WHERE id = change.user_id;
  END LOOP;
  RETURN NULL;
END
$$;
CREATE TRIGGER count_inserts AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION update_follow_counts();
CREATE TRIGGER count_deletes AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION update_follow_counts();

-- Arguments: what each changed row adds to like_count and to comment_count.
CREATE FUNCTION update_post_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  FOR change IN SELECT post_id, count(*) AS row_count FROM changed_rows GROUP BY post_id ORDER BY post_id LOOP
    UPDATE posts
    SET like_count = like_count + change.row_count * TG_ARGV[0]::integer,
      comment_count = comment_count + change.row_count * TG_ARGV[1]::integer
    WHERE id = change.post_id;
  END LOOP;
  RETURN NULL;
END
$$;
CREATE TRIGGER count_inserts AFTER INSERT ON likes REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION update_post_counts('1', '0');
CREATE TRIGGER count_deletes AFTER DELETE ON likes REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION update_post_counts('-1', '0');
CREATE TRIGGER count_inserts AFTER INSERT ON comments REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION update_post_counts('0', '1');
CREATE TRIGGER count_deletes AFTER DELETE ON comments REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION update_post_counts('0', '-1');

CREATE FUNCTION update_post_photo_columns() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_post_id uuid;
BEGIN
  FOR changed_post_id IN SELECT DISTINCT post_id FROM changed_rows ORDER BY post_id LOOP
    -- Locking in a separate statement lets the update see photos that were deleted while it waited.
    PERFORM FROM posts WHERE id = changed_post_id FOR NO KEY UPDATE;
    UPDATE posts
    SET (photo_count, cover_image_id) = (
      SELECT count(*), (array_agg(image_id ORDER BY sort_index))[1] FROM post_photos WHERE post_id = posts.id
    )
    WHERE id = changed_post_id;
  END LOOP;
  RETURN NULL;
END
$$;
CREATE TRIGGER count_inserts AFTER INSERT ON post_photos REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION update_post_photo_columns();
CREATE TRIGGER count_deletes AFTER DELETE ON post_photos REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION update_post_photo_columns();

CREATE FUNCTION get_bike_name(bike_id uuid) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT coalesce(nickname, make || ' ' || model) FROM bikes WHERE id = bike_id
$$;

-- Also fires when a bike is deleted, which clears bike_id on its rides.
CREATE FUNCTION copy_ride_bike_name() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET bike_name = get_bike_name(NEW.bike_id) WHERE ride_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_ride_bike_name AFTER UPDATE OF bike_id ON rides
  FOR EACH ROW WHEN (OLD.bike_id IS DISTINCT FROM NEW.bike_id) EXECUTE FUNCTION copy_ride_bike_name();

CREATE FUNCTION copy_edited_bike_name() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  new_name text := get_bike_name(NEW.id);
BEGIN
  UPDATE posts SET bike_name = new_name WHERE ride_id IN (SELECT id FROM rides WHERE bike_id = NEW.id);
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_edited_bike_name AFTER UPDATE OF nickname, make, model ON bikes
  FOR EACH ROW WHEN ((OLD.nickname, OLD.make, OLD.model) IS DISTINCT FROM (NEW.nickname, NEW.make, NEW.model))
  EXECUTE FUNCTION copy_edited_bike_name();

-- A deleted account leaves no tombstones, and the comments of a deleted post need none.
CREATE FUNCTION insert_tombstone() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'comments' THEN
    IF NOT EXISTS (SELECT FROM posts WHERE id = OLD.post_id) THEN RETURN NULL; END IF;
  END IF;
  INSERT INTO tombstones (owner_id, id) SELECT id, OLD.id FROM users WHERE id = OLD.author_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
CREATE TRIGGER insert_tombstone AFTER DELETE ON posts FOR EACH ROW EXECUTE FUNCTION insert_tombstone();
CREATE TRIGGER insert_tombstone AFTER DELETE ON comments FOR EACH ROW EXECUTE FUNCTION insert_tombstone();

-- An account's cascade changes other riders' counters and posts. To keep the lock order of other
-- writes, deletions run one at a time, and each locks those riders before it cascades.
CREATE FUNCTION lock_account_deletion() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('account deletion'));
  RETURN NULL;
END
$$;
CREATE TRIGGER lock_account_deletion BEFORE DELETE ON users EXECUTE FUNCTION lock_account_deletion();

CREATE FUNCTION lock_related_riders() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users
  WHERE id = ANY (ARRAY(
    SELECT followee_id FROM follows WHERE follower_id = OLD.id
    UNION SELECT follower_id FROM follows WHERE followee_id = OLD.id
    UNION SELECT post_author_id FROM likes WHERE user_id = OLD.id
    UNION SELECT post_author_id FROM comments WHERE author_id = OLD.id
  ))
  ORDER BY id FOR NO KEY UPDATE;
  RETURN OLD;
END
$$;
CREATE TRIGGER lock_related_riders BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION lock_related_riders();
