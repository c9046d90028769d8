-- A row outlives its account, with a null user_id, so that a signed-out phone can learn of the deletion.
-- A missing account would not prove one: it may be newer than a restored backup.
CREATE TABLE status_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON status_tokens (user_id);
