import type { Files } from '@/services/services';

const CACHE_NAME = 'preview.photos';

async function readPhoto(name: string): Promise<Blob> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`photo ${name} is not stored`);
  return response.blob();
}

/** The Cache API stands in for the document directory. */
export const browserFiles: Files = {
  async savePhoto(name, sourceUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${name}`, await fetch(sourceUri));
  },
  getPhotoUri: async (name) => URL.createObjectURL(await readPhoto(name)),
  async createPhotoForm(name) {
    const form = new FormData();
    form.append('file', await readPhoto(name), name);
    return form;
  },
  async deletePhoto(name) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${name}`);
  },
  // The preview leaves images to the browser's HTTP cache.
  cacheImage: () => Promise.resolve(false),
  readText: async (uri) => (await fetch(uri)).text(),
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
