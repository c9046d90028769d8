CREATE EXTENSION IF NOT EXISTS unaccent;

-- A RETURN body is resolved when it is created, so these functions also work under pg_restore's
-- empty search path.
CREATE FUNCTION fold_text(source text) RETURNS text LANGUAGE sql IMMUTABLE STRICT
RETURN lower(unaccent('unaccent', normalize(source, NFKD)));

CREATE FUNCTION list_ngrams(source text, size integer) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT COST 10000
RETURN ARRAY(SELECT substr(source, start, size) FROM generate_series(1, length(source) - size + 1) AS start);

ALTER TABLE users
ADD COLUMN search_text text COLLATE "C" GENERATED ALWAYS AS (handle || ' ' || fold_text(display_name)) STORED;
CREATE INDEX ON users (follower_count, id) INCLUDE (search_text);

-- Separate from users so that a counter update does not rewrite the rider's n-gram index entries.
CREATE TABLE rider_search (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  search_text text COLLATE "C" NOT NULL
);

-- Bigrams and trigrams of any characters. pg_trgm indexes only three letters or digits in a row, so
-- it would read the whole table for a two-character query or one of punctuation.
CREATE INDEX ON rider_search USING gin ((list_ngrams(search_text, 2) || list_ngrams(search_text, 3)))
WITH (fastupdate = off);

CREATE FUNCTION copy_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO rider_search (user_id, search_text) VALUES (NEW.id, NEW.search_text)
  ON CONFLICT (user_id) DO UPDATE SET search_text = excluded.search_text;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_search_text AFTER INSERT OR UPDATE OF handle, display_name ON users
FOR EACH ROW WHEN (NEW.handle IS NOT NULL) EXECUTE FUNCTION copy_search_text();
