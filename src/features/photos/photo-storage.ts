import { partition } from 'remeda';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import { createRecordId } from '@/database/record-id';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import type { Transaction } from '@/database/store';
import type { LocalPhoto, PhotoChange } from '@/domain/photos/local-photos';
import type { OwnRecipe } from '@/domain/records';
import type { Files } from '@/services/services';
import { listCurrentPhotos, LOCAL_PHOTOS } from './pending-photos';

async function deletePhotos(
  transaction: Transaction,
  files: Files,
  predicate: (photo: LocalPhoto) => boolean
): Promise<void> {
  const photos = await readLocalValue(transaction.database, LOCAL_PHOTOS);
  const [deletedPhotos, remainingPhotos] = partition(photos, predicate);
  if (deletedPhotos.length === 0) return;
  await saveLocalValue(transaction, LOCAL_PHOTOS, remainingPhotos);
  for (const { fileName } of deletedPhotos) await files.deletePhoto(fileName);
}

/** Saves `recipe`. With a new photo its `imageUrl` is null until the upload has finished. */
export async function saveRecipeWithPhoto(
  writer: RecordWriter,
  files: Files,
  recipe: OwnRecipe,
  change: PhotoChange
): Promise<void> {
  // An upload can finish while the editor is open.
  const { imageUrl } = (await findRecord(writer.database, 'ownRecipe', recipe.id)) ?? recipe;
  await writer.saveRecord('ownRecipe', { ...recipe, imageUrl: change.action === 'keep' ? imageUrl : null });
  if (change.action === 'keep') return;

  const fileName = `${recipe.ownerId}/${createRecordId()}.jpg`;
  if (change.action === 'replace') {
    await files.savePhoto(fileName, change.uri);
    const photo: LocalPhoto = { recipeId: recipe.id, fileName, status: 'queued', replacedUrl: imageUrl };
    await saveLocalValue(writer, LOCAL_PHOTOS, [...(await readLocalValue(writer.database, LOCAL_PHOTOS)), photo]);
  }
  await deletePhotos(writer, files, (photo) => photo.recipeId === recipe.id && photo.fileName !== fileName);
}

/** Runs only at launch, because until then Undo can restore a deleted recipe with its photo. */
export async function deleteUnusedPhotos(transaction: Transaction, files: Files): Promise<void> {
  const currentPhotos = await listCurrentPhotos(transaction.database);
  const usedFileNames = new Set(currentPhotos.map((photo) => photo.fileName));
  await deletePhotos(transaction, files, (photo) => !usedFileNames.has(photo.fileName));
}
