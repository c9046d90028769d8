-- target_id has no foreign key, so a report outlives the post or comment that it is about.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  details text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (reported_user_id);
CREATE INDEX ON reports (created_at) WHERE resolved_at IS NULL;
