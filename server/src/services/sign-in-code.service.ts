import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@bendline/core/schemas/auth';
import { RecipientRejectedError } from '../adapters/mailer';
import { ApiError, createFieldError } from '../api-error';
import * as authDb from '../db/auth.db';
import type { ServerParts } from '../server-parts';
import { hashText } from './auth.service';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

const SUBJECTS = {
  signIn: 'Your Bendline code',
  deleteAccount: 'Your code to delete your Bendline account',
};

/** A code works only for the purpose that its e-mail states. */
type CodePurpose = keyof typeof SUBJECTS;

function hashCode(purpose: CodePurpose, email: string, code: string): Buffer {
  return hashText(`${purpose}:${email}:${code}`);
}

async function mailCode(
  { mailer, rateLimiters, logger }: ServerParts,
  purpose: CodePurpose,
  email: string,
  code: string,
) {
  const subject = SUBJECTS[purpose];
  const text = [
    `${subject} is ${code}`,
    '',
    `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ].join('\n');
  try {
    await mailer.sendMail({ to: email, subject, text });
  } catch (error) {
    if (error instanceof RecipientRejectedError) {
      logger.warn({ error }, 'code recipient rejected');
      throw createFieldError('email', "That address doesn't accept e-mail. Check the spelling.");
    }
    logger.error({ error }, 'code delivery failed');
    // Otherwise retries during an SMTP outage would lock the rider out for an hour after it.
    await rateLimiters.codesPerEmail.refundRequest(email);
    throw new ApiError(503, 'mail_unavailable', "We couldn't send the e-mail. Try again in a moment.");
  }
}

/** Never reads `users`, so neither the reply nor its timing reveals whether the account exists. */
export async function sendCode(
  parts: ServerParts,
  purpose: CodePurpose,
  email: string,
  clientAddress = 'unknown',
) {
  const { database, rateLimiters } = parts;
  const isAllowed =
    (await rateLimiters.codesPerAddress.tryConsume(clientAddress)) &&
    (await rateLimiters.codesPerEmail.tryConsume(email));
  if (!isAllowed) throw new ApiError(429, 'rate_limited', 'Too many codes requested. Try again in an hour.');

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await mailCode(parts, purpose, email, code);
  // Stored after delivery, so a failed request neither replaces a working code nor grants new attempts.
  await authDb.upsertSignInCode(
    database,
    hashText(email),
    hashCode(purpose, email, code),
    CODE_LIFETIME_MINUTES,
  );
}

/** Throws unless `code` is the current code for `email`. */
export async function consumeCode(
  { database, rateLimiters }: ServerParts,
  purpose: CodePurpose,
  email: string,
  code: string,
) {
  const emailHash = hashText(email);
  // Failures are returned, not thrown, so that the attempt count commits.
  const failure = await database.runTransaction(async (transaction) => {
    const stored = await authDb.recordCodeAttempt(transaction, emailHash, MAX_CODE_ATTEMPTS);
    if (!stored) return new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
    if (!timingSafeEqual(stored.codeHash, hashCode(purpose, email, code))) {
      return new ApiError(400, 'code_incorrect', "That code isn't right. Check the e-mail and try again.");
    }
    await authDb.deleteSignInCode(transaction, emailHash);
    return null;
  });
  if (failure) throw failure;
  await rateLimiters.codesPerEmail.resetCount(email);
}

/** Removes the rows that are keyed by `email` instead of by a user id. */
export async function clearCodeState({ database, rateLimiters }: ServerParts, email: string) {
  await authDb.deleteSignInCode(database, hashText(email));
  await rateLimiters.codesPerEmail.resetCount(email);
}
