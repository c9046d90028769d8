import * as z from 'zod';
import { activitySchema } from '../schemas/activity';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
  userIdParamsSchema,
} from '../schemas/common';
import { reportInputSchema } from '../schemas/report';
import {
  profileSchema,
  riderListItemSchema,
  riderSearchQuerySchema,
  riderSummarySchema,
} from '../schemas/user';
import type { EndpointTable } from './endpoint';

const riderPageSchema = createPageSchema(riderListItemSchema);

export const riderEndpoints = {
  searchRiders: {
    method: 'get',
    path: '/users',
    summary: 'Search riders, or list suggested riders when q is omitted',
    query: riderSearchQuerySchema,
    response: riderPageSchema,
  },
  getProfile: {
    method: 'get',
    path: '/users/:id',
    summary: "Get a rider's profile",
    params: idParamsSchema,
    response: profileSchema,
  },
  listFollowers: {
    method: 'get',
    path: '/users/:id/followers',
    summary: "List a rider's followers",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: riderPageSchema,
  },
  listFollowing: {
    method: 'get',
    path: '/users/:id/following',
    summary: 'List whom a rider follows',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: riderPageSchema,
  },
  followRider: {
    method: 'put',
    path: '/follows/:userId',
    summary: 'Follow a rider',
    params: userIdParamsSchema,
  },
  unfollowRider: {
    method: 'delete',
    path: '/follows/:userId',
    summary: 'Unfollow a rider',
    params: userIdParamsSchema,
  },
  removeFollower: {
    method: 'delete',
    path: '/followers/:userId',
    summary: 'Remove a follower',
    params: userIdParamsSchema,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'List blocked riders',
    query: pageQuerySchema,
    response: createPageSchema(riderSummarySchema),
  },
  blockRider: {
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Block a rider',
    params: userIdParamsSchema,
  },
  unblockRider: {
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a rider',
    params: userIdParamsSchema,
  },
  listActivity: {
    method: 'get',
    path: '/activity',
    summary: 'List new followers, likes and comments',
    query: pageQuerySchema,
    response: createPageSchema(activitySchema),
  },
  getActivityStatus: {
    method: 'get',
    path: '/activity/status',
    summary: 'Check for unread activity',
    response: z.object({ hasUnread: z.boolean() }),
  },
  markActivityRead: {
    method: 'put',
    path: '/activity/read',
    summary: 'Mark activity as read up to a time',
    body: z.object({ readUntil: timestampSchema }),
  },
  createReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report a post, comment or rider',
    body: reportInputSchema,
    response: z.object({ id: idSchema }),
  },
} as const satisfies EndpointTable;
