/** Progress has its own table, so that updating it never rewrites the route's large row. */
export const ROUTE_TABLES = `
  CREATE TABLE followed_routes (
    account_id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    route_json TEXT NOT NULL
  );

  CREATE TABLE route_progress (
    account_id TEXT PRIMARY KEY REFERENCES followed_routes ON DELETE CASCADE,
    completed_m REAL NOT NULL
  );
`;
