import { accountEndpoints } from './account.endpoints';
import { bikeEndpoints } from './bike.endpoints';
import { imageEndpoints } from './image.endpoints';
import { postEndpoints } from './post.endpoints';
import { rideEndpoints } from './ride.endpoints';
import { riderEndpoints } from './rider.endpoints';

/** The single source of request validation, the typed client and the OpenAPI document. */
export const endpoints = {
  ...accountEndpoints,
  ...imageEndpoints,
  ...bikeEndpoints,
  ...rideEndpoints,
  ...postEndpoints,
  ...riderEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
