export const RECORDING_TABLES = `
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL
  );
`;
