import type { Bike } from '@bendline/core/schemas/bike';
import type { StoredImage } from '@bendline/core/schemas/image';

export function findCoverImage(bike: Bike): StoredImage | undefined {
  return bike.images.find((image) => image.id === bike.coverImageId) ?? bike.images[0];
}
