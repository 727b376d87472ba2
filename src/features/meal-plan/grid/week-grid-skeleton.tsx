import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { TILE_HEIGHT } from './meal-tile';
import { SlotColumns, SlotHeadings } from './slot-columns';

export function WeekGridSkeleton() {
  return (
    <>
      <SlotHeadings />
      <TabScrollView>
        <Skeleton>
          {range(0, 7).map((dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              <SkeletonBlock width={64} height={18} />
              <SlotColumns renderSlot={() => <SkeletonBlock height={TILE_HEIGHT} />} />
            </View>
          ))}
        </Skeleton>
      </TabScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: 8, paddingBottom: 24 },
});
