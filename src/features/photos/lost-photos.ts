import type { ApiClient } from '@/api/client';
import { isPhotoStored, uploadPhoto } from '@/api/media';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import type { Store } from '@/database/store';
import type { Files } from '@/services/services';
import { IS_PHOTO_CHECK_PENDING } from '@/sync/sync-values';
import { listCurrentPhotos } from './pending-photos';

/**
 * Uploads the photos that the server lost in a restore, and resolves to whether none is left to retry. A photo's URL is
 * a hash of its content, so its recipe needs no change.
 */
export async function uploadLostPhotos(store: Store, apiClient: ApiClient, files: Files): Promise<boolean> {
  if (!(await readLocalValue(store.database, IS_PHOTO_CHECK_PENDING))) return true;
  try {
    for (const photo of await listCurrentPhotos(store.database)) {
      if (photo.status === 'uploaded' && !(await isPhotoStored(apiClient, photo.url))) {
        await uploadPhoto(apiClient, await files.createPhotoForm(photo.fileName));
      }
    }
  } catch {
    return false;
  }
  await store.runTransaction((transaction) => saveLocalValue(transaction, IS_PHOTO_CHECK_PENDING, false));
  return true;
}
