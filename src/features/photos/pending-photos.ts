import * as z from 'zod/v3';
import type { Database } from '@/database/database';
import { readLocalValue, type LocalValue } from '@/database/local-values';
import { findRecords } from '@/database/record-tables';
import { isPhotoOf, localPhotoSchema, type LocalPhoto } from '@/domain/photos/local-photos';

/** Holds at most one photo per recipe. */
export const LOCAL_PHOTOS: LocalValue<LocalPhoto[]> = {
  key: 'localPhotos',
  schema: z.array(localPhotoSchema),
  defaultValue: [],
};

/** Returns the local photos that a recipe still shows. */
export async function listCurrentPhotos(database: Database): Promise<LocalPhoto[]> {
  const photos = await readLocalValue(database, LOCAL_PHOTOS);
  const recipeIds = photos.map((photo) => photo.recipeId);
  const recipes = await findRecords(database, 'ownRecipe', recipeIds);
  return photos.filter((photo) => recipes.some((recipe) => isPhotoOf(photo, recipe)));
}

/** Counts the photos that exist only on this phone. */
export async function countPendingPhotos(database: Database): Promise<number> {
  const photos = await listCurrentPhotos(database);
  return photos.filter((photo) => photo.status !== 'uploaded').length;
}
