import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { addProposedEntries } from '@/database/repositories/proposed-entries';
import { formatDateRange } from '@/domain/date-format';
import { formatCount } from '@/domain/numbers';
import type { PlanEntry } from '@/domain/records';
import { useLocalValue } from '@/hooks/use-local-value';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useWrite } from '@/hooks/use-write';
import { GeneratedWeek } from './generated-week';
import { PLANNER_PREFERENCES } from './planner-preferences';
import { PreviewSkeleton } from './preview-skeleton';
import { RepeatedWeek } from './repeated-week';
import { useWeekData, type WeekData } from './use-week-data';

/** Previews meals for the selected week: generated ones, or with `?mode=repeat` those of the week before. */
export function PlanWeekScreen() {
  const isRepeat = useLocalSearchParams<{ mode?: string }>().mode === 'repeat';
  const write = useWrite();
  const { week } = useSelectedWeek();
  const preferences = useLocalValue(PLANNER_PREFERENCES);
  const currentData = useWeekData(week);
  // The saved entries leave no free cell, which would empty the preview during the closing animation.
  const [acceptedData, setAcceptedData] = useState<WeekData>();
  const data = acceptedData ?? currentData;

  async function acceptEntries(entries: PlanEntry[]): Promise<void> {
    const isSaved = await write((writer) => addProposedEntries(writer, week, entries), {
      undoMessage: `${formatCount(entries.length, 'meal')} added to your plan`,
    });
    if (!isSaved) return;
    setAcceptedData(data);
    navigateBack();
  }

  function renderPreview() {
    if (!data || !preferences) return <PreviewSkeleton />;
    if (isRepeat) return <RepeatedWeek data={data} onAccept={acceptEntries} />;
    return <GeneratedWeek week={week} data={data} initialPreferences={preferences} onAccept={acceptEntries} />;
  }

  return (
    <StackScreen title={isRepeat ? 'Repeat last week' : 'Plan my week'} subtitle={formatDateRange(week)}>
      {renderPreview()}
    </StackScreen>
  );
}
