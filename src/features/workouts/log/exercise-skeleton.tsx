import { range } from 'remeda';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

export function ExerciseSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <Card isPadded>
        <SkeletonBlock width="50%" height={24} />
        <SkeletonBlock width="35%" height={16} />
        {range(0, rowCount + 1).map((index) => (
          <SkeletonBlock key={index} height={MIN_TOUCH_SIZE} />
        ))}
      </Card>
    </Skeleton>
  );
}
