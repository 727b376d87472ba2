import type { ApiClient } from '@/api/client';
import { uploadPhoto, type UploadResult } from '@/api/media';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import { findRecord } from '@/database/record-tables';
import { writeRecords, type RecordWriter } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { isPhotoOf, type LocalPhoto } from '@/domain/photos/local-photos';
import type { Files } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';
import { calculateBackoffMs } from '@/sync/backoff';
import type { SyncEngine } from '@/sync/sync-engine';
import { uploadLostPhotos } from './lost-photos';
import { listCurrentPhotos, LOCAL_PHOTOS } from './pending-photos';

type QueuedPhoto = Extract<LocalPhoto, { status: 'queued' }>;

type UploadOptions = {
  store: Store;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
  files: Files;
  onRejected: (recipeId: string, errorCode: string) => void;
};

/** Ignores the result if the photo was removed or replaced, or its recipe deleted, during the upload. */
async function saveUploadResult(writer: RecordWriter, photo: QueuedPhoto, result: UploadResult): Promise<void> {
  const photos = await readLocalValue(writer.database, LOCAL_PHOTOS);
  const otherPhotos = photos.filter(({ fileName }) => fileName !== photo.fileName);
  const recipe = await findRecord(writer.database, 'ownRecipe', photo.recipeId);
  if (otherPhotos.length === photos.length || !recipe || !isPhotoOf(photo, recipe)) return;

  await saveLocalValue(writer, LOCAL_PHOTOS, [...otherPhotos, { ...photo, ...result }]);
  if (result.status === 'uploaded') await writer.updateRecord('ownRecipe', recipe.id, { imageUrl: result.url });
}

async function uploadQueuedPhoto(options: UploadOptions, photo: QueuedPhoto): Promise<boolean> {
  const { store, apiClient, syncEngine, files, onRejected } = options;
  const result = await uploadPhoto(apiClient, await files.createPhotoForm(photo.fileName));
  // Setting imageUrl on a stale copy of the recipe would overwrite another phone's edit or deletion.
  if (result.status === 'uploaded' && !(await syncEngine.syncNow())) return false;

  await writeRecords(store, (writer) => saveUploadResult(writer, photo, result));
  if (result.status === 'rejected') onRejected(photo.recipeId, result.errorCode);
  return true;
}

/** Resolves to whether no photo is left to retry. An error with one photo does not stop the next. */
export async function uploadQueuedPhotos(options: UploadOptions): Promise<boolean> {
  const outcomes: boolean[] = [];
  for (const photo of await listCurrentPhotos(options.store.database)) {
    if (photo.status === 'queued') outcomes.push(await uploadQueuedPhoto(options, photo).catch(() => false));
  }
  outcomes.push(await uploadLostPhotos(options.store, options.apiClient, options.files));
  return outcomes.every(Boolean);
}

/** Uploads after each complete sync, and with backoff after an error, until the result is called. */
export function startPhotoUploads(options: UploadOptions): () => void {
  const enqueueTask = createTaskQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function runUploads(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStopped) return;
    failureCount = (await uploadQueuedPhotos(options)) ? 0 : failureCount + 1;
    if (failureCount > 0 && !isStopped) retryTimer = setTimeout(uploadWhenSynced, calculateBackoffMs(failureCount));
  }

  function uploadWhenSynced(): void {
    if (options.syncEngine.getState().status === 'idle') void enqueueTask(runUploads);
  }

  const unsubscribe = options.syncEngine.subscribe(uploadWhenSynced);
  uploadWhenSynced();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
