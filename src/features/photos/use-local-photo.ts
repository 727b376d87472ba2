import type { Recipe } from '@/api/generated/schema';
import { getLocalValueTopic, readLocalValue } from '@/database/local-values';
import { isPhotoOf, type LocalPhoto } from '@/domain/photos/local-photos';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useServices } from '@/services/services-context';
import { LOCAL_PHOTOS } from './pending-photos';

/** Returns the photo of `recipe` if it was picked on this phone. All callers share one query. */
export function useLocalPhoto(recipe: Recipe | null): (LocalPhoto & { uri: string }) | undefined {
  const { files } = useServices();
  const photos = useStoreQuery({
    key: ['localPhotos'],
    topics: [getLocalValueTopic(LOCAL_PHOTOS)],
    read: async (database) => {
      const storedPhotos = await readLocalValue(database, LOCAL_PHOTOS);
      return Promise.all(
        storedPhotos.map(async (photo) => ({ ...photo, uri: await files.getPhotoUri(photo.fileName) }))
      );
    },
  });
  return recipe ? photos?.find((photo) => isPhotoOf(photo, recipe)) : undefined;
}
