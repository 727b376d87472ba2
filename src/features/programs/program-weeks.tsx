import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Program, ProgramDay } from '@/api/generated/schema';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { countCompletedDays, isSameDayRef } from '@/domain/programs/enrollments';
import type { NextSession } from '@/domain/programs/next-session';
import { formatVersionSummary } from '@/domain/programs/program-format';
import { buildWorkoutVersion, getDefaultAdaptation, hasNoEquipmentVersion } from '@/domain/programs/workout-versions';
import type { Enrollment } from '@/domain/records';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { useProfile } from '@/hooks/use-profile';
import { ProgramDaySheet } from './program-day-sheet';

type Props = { program: Program; enrollment: Enrollment | null; nextSession: NextSession | undefined };

export function ProgramWeeks({ program, enrollment, nextSession }: Props) {
  const { gymAccess } = useProfile();
  const [selectedWeek, setSelectedWeek] = useState<number | null>(null);
  const week = selectedWeek ?? enrollment?.currentWeek ?? 1;
  const completedDays = program.days.slice(0, enrollment ? countCompletedDays(enrollment) : 0);
  const weekDays = program.days.filter((day) => day.week === week);
  const pager = (
    <View style={styles.pager}>
      <Button
        label="Previous week"
        icon={ChevronLeft}
        isIconOnly
        variant="outline"
        size="small"
        disabled={week === 1}
        onPress={() => setSelectedWeek(week - 1)}
      />
      <Button
        label="Next week"
        icon={ChevronRight}
        isIconOnly
        variant="outline"
        size="small"
        disabled={week === program.weeks}
        onPress={() => setSelectedWeek(week + 1)}
      />
    </View>
  );

  return (
    <Section title={`Week ${week}`} trailing={pager}>
      <ListCard>
        {weekDays.map((day) => (
          <ProgramDayRow key={day.day} day={day} isDone={completedDays.includes(day)} nextSession={nextSession} />
        ))}
      </ListCard>
      {weekDays.some(hasNoEquipmentVersion) && (
        <Text variant="bodySmall" color="textSecondary">
          {gymAccess
            ? 'No gym that day? Every session can be swapped for one without equipment.'
            : 'These sessions need no equipment, because gym access is off in Settings.'}
        </Text>
      )}
    </Section>
  );
}

type RowProps = { day: ProgramDay; isDone: boolean; nextSession: NextSession | undefined };

function ProgramDayRow({ day, isDone, nextSession }: RowProps) {
  const profile = useProfile();
  const openSheet = useSheet();
  const isNext = nextSession !== undefined && isSameDayRef(nextSession.programDay, day);
  const version = isNext ? nextSession.version : buildWorkoutVersion(day, getDefaultAdaptation(profile), profile);

  return (
    <ListRow
      icon={isDone ? Check : WORKOUT_ICONS[day.kind]}
      area="workout"
      title={`Day ${day.day} · ${day.name}`}
      subtitle={isDone ? 'Done' : formatVersionSummary(day.kind, version)}
      trailing={isNext ? <Badge label="Next" tone="primary" size="small" /> : undefined}
      onPress={() => openSheet(() => <ProgramDaySheet programDay={day} version={version} />)}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', gap: 8 },
});
