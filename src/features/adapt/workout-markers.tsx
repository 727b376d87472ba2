import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';
import type { ProgramDay } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { findPlannedDay, type NextSession } from '@/domain/programs/next-session';
import { formatDueDate } from '@/domain/programs/program-format';
import { buildWorkoutVersion, getDefaultAdaptation } from '@/domain/programs/workout-versions';
import { ProgramDaySheet } from '@/features/programs/program-day-sheet';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { useSessionActions } from '@/features/programs/use-session-actions';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { createThemedStyles } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useAdaptWorkout } from './use-adapt-workout';

/** Marks the program sessions that are planned for one day of the week plan. */
export function WorkoutMarkers({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const today = useToday();
  const markers = (useNextSessions() ?? []).flatMap((nextSession) => {
    const programDay = findPlannedDay(nextSession, date, today);
    return programDay ? { date, programDay, nextSession } : [];
  });
  if (markers.length === 0) return null;

  return (
    <View style={styles.markers}>
      {markers.map((marker) => (
        <WorkoutMarker key={marker.nextSession.enrollment.id} {...marker} />
      ))}
    </View>
  );
}

type MarkerProps = { date: LocalDate; programDay: ProgramDay; nextSession: NextSession };

/** Only the next session can be adapted, because the dates of later ones follow from it. */
function WorkoutMarker({ date, programDay, nextSession }: MarkerProps) {
  const styles = useStyles();
  const profile = useProfile();
  const today = useToday();
  const openSheet = useSheet();
  const adaptWorkout = useAdaptWorkout();
  const { startSession } = useSessionActions();

  function openNextSession(): void {
    if (nextSession.status === 'in_progress') void startSession(nextSession);
    else adaptWorkout(nextSession);
  }

  async function previewLaterSession(): Promise<void> {
    const shouldOpenNext = await openSheet<boolean>((close) => (
      <ProgramDaySheet
        programDay={programDay}
        version={buildWorkoutVersion(programDay, getDefaultAdaptation(profile), profile)}
        footer={
          <>
            <Text variant="bodySmall" color="textSecondary" align="center">
              Sessions go in order. Your next one is {formatDueDate(nextSession.dueDate, today)}.
            </Text>
            <Button
              label="Change the next session"
              icon={ArrowLeftRight}
              variant="outline"
              onPress={() => close(true)}
            />
          </>
        }
      />
    ));
    if (shouldOpenNext) openNextSession();
  }

  return (
    <Touchable
      aria-label={`${programDay.name}, workout on ${formatDate(date, 'weekday')}`}
      onPress={date === nextSession.dueDate ? openNextSession : previewLaterSession}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon icon={WORKOUT_ICONS[programDay.kind]} size={14} color="workoutAccent" />
        <Text variant="caption" weight="bold" color="workoutAccent" numberOfLines={1} style={styles.name}>
          {programDay.name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The touch targets are taller than the pills, and take that height from the gaps around the row.
  markers: { flexDirection: 'row', gap: 6, marginVertical: -4 },
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.workoutTint,
  },
  name: { flexShrink: 1 },
}));
