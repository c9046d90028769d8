import { createLandscapeJpeg, createMotorcycleJpeg } from '../../dev/demo/pictures';
import { createBike } from './test-bikes';
import { uploadImage } from './test-images';
import type { TestRider } from './test-rider';

/** Adds a bike with photos, which it returns, and a bike without. */
export async function createShowcaseGarage(rider: TestRider) {
  const cover = await uploadImage(rider, await createMotorcycleJpeg({ type: 'naked', color: '#dc2626' }));
  const landscape = await uploadImage(rider, await createLandscapeJpeg(1));
  const bike = await createBike(rider, {
    nickname: 'Rossa',
    make: 'Ducati',
    model: 'Monster',
    engineCc: 821,
    imageIds: [cover.id, landscape.id],
  });
  await createBike(rider, { make: 'Triumph', model: 'Speed Twin', year: 2022, engineCc: 1200 });
  return bike;
}
