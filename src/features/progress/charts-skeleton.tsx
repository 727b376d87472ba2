import { StyleSheet } from 'react-native';
import { range } from 'remeda';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';

export function ChartsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {range(0, 2).map((index) => (
        <Card key={index} isPadded>
          <SkeletonBlock width={90} height={12} />
          <SkeletonBlock width={160} height={24} />
          <SkeletonBlock height={152} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12 },
});
