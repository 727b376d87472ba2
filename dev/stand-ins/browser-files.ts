import type { Files } from '@/services/services';

/** `path` is an account id, or the name of a photo, which starts with one. */
function getCacheName(path: string): string {
  return `preview.photos.${path.split('/')[0]}`;
}

async function readPhoto(name: string): Promise<Blob> {
  const response = await caches.match(`/${name}`, { cacheName: getCacheName(name) });
  if (!response) throw new Error(`photo ${name} is not stored`);
  return response.blob();
}

/** The Cache API stands in for the document directory. */
export const browserFiles: Files = {
  async savePhoto(name, sourceUri) {
    const cache = await caches.open(getCacheName(name));
    await cache.put(`/${name}`, await fetch(sourceUri));
  },
  getPhotoUri: async (name) => URL.createObjectURL(await readPhoto(name)),
  async createPhotoForm(name) {
    const form = new FormData();
    form.append('file', await readPhoto(name), name);
    return form;
  },
  async deletePhoto(name) {
    const cache = await caches.open(getCacheName(name));
    await cache.delete(`/${name}`);
  },
  // The preview leaves images to the browser's HTTP cache.
  cacheImage: () => Promise.resolve(false),
  readText: async (uri) => (await fetch(uri)).text(),
  async deleteAccountFiles(accountId) {
    await caches.delete(getCacheName(accountId));
  },
};
