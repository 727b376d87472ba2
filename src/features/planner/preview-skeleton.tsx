import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';

export function PreviewSkeleton() {
  return (
    <StackScrollView>
      <Skeleton style={styles.skeleton}>
        <BlockRow blockCount={4} height={40} />
        <BlockRow blockCount={7} height={40} />
        <BlockRow blockCount={1} height={44} />
        <BlockRow blockCount={1} height={60} />
        <SkeletonBlock width={90} height={24} />
        <BlockRow blockCount={2} height={245} />
      </Skeleton>
    </StackScrollView>
  );
}

function BlockRow({ blockCount, height }: { blockCount: number; height: number }) {
  return (
    <View style={styles.row}>
      {range(0, blockCount).map((index) => (
        <SkeletonBlock key={index} height={height} style={styles.block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 22 },
  row: { flexDirection: 'row', gap: 8 },
  block: { flex: 1 },
});
