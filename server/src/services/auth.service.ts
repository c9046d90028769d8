import { hash, randomBytes } from 'node:crypto';
import type { SignInResult } from '@bendline/core/schemas/auth';
import { ApiError, createUnauthorizedError } from '../api-error';
import * as authDb from '../db/auth.db';
import type { ServerParts } from '../server-parts';
import { createStatusToken } from './account-status.service';

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

export async function createSession({ database }: ServerParts, email: string): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashText(token);
  await authDb.insertSession(database, email, tokenHash);
  const session = await authDb.findSession(database, tokenHash);
  if (!session)
    throw new ApiError(403, 'suspended', 'This account is suspended for breaking the community rules.');
  const statusToken = await createStatusToken(database, session.userId);
  return { token, statusToken, isNew: !session.hasProfile, userId: session.userId };
}

export async function requireSession({ database }: ServerParts, tokenHash: Buffer): Promise<authDb.Session> {
  const session = await authDb.findSession(database, tokenHash);
  if (!session) throw createUnauthorizedError();
  return session;
}

export async function deleteSession({ database }: ServerParts, tokenHash: Buffer) {
  await authDb.deleteSession(database, tokenHash);
}
