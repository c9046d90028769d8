import { endpoints } from '@bendline/core/api/endpoints';
import * as accountService from '../services/account.service';
import { checkHealth } from '../services/health.service';
import { definePublicRoute, defineRoute } from './route';

export const accountRoutes = [
  definePublicRoute(endpoints.getHealth, checkHealth),
  defineRoute(endpoints.getAccount, ({ database }, { viewerId }) =>
    accountService.getAccount(database, viewerId),
  ),
  defineRoute(endpoints.updateAccount, (parts, { viewerId, body }) =>
    accountService.updateAccount(parts, viewerId, body),
  ),
  defineRoute(endpoints.deleteAccount, (parts, { viewerId }) =>
    accountService.deleteAccount(parts, viewerId),
  ),
];
