import { endpoints } from '@bendline/core/api/endpoints';
import * as activityService from '../services/activity.service';
import { defineRoute } from './route';

export const activityRoutes = [
  defineRoute(endpoints.listActivity, (parts, { viewerId, query }) =>
    activityService.listActivity(parts, viewerId, query.cursor),
  ),
  defineRoute(endpoints.getActivityStatus, (parts, { viewerId }) =>
    activityService.getActivityStatus(parts, viewerId),
  ),
  defineRoute(endpoints.markActivityRead, (parts, { viewerId, body }) =>
    activityService.markActivityRead(parts, viewerId, body.readUntil),
  ),
];
