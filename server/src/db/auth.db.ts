import type { Queryable } from './database';

export interface Session {
  userId: string;
  hasProfile: boolean;
}

export async function upsertSignInCode(
  db: Queryable,
  emailHash: Buffer,
  codeHash: Buffer,
  lifetimeMinutes: number,
) {
  await db.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, lifetimeMinutes],
  );
}

/** Counts an attempt under the row lock, so concurrent attempts cannot exceed `maxAttempts`. */
export async function recordCodeAttempt(db: Queryable, emailHash: Buffer, maxAttempts: number) {
  const [code] = await db.query<{ codeHash: Buffer }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > now() AND attempt_count < $2
     RETURNING code_hash AS "codeHash"`,
    [emailHash, maxAttempts],
  );
  return code;
}

export async function deleteSignInCode(db: Queryable, emailHash: Buffer) {
  await db.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredSignInCodes(db: Queryable) {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}

/** Creates the user on first sign-in. The no-op update locks the row against a concurrent suspension. */
export async function insertSession(
  db: Queryable,
  email: string,
  tokenHash: Buffer,
  statusTokenHash: Buffer,
) {
  await db.query(
    `WITH account AS (
       INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
       RETURNING id, suspended_at
     ), session AS (
       INSERT INTO sessions (token_hash, user_id) SELECT $2, id FROM account WHERE suspended_at IS NULL
       RETURNING user_id
     )
     INSERT INTO status_tokens (token_hash, user_id) SELECT $3, user_id FROM session`,
    [email, tokenHash, statusTokenHash],
  );
}

export async function findSession(db: Queryable, tokenHash: Buffer): Promise<Session | undefined> {
  const [session] = await db.query<Session>(
    `SELECT users.id AS "userId", users.handle IS NOT NULL AS "hasProfile"
     FROM find_session($1) AS session JOIN users ON users.id = session.user_id`,
    [tokenHash],
  );
  return session;
}

export async function deleteSession(db: Queryable, tokenHash: Buffer) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function findAccountStatus(db: Queryable, statusTokenHash: Buffer) {
  const [status] = await db.query<{ isDeleted: boolean }>(
    'SELECT user_id IS NULL AS "isDeleted" FROM status_tokens WHERE token_hash = $1',
    [statusTokenHash],
  );
  return status;
}
