import { profileInputSchema, type Account } from '@bendline/core/schemas/user';
import type * as z from 'zod';
import { createIntegerTextSchema } from '../../components/form/integer-text';

export const profileFormSchema = profileInputSchema.omit({ avatarImageId: true }).extend({
  ridingSince: createIntegerTextSchema({ label: 'Riding since', example: 2012 }).pipe(
    profileInputSchema.shape.ridingSince.unwrap(),
  ),
});

export function createProfileFormValues(account?: Account): z.input<typeof profileFormSchema> {
  return {
    displayName: account?.displayName ?? '',
    handle: account?.handle ?? '',
    bio: account?.bio ?? '',
    homeRegion: account?.homeRegion ?? '',
    ridingSince: String(account?.ridingSince ?? ''),
  };
}
