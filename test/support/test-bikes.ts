import { randomUUID } from 'node:crypto';
import type { BikeInput } from '@bendline/core/schemas/bike';
import type { TestRider } from './test-rider';

export function createBikeInput(overrides: Partial<BikeInput> = {}): BikeInput {
  return { id: randomUUID(), make: 'Yamaha', model: 'MT-07', year: 2019, ...overrides };
}

export function createBike(rider: Pick<TestRider, 'api'>, overrides: Partial<BikeInput> = {}) {
  return rider.api.createBike({ body: createBikeInput(overrides) });
}
