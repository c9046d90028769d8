import { endpoints } from '@bendline/core/api/endpoints';
import { readTokenHash } from '../middleware/bearer-token';
import * as authService from '../services/auth.service';
import { consumeCode, sendCode } from '../services/sign-in-code.service';
import { definePublicRoute, defineRoute, type Route } from './route';

/** Authenticated by a status token, so it needs no session. */
const accountStatusRoute: Route = {
  endpoint: endpoints.getAccountStatus,
  async handleRequest(parts, request, response) {
    response.json(await authService.getAccountStatus(parts, readTokenHash(request)));
  },
};

export const authRoutes = [
  definePublicRoute(endpoints.requestSignInCode, (parts, { body, request }) =>
    sendCode(parts, 'signIn', body.email, request.ip),
  ),
  definePublicRoute(endpoints.verifySignInCode, async (parts, { body }) => {
    await consumeCode(parts, 'signIn', body.email, body.code);
    return authService.createSession(parts, body.email);
  }),
  defineRoute(endpoints.deleteSession, (parts, { tokenHash }) => authService.deleteSession(parts, tokenHash)),
  accountStatusRoute,
];
