import { endpoints } from '@bendline/core/api/endpoints';
import * as blockService from '../services/block.service';
import { defineRoute } from './route';

export const blockRoutes = [
  defineRoute(endpoints.listBlocks, (parts, { viewerId, query }) =>
    blockService.listBlocks(parts, viewerId, query.cursor),
  ),
  defineRoute(endpoints.blockRider, (parts, { viewerId, params }) =>
    blockService.blockRider(parts, viewerId, params.userId),
  ),
  defineRoute(endpoints.unblockRider, (parts, { viewerId, params }) =>
    blockService.unblockRider(parts, viewerId, params.userId),
  ),
];
