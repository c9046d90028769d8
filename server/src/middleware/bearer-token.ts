import type { Request } from 'express';
import { createUnauthorizedError } from '../api-error';
import { hashText } from '../services/auth.service';

export function readTokenHash(request: Request): Buffer {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return hashText(token);
}
