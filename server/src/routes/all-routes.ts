import { accountRoutes } from './account.routes';
import { authRoutes } from './auth.routes';
import { bikeRoutes } from './bike.routes';
import { imageRoutes } from './image.routes';
import { profileRoutes } from './profile.routes';
import { reportRoutes } from './report.routes';
import { rideRoutes } from './ride.routes';
import type { Route } from './route';
import { socialRoutes } from './social-routes';

export const allRoutes: Route[] = [
  ...socialRoutes,
  ...imageRoutes,
  ...accountRoutes,
  ...authRoutes,
  ...bikeRoutes,
  ...rideRoutes,
  ...profileRoutes,
  ...reportRoutes,
];
