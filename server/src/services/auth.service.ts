import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type SignInResult } from '@bendline/core/schemas/auth';
import { ApiError } from '../api-error';
import * as authDb from '../db/auth.db';
import type { ServerParts } from '../server-parts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

function hashCode(email: string, code: string): Buffer {
  return hashText(`${email}:${code}`);
}

export async function sendSignInCode(parts: ServerParts, email: string, clientAddress: string) {
  const { database, rateLimiters, mailer, logger } = parts;
  const emailHash = hashText(email);
  const isAllowed =
    (await rateLimiters.codesPerAddress.tryConsume(clientAddress)) &&
    (await rateLimiters.codesPerEmail.tryConsume(emailHash.toString('hex')));
  if (!isAllowed) throw new ApiError(429, 'rate_limited', 'Too many codes requested. Try again in an hour.');

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await authDb.upsertSignInCode(database, emailHash, hashCode(email, code), CODE_LIFETIME_MINUTES);
  try {
    await mailer.sendMail({
      to: email,
      subject: 'Your Bendline code',
      text: `Your Bendline code is ${code}\n\nIt works once and expires in ${CODE_LIFETIME_MINUTES} minutes.\nIf you didn't ask for it, you can ignore this e-mail.\n`,
    });
  } catch (error) {
    logger.error({ error }, 'sign-in code delivery failed');
    throw new ApiError(503, 'mail_unavailable', "We couldn't send the e-mail. Try again in a moment.");
  }
}

/** Throws unless `code` is the current code for `email`. */
export async function consumeSignInCode(
  { database, rateLimiters }: ServerParts,
  email: string,
  code: string,
) {
  const emailHash = hashText(email);
  // Failures are returned, not thrown, so that the attempt count commits.
  const failure = await database.runTransaction(async (transaction) => {
    const stored = await authDb.recordCodeAttempt(transaction, emailHash, MAX_CODE_ATTEMPTS);
    if (!stored) return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    if (!timingSafeEqual(stored.codeHash, hashCode(email, code))) {
      return new ApiError(400, 'code_incorrect', "That code isn't right. Check the e-mail and try again.");
    }
    await authDb.deleteSignInCode(transaction, emailHash);
    return null;
  });
  if (failure) throw failure;
  await rateLimiters.codesPerEmail.resetCount(emailHash.toString('hex'));
}

export async function createSession({ database }: ServerParts, email: string): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashText(token);
  await authDb.insertSession(database, email, tokenHash);
  const session = await authDb.findSession(database, tokenHash);
  if (!session)
    throw new ApiError(403, 'suspended', 'This account is suspended for breaking the community rules.');
  return { token, isNew: !session.hasProfile, userId: session.userId };
}

export async function requireSession({ database }: ServerParts, tokenHash: Buffer): Promise<authDb.Session> {
  const session = await authDb.findSession(database, tokenHash);
  if (!session) throw createUnauthorizedError();
  return session;
}

export async function deleteSession({ database }: ServerParts, tokenHash: Buffer) {
  await authDb.deleteSession(database, tokenHash);
}

/** Removes the rows that are keyed by `email` instead of by a user id. */
export async function clearSignInState({ database, rateLimiters }: ServerParts, email: string) {
  const emailHash = hashText(email);
  await authDb.deleteSignInCode(database, emailHash);
  await rateLimiters.codesPerEmail.resetCount(emailHash.toString('hex'));
}
