import { endpoints } from '@bendline/core/api/endpoints';
import { createReport } from '../services/report.service';
import { defineRoute } from './route';

export const reportRoutes = [
  defineRoute(endpoints.createReport, (parts, { viewerId, body }) => createReport(parts, viewerId, body)),
];
