import { useViewerId } from '../auth/session-context';
import { getBikeName } from '../garage/bike-name';
import { useBikes } from '../garage/use-bikes';

/** Undefined unless `bikeId` is a bike in the viewer's garage. */
export function useBikeName(bikeId: string | null | undefined): string | undefined {
  const bike = useBikes(useViewerId()).data?.find(({ id }) => id === bikeId);
  return bike && getBikeName(bike);
}
