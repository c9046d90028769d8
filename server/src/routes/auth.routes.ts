import { endpoints } from '@bendline/core/api/endpoints';
import * as authService from '../services/auth.service';
import { definePublicRoute, defineRoute } from './route';

export const authRoutes = [
  definePublicRoute(endpoints.requestSignInCode, (parts, { body, request }) =>
    authService.sendSignInCode(parts, body.email, request.ip ?? 'unknown'),
  ),
  definePublicRoute(endpoints.verifySignInCode, async (parts, { body }) => {
    await authService.consumeSignInCode(parts, body.email, body.code);
    return authService.createSession(parts, body.email);
  }),
  defineRoute(endpoints.deleteSession, (parts, { tokenHash }) => authService.deleteSession(parts, tokenHash)),
];
