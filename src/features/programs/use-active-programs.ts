import { getLocalValueTopic } from '@/database/local-values';
import { listActivePrograms, SELECTED_ADAPTATIONS } from '@/database/repositories/active-programs';
import type { ActiveProgram } from '@/domain/programs/next-session';
import { useStoreQuery } from '@/hooks/use-store-query';

export function useActivePrograms(): ActiveProgram[] | undefined {
  return useStoreQuery({
    key: ['activePrograms'],
    topics: ['enrollment', 'scheduleOverride', 'workoutSession', getLocalValueTopic(SELECTED_ADAPTATIONS)],
    read: listActivePrograms,
  });
}
