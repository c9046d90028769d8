import { authRoutes } from './auth.routes';
import type { Route } from './route';
import { socialRoutes } from './social-routes';

export const allRoutes: Route[] = [...socialRoutes, ...authRoutes];
