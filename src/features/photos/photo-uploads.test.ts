import axios from 'axios';
import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import type { PhotoChange } from '@/domain/photos/local-photos';
import { createSyncEngine } from '@/sync/sync-engine';
import { createRecipe } from '@test/factories/meals';
import { createFakeServices } from '@test/fakes/fake-services';
import { createStore, saveRecords } from '@test/sqlite';
import { countPendingPhotos } from './pending-photos';
import { deleteUnusedPhotos, saveRecipeWithPhoto } from './photo-storage';
import { uploadQueuedPhotos } from './photo-uploads';

const UPLOADED_URL = '/media/photos/new.webp';
const UPLOAD_RESPONSE = { data: { url: UPLOADED_URL } };
const NEW_PHOTO: PhotoChange = { action: 'replace', uri: 'file:///cache/photo.jpg' };
const recipe = { ...createRecipe({ imageUrl: '/media/photos/old.webp' }), ownerId: 'account' };

const { files } = createFakeServices();
const sendUpload = jest.fn();
const syncNow = jest.fn();
const onRejected = jest.fn();
let store: Store;

function saveRecipe(change: PhotoChange) {
  return writeRecords(store, (writer) => saveRecipeWithPhoto(writer, files, recipe, change));
}

function deleteRecipe() {
  return writeRecords(store, (writer) => writer.deleteRecords('ownRecipe', [recipe.id]));
}

function uploadPhotos() {
  const syncEngine = { ...createSyncEngine(store, jest.fn()), syncNow };
  return uploadQueuedPhotos({ store, files, syncEngine, onRejected, apiClient: axios.create({ adapter: sendUpload }) });
}

function createHttpError(status: number, code?: string) {
  return { isAxiosError: true, response: { status, data: { code } } };
}

async function readImageUrl() {
  return (await findRecord(store.database, 'ownRecipe', recipe.id))?.imageUrl;
}

beforeEach(async () => {
  jest.clearAllMocks();
  sendUpload.mockResolvedValue(UPLOAD_RESPONSE);
  syncNow.mockResolvedValue(true);
  store = await createStore();
  await saveRecipe(NEW_PHOTO);
});

it('sets imageUrl after the upload', async () => {
  await uploadPhotos();

  expect(await readImageUrl()).toBe(UPLOADED_URL);
});

it('keeps the photo pending after a server error', async () => {
  sendUpload.mockRejectedValueOnce(createHttpError(503));

  expect(await uploadPhotos()).toBe(false);
  expect(await countPendingPhotos(store.database)).toBe(1);
});

it.each([
  [413, 'image_too_large'],
  [422, 'invalid_image'],
])('reports a %d once and does not retry it', async (status, code) => {
  sendUpload.mockRejectedValueOnce(createHttpError(status, code));

  await uploadPhotos();
  await uploadPhotos();

  expect(sendUpload).toHaveBeenCalledTimes(1);
  expect(onRejected.mock.calls).toEqual([[recipe.id, code]]);
});

it.each<PhotoChange>([{ action: 'remove' }, NEW_PHOTO])('ignores an upload that overlaps a $action', async (change) => {
  sendUpload.mockImplementationOnce(() => saveRecipe(change).then(() => UPLOAD_RESPONSE));

  await uploadPhotos();

  expect(await readImageUrl()).toBeNull();
});

it('keeps an upload that finished while the editor was open', async () => {
  await uploadPhotos();

  await saveRecipe({ action: 'keep' });

  expect(await readImageUrl()).toBe(UPLOADED_URL);
});

it('does not revive a recipe that another phone deleted', async () => {
  syncNow.mockImplementationOnce(() => deleteRecipe().then(() => true));

  await uploadPhotos();

  expect(await readImageUrl()).toBeUndefined();
});

it('keeps a photo that another phone chose later', async () => {
  await saveRecords(store, 'ownRecipe', [{ ...recipe, imageUrl: '/media/photos/other.webp' }]);

  await uploadPhotos();

  expect(await readImageUrl()).toBe('/media/photos/other.webp');
});

it('replaces the previous photo after a stale phone wrote it back', async () => {
  await saveRecords(store, 'ownRecipe', [recipe]);

  await uploadPhotos();

  expect(await readImageUrl()).toBe(UPLOADED_URL);
});

it('uploads the photo of a recipe whose deletion was undone', async () => {
  const undoDeletion = await deleteRecipe();
  await uploadPhotos();
  await writeRecords(store, undoDeletion);

  await uploadPhotos();

  expect(await readImageUrl()).toBe(UPLOADED_URL);
});

it('stores a photo in the directory of its account', () => {
  expect(files.savePhoto.mock.lastCall[0]).toMatch(/^account\//);
});

it('deletes the file of a replaced photo', async () => {
  const [firstFileName] = files.savePhoto.mock.lastCall;

  await saveRecipe(NEW_PHOTO);

  expect(files.deletePhoto.mock.calls).toEqual([[firstFileName]]);
});

it('deletes the file of a deleted recipe at launch', async () => {
  await deleteRecipe();

  await store.runTransaction((transaction) => deleteUnusedPhotos(transaction, files));

  expect(files.deletePhoto).toHaveBeenCalledTimes(1);
});
