import { useState } from 'react';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { OfflineNotice } from '@/components/offline-notice';
import { Sheet } from '@/components/sheets/sheet';
import { ListSkeleton } from '@/components/skeleton';
import type { LowEffortDay } from '@/domain/today/low-effort-day';
import { useRecipes } from '@/features/recipes/use-recipes';
import { DisplacedDinnerRow, QuickDinnerRow, ShortWorkoutRow, type SwitchProps } from './proposal-rows';
import { useLowEffortDay } from './use-low-effort-day';

// A short workout's part id is that of its enrollment.
const DINNER_PART_ID = 'dinner';
const MOVE_PART_ID = 'move';

type Props = { onAccept: (selectedParts: LowEffortDay) => void; onSwap: () => void };

function omitParts({ shortWorkouts, dinner, displacedDinner }: LowEffortDay, partIds: string[]): LowEffortDay {
  const selectedWorkouts = shortWorkouts.filter(({ nextSession }) => !partIds.includes(nextSession.enrollment.id));
  if (partIds.includes(DINNER_PART_ID)) return { shortWorkouts: selectedWorkouts, dinner: null, displacedDinner: null };

  const isMoveOmitted = displacedDinner && partIds.includes(MOVE_PART_ID);
  return {
    shortWorkouts: selectedWorkouts,
    dinner,
    displacedDinner: isMoveOmitted ? { ...displacedDinner, freeCell: null } : displacedDinner,
  };
}

function hasChanges({ shortWorkouts, dinner }: LowEffortDay): boolean {
  return shortWorkouts.length > 0 || dinner !== null;
}

export function MakeItEasierSheet({ onAccept, onSwap }: Props) {
  const proposal = useLowEffortDay();
  const { hasCatalog, refetchCatalog } = useRecipes();
  const [omittedPartIds, setOmittedPartIds] = useState<string[]>([]);
  const hasParts = proposal !== undefined && hasChanges(proposal);

  function getSwitchProps(partId: string): SwitchProps {
    const otherIds = omittedPartIds.filter((id) => id !== partId);
    return {
      isEnabled: !omittedPartIds.includes(partId),
      onToggle: (isEnabled) => setOmittedPartIds(isEnabled ? otherIds : [...otherIds, partId]),
    };
  }

  function renderFooter(day: LowEffortDay) {
    if (!hasChanges(day)) return <Button label="Swap something else" variant="outline" onPress={onSwap} />;
    const selectedParts = omitParts(day, omittedPartIds);
    return (
      <Button label="Lighten today" disabled={!hasChanges(selectedParts)} onPress={() => onAccept(selectedParts)} />
    );
  }

  function renderParts(day: LowEffortDay) {
    if (!hasChanges(day) && !hasCatalog) {
      return (
        <EmptyState
          illustration="offline"
          title={OFFLINE_MESSAGE}
          message="Easier dinners need the recipes, which download once you are online."
        >
          <Button label="Retry" onPress={refetchCatalog} />
        </EmptyState>
      );
    }
    if (!hasChanges(day)) {
      return (
        <EmptyState
          illustration="checkIn"
          title="Today is already light"
          message="There is no shorter workout or easier dinner to offer."
        />
      );
    }
    return (
      <ListCard>
        {day.shortWorkouts.map((workout) => {
          const partId = workout.nextSession.enrollment.id;
          return <ShortWorkoutRow key={partId} {...workout} {...getSwitchProps(partId)} />;
        })}
        {day.dinner && <QuickDinnerRow dinner={day.dinner} {...getSwitchProps(DINNER_PART_ID)} />}
        {day.displacedDinner && !omittedPartIds.includes(DINNER_PART_ID) && (
          <DisplacedDinnerRow {...day.displacedDinner} {...getSwitchProps(MOVE_PART_ID)} />
        )}
      </ListCard>
    );
  }

  return (
    <Sheet
      title="Make it easier"
      subtitle={hasParts ? 'Keep only the parts that help.' : undefined}
      footer={proposal && renderFooter(proposal)}
    >
      {!hasCatalog && hasParts && !proposal.dinner && <OfflineNotice onRetry={refetchCatalog} />}
      {proposal ? renderParts(proposal) : <ListSkeleton rowCount={3} />}
    </Sheet>
  );
}
