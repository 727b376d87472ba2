import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { navigateBack } from '@/components/screens/navigate-back';
import { ListSkeleton, SkeletonBlock } from '@/components/skeleton';
import { GUTTER } from '@/constants/layout';
import { useCoverHeight } from './use-cover-height';

export function RecipeDetailSkeleton() {
  const insets = useSafeAreaInsets();
  const coverHeight = useCoverHeight();
  return (
    <View style={styles.screen}>
      <SkeletonBlock height={coverHeight} style={styles.cover} />
      <View style={styles.content}>
        <SkeletonBlock width="60%" height={34} />
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock height={76} />
        <ListSkeleton rowCount={4} />
      </View>
      <Button
        label="Back"
        icon={ChevronLeft}
        isIconOnly
        variant="outline"
        size="small"
        onPress={navigateBack}
        style={[styles.back, { top: insets.top + 8 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  cover: { borderRadius: 0 },
  content: { gap: 12, padding: GUTTER },
  back: { position: 'absolute', left: 16 },
});
