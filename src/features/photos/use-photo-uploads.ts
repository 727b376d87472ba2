import { router } from 'expo-router';
import { useEffect } from 'react';
import { describePhotoRejection } from '@/domain/photos/local-photos';
import { useAccount } from '@/hooks/use-account';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';
import { deleteUnusedPhotos } from './photo-storage';
import { startPhotoUploads } from './photo-uploads';

export function usePhotoUploads(): void {
  const { store, apiClient, syncEngine } = useAccount();
  const { files } = useServices();
  const showToast = useToast();

  useEffect(() => {
    function showRejection(recipeId: string, errorCode: string): void {
      showToast({
        message: `A recipe photo stays on this phone only. ${describePhotoRejection(errorCode)}`,
        action: { label: 'View', onPress: () => router.push({ pathname: '/recipe-editor', params: { id: recipeId } }) },
      });
    }

    void store.runTransaction((transaction) => deleteUnusedPhotos(transaction, files));
    return startPhotoUploads({ store, apiClient, syncEngine, files, onRejected: showRejection });
  }, [store, apiClient, syncEngine, files, showToast]);
}
