import { accountRoutes } from './account.routes';
import { activityRoutes } from './activity.routes';
import { authRoutes } from './auth.routes';
import { bikeRoutes } from './bike.routes';
import { blockRoutes } from './block.routes';
import { followRoutes } from './follow.routes';
import { imageRoutes } from './image.routes';
import { postRoutes } from './post.routes';
import { profileRoutes } from './profile.routes';
import { reactionRoutes } from './reaction.routes';
import { reportRoutes } from './report.routes';
import { rideRoutes } from './ride.routes';
import type { Route } from './route';

// Express tries routes in order, so the most requested come first.
export const allRoutes: Route[] = [
  ...postRoutes,
  ...imageRoutes,
  ...reactionRoutes,
  ...followRoutes,
  ...blockRoutes,
  ...activityRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...bikeRoutes,
  ...rideRoutes,
  ...profileRoutes,
  ...reportRoutes,
];
