import { randomUUID } from 'node:crypto';
import { bikeInputSchema } from '@bendline/core/schemas/bike';
import { profileInputSchema } from '@bendline/core/schemas/user';
import type { ServerParts } from '@bendline/server/server-parts';
import { updateAccount } from '@bendline/server/services/account.service';
import { createSession } from '@bendline/server/services/auth.service';
import { createBike } from '@bendline/server/services/bike.service';
import { uploadImage } from '@bendline/server/services/image.service';
import { DEMO_GARAGES } from './garages';
import { createAvatarJpeg, createMotorcycleJpeg } from './pictures';
import { DEMO_RIDERS, getDemoEmail } from './riders';

export type SeededRider = Awaited<ReturnType<typeof seedRider>>;

export async function uploadJpeg(parts: ServerParts, ownerId: string, jpeg: Buffer): Promise<string> {
  return (await uploadImage(parts, ownerId, randomUUID(), jpeg)).id;
}

/** Creates the account with its profile, avatar and garage. */
export async function seedRider(parts: ServerParts, rider: (typeof DEMO_RIDERS)[number]) {
  const riderIndex = DEMO_RIDERS.indexOf(rider);
  const { userId } = await createSession(parts, getDemoEmail(rider.handle));
  const avatarImageId = await uploadJpeg(parts, userId, await createAvatarJpeg(riderIndex));
  await updateAccount(parts, userId, profileInputSchema.parse({ ...rider, avatarImageId }));

  const bikes = DEMO_GARAGES[rider.handle].map((bike) => ({ ...bike, id: randomUUID() }));
  for (const [bikeIndex, bike] of bikes.entries()) {
    const firstPictureIndex = riderIndex * 10 + bikeIndex * 3;
    const imageIds = [];
    for (const offset of bikeIndex === 0 ? [0, 5] : [0])
      imageIds.push(
        await uploadJpeg(parts, userId, await createMotorcycleJpeg(bike, firstPictureIndex + offset)),
      );
    await createBike(parts, userId, bikeInputSchema.parse({ ...bike, imageIds, coverImageId: imageIds[0] }));
  }
  return { ...rider, id: userId, bikes };
}
