import * as z from 'zod';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from '../schemas/auth';
import { accountSchema, profileUpdateSchema } from '../schemas/user';
import type { EndpointTable } from './endpoint';

export const accountEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  requestSignInCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a one-time sign-in code',
    isPublic: true,
    body: codeRequestSchema,
  },
  verifySignInCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    isPublic: true,
    body: codeVerificationSchema,
    response: signInResultSchema,
  },
  deleteSession: { method: 'delete', path: '/auth/session', summary: 'Sign out and revoke the token' },
  getAccountStatus: {
    method: 'get',
    path: '/auth/account-status',
    summary: "Check with a sign-in's statusToken whether its account is deleted",
    response: z.object({ isDeleted: z.boolean() }),
  },
  getAccount: { method: 'get', path: '/me', summary: 'Get the signed-in rider', response: accountSchema },
  updateAccount: {
    method: 'patch',
    path: '/me',
    summary: 'Set up or edit the profile',
    body: profileUpdateSchema,
    response: accountSchema,
  },
  deleteAccount: { method: 'delete', path: '/me', summary: 'Delete the account and all its data' },
} as const satisfies EndpointTable;
