import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../app-shell/runtime-context';
import type { LocalPhoto } from './finished-ride';
import { rideQueryKeys } from './ride-query-keys';

const NO_PHOTOS: (LocalPhoto & { url: string })[] = [];

/** Adds the URI of each photo's file. Empty until the first URIs are resolved. */
export function useLocalPhotos(photos: readonly LocalPhoto[]) {
  const { files } = useServices();
  const { data = NO_PHOTOS } = useQuery({
    queryKey: rideQueryKeys.localPhotos(photos.map((photo) => photo.id)),
    queryFn: () =>
      Promise.all(photos.map(async (photo) => ({ ...photo, url: await files.getFileUri(photo.fileName) }))),
    placeholderData: keepPreviousData,
  });
  return data;
}
