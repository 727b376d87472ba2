import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ErrorMessage } from '@/components/form/error-message';
import { NoticeCard } from '@/components/notice-card';
import { describePhotoRejection, type PhotoChange } from '@/domain/photos/local-photos';
import type { OwnRecipe } from '@/domain/records';
import { pickPhoto } from '@/features/photos/pick-photo';
import { RecipeImage, selectPlaceholder } from '@/features/photos/recipe-image';
import { useLocalPhoto } from '@/features/photos/use-local-photo';

type Props = { recipe: OwnRecipe; value: PhotoChange; onChange: (change: PhotoChange) => void };

export function PhotoField({ recipe, value, onChange }: Props) {
  const localPhoto = useLocalPhoto(recipe);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isKept = value.action === 'keep';
  const hasPhoto = isKept ? Boolean(localPhoto ?? recipe.imageUrl) : value.action === 'replace';

  async function replacePhoto(): Promise<void> {
    setErrorMessage(undefined);
    const uri = await pickPhoto().catch(() => setErrorMessage('That photo did not open. Try another one.'));
    if (uri) onChange({ action: 'replace', uri });
  }

  return (
    <View style={styles.field}>
      <Card style={styles.frame}>
        {isKept ? (
          <RecipeImage recipe={recipe} style={StyleSheet.absoluteFill} />
        ) : (
          <Image
            source={value.action === 'replace' ? value.uri : selectPlaceholder(recipe)}
            alt=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon={ImagePlus}
          variant="outline"
          size="small"
          onPress={replacePhoto}
        />
        {hasPhoto && (
          <Button
            label="Remove photo"
            icon={Trash}
            isIconOnly
            variant="outline"
            size="small"
            onPress={() => onChange({ action: 'remove' })}
          />
        )}
      </Card>
      <ErrorMessage message={errorMessage} />
      {isKept && localPhoto?.status === 'rejected' && (
        <NoticeCard
          icon={CloudOff}
          title="This photo is on this phone only"
          message={describePhotoRejection(localPhoto.errorCode)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: {
    aspectRatio: 1.9,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 10,
  },
});
