import * as z from 'zod/v3';
import type { Recipe } from '@/api/generated/schema';

const fileFields = { recipeId: z.string(), fileName: z.string() };
// The recipe's image when the photo was picked, which an edit on a stale phone can write back.
const replacedUrl = z.string().nullable();

export const localPhotoSchema = z.discriminatedUnion('status', [
  z.object({ ...fileFields, status: z.literal('queued'), replacedUrl }),
  z.object({ ...fileFields, status: z.literal('rejected'), replacedUrl, errorCode: z.string() }),
  z.object({ ...fileFields, status: z.literal('uploaded'), url: z.string() }),
]);

/** A photo that was picked on this phone. Its file stays after the upload, so that it also shows offline. */
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export type PhotoChange = { action: 'keep' } | { action: 'remove' } | { action: 'replace'; uri: string };

/** False once `recipe` has another picture, or has lost the uploaded one. */
export function isPhotoOf(photo: LocalPhoto, recipe: Pick<Recipe, 'id' | 'imageUrl'>): boolean {
  if (photo.recipeId !== recipe.id) return false;
  if (photo.status === 'uploaded') return recipe.imageUrl === photo.url;
  return recipe.imageUrl === null || recipe.imageUrl === photo.replacedUrl;
}

export function describePhotoRejection(errorCode: string): string {
  if (errorCode === 'too_many_images') return 'Your account has no room for more photos.';
  return errorCode === 'invalid_image' ? 'It could not be read.' : 'It is too large.';
}
