import { activityRoutes } from './activity.routes';
import { blockRoutes } from './block.routes';
import { followRoutes } from './follow.routes';
import { postRoutes } from './post.routes';
import { reactionRoutes } from './reaction.routes';
import type { Route } from './route';

export const socialRoutes: Route[] = [
  ...postRoutes,
  ...reactionRoutes,
  ...followRoutes,
  ...blockRoutes,
  ...activityRoutes,
];
