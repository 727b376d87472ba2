import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';

export function TodaySkeleton() {
  return (
    <>
      <MealCardSkeleton />
      <CompactCardSkeleton />
      <CompactCardSkeleton />
    </>
  );
}

export function MealCardSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock style={styles.cover} />
        <View style={styles.details}>
          <SkeletonBlock width="65%" height={24} />
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} style={styles.actions} />
        </View>
      </Card>
    </Skeleton>
  );
}

function CompactCardSkeleton() {
  return (
    <Card isPadded aria-hidden>
      <View style={styles.header}>
        <SkeletonBlock width={52} height={52} />
        <SkeletonBlock width="50%" height={24} />
      </View>
      <SkeletonBlock height={MIN_TOUCH_SIZE} style={styles.actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3, borderRadius: 0 },
  details: { gap: 14, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  actions: { borderRadius: RADIUS.full },
});
