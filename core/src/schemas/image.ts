import * as z from 'zod';
import { idSchema } from './common';

export const imageSizeSchema = z.enum(['thumbnail', 'card', 'full'], 'Size must be thumbnail, card or full.');
export type ImageSize = z.infer<typeof imageSizeSchema>;

export const imageSchema = z.object({ id: idSchema, url: z.string(), width: z.int(), height: z.int() });
export type StoredImage = z.infer<typeof imageSchema>;
