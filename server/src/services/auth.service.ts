import { hash, randomBytes } from 'node:crypto';
import type { SignInResult } from '@bendline/core/schemas/auth';
import { ApiError, createUnauthorizedError } from '../api-error';
import * as authDb from '../db/auth.db';
import type { ServerParts } from '../server-parts';

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function createSession({ database }: ServerParts, email: string): Promise<SignInResult> {
  const token = createToken();
  const statusToken = createToken();
  const tokenHash = hashText(token);
  await authDb.insertSession(database, email, tokenHash, hashText(statusToken));
  const session = await authDb.findSession(database, tokenHash);
  if (!session)
    throw new ApiError(403, 'suspended', 'This account is suspended for breaking the community rules.');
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

export async function getAccountStatus({ database }: ServerParts, statusTokenHash: Buffer) {
  const status = await authDb.findAccountStatus(database, statusTokenHash);
  if (!status) throw createUnauthorizedError();
  return status;
}
