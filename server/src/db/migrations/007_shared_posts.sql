-- The audience half of the visibility rule. A query that needs the author's row anyway joins this
-- to visible_riders itself, and so reads that row once.
CREATE FUNCTION shared_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
  SELECT * FROM posts
  WHERE visibility = 'public'
    OR author_id = viewer_id
    OR (SELECT true FROM follows WHERE follower_id = viewer_id AND followee_id = posts.author_id)
$$;

CREATE OR REPLACE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
  SELECT * FROM shared_posts(viewer_id) AS post
  WHERE (SELECT true FROM visible_riders(viewer_id) AS author WHERE author.id = post.author_id)
$$;
