import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

export function MealCardSkeleton() {
  return (
    <Skeleton>
      <Card isPadded>
        <SkeletonBlock height={120} />
        <SkeletonBlock width="65%" height={24} />
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock height={MIN_TOUCH_SIZE} />
      </Card>
    </Skeleton>
  );
}
