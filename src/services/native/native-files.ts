import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Files } from '@/services/services';

const photoDirectory = new Directory(Paths.document, 'photos');
export const exportDirectory = new Directory(Paths.cache, 'exports');
// The Expo modules of these names copy what the member picks into the cache.
const pickerDirectories = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'].map(
  (name) => new Directory(Paths.cache, name)
);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: Files = {
  async savePhoto(name, sourceUri) {
    const file = new File(photoDirectory, name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },
  getPhotoUri: (name) => Promise.resolve(new File(photoDirectory, name).uri),
  createPhotoForm(name) {
    const file = new File(photoDirectory, name);
    const form = new FormData();
    form.append('file', { uri: file.uri, name: file.name, type: 'image/jpeg' });
    return Promise.resolve(form);
  },
  deletePhoto: (name) => Promise.resolve(deleteIfPresent(new File(photoDirectory, name))),
  // A prefetch also decodes an image that is already on disk.
  cacheImage: async (url) => (await Image.getCachePathAsync(url)) !== null || Image.prefetch(url, 'disk'),
  readText: (uri) => new File(uri).text(),
  async deleteAccountFiles(accountId) {
    [new Directory(photoDirectory, accountId), exportDirectory, ...pickerDirectories].forEach(deleteIfPresent);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
