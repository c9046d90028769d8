export const RIDE_TABLES = `
  CREATE TABLE rides (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL
  );
`;
