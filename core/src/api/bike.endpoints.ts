import { bikeInputSchema, bikeOrderSchema, bikeSchema, bikeUpdateSchema } from '../schemas/bike';
import { createPageSchema, idParamsSchema } from '../schemas/common';
import type { EndpointTable } from './endpoint';

export const bikeEndpoints = {
  listBikes: {
    method: 'get',
    path: '/users/:id/bikes',
    summary: "List a rider's whole garage in their order",
    params: idParamsSchema,
    response: createPageSchema(bikeSchema),
  },
  createBike: {
    method: 'post',
    path: '/bikes',
    summary: 'Add a bike',
    body: bikeInputSchema,
    response: bikeSchema,
  },
  reorderBikes: {
    method: 'put',
    path: '/bikes/order',
    summary: 'Set the order of the garage',
    body: bikeOrderSchema,
  },
  updateBike: {
    method: 'patch',
    path: '/bikes/:id',
    summary: 'Edit a bike',
    params: idParamsSchema,
    body: bikeUpdateSchema,
    response: bikeSchema,
  },
  deleteBike: {
    method: 'delete',
    path: '/bikes/:id',
    summary: 'Delete a bike and keep its rides',
    params: idParamsSchema,
  },
} as const satisfies EndpointTable;
