import type { Bike, BikeInput } from '@bendline/core/schemas/bike';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useRuntime } from '../../app-shell/runtime-context';
import { useViewerId } from '../auth/session-context';
import { invalidatePosts } from '../feed/post-cache';
import { setDefaultBike } from '../settings/settings-store';
import { upsertCachedBike } from './bike-cache';
import { useBikes } from './use-bikes';

type BikeFields = Omit<BikeInput, 'id'>;

/** The returned function updates `existingBike`, or else creates a bike. A first bike becomes the default. */
export function useSaveBike(existingBike?: Bike): (fields: BikeFields) => Promise<Bike> {
  const { api, queryClient } = useRuntime();
  const isGarageEmpty = useBikes(useViewerId()).data?.length === 0;
  const [id] = useState(() => existingBike?.id ?? randomUUID());
  const createAttemptCount = useRef(0);

  const updateBike = (fields: BikeFields) => api.updateBike({ params: { id }, body: fields });

  async function createBike(fields: BikeFields) {
    createAttemptCount.current += 1;
    const bike = await api.createBike({ body: { id, ...fields } });
    // After a lost reply the server returns the first attempt's bike, without the edits made since.
    return createAttemptCount.current > 1 ? updateBike(fields) : bike;
  }

  return useMutation({
    mutationFn: (fields: BikeFields) => (existingBike ? updateBike(fields) : createBike(fields)),
    onSuccess(bike) {
      if (isGarageEmpty) setDefaultBike(bike.ownerId, bike.id);
      upsertCachedBike(queryClient, bike);
      if (existingBike) invalidatePosts(queryClient);
    },
  }).mutateAsync;
}
