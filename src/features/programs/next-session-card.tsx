import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import { capitaliseName } from '@/domain/names';
import type { NextSession } from '@/domain/programs/next-session';
import { formatDueDate, formatVersionSummary } from '@/domain/programs/program-format';
import { WorkoutHeader } from '@/features/workouts/workout-header';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { useToday } from '@/hooks/use-today';
import { useNextSessionSheet } from './use-next-session-sheet';
import { useSessionActions } from './use-session-actions';

type Props = { nextSession: NextSession; onSwap: (nextSession: NextSession) => void };

/** Renders nothing while the session is in progress, because an open workout has its own card. */
export function NextSessionCard({ nextSession, onSwap }: Props) {
  const { enrollment, programDay, version, dueDate, status } = nextSession;
  const programName = enrollment.programSnapshot.name;
  const today = useToday();
  const openNextSessionSheet = useNextSessionSheet();
  const { startSession, markDone, markSkipped } = useSessionActions();
  const dueDateText = formatDueDate(dueDate, today);
  const isDueLater = dueDate !== today;

  async function openSession(): Promise<void> {
    const choice = await openNextSessionSheet(nextSession);
    if (choice === 'start') await startSession(nextSession);
    if (choice === 'swap') onSwap(nextSession);
  }

  if (status === 'in_progress') return null;

  if (status !== 'pending') {
    return (
      <Card role="region" aria-label={programName}>
        <ListRow
          icon={status === 'saved' ? Check : WORKOUT_ICONS[programDay.kind]}
          area="workout"
          title={`${programName} · ${status === 'saved' ? 'Done' : 'Skipped'}`}
          subtitle={`Next: ${programDay.name}, ${dueDateText}`}
          onPress={openSession}
        />
      </Card>
    );
  }

  return (
    <Card isPadded role="region" aria-label={programName}>
      <Touchable onPress={openSession}>
        <WorkoutHeader
          kind={programDay.kind}
          overline={`${programName} · Week ${programDay.week}`}
          title={programDay.name}
          subtitle={formatVersionSummary(programDay.kind, version)}
        >
          {(isDueLater || version.isShort || version.isNoEquipment) && (
            <View style={styles.badges}>
              {isDueLater && <Badge label={capitaliseName(dueDateText)} tone="workout" size="small" />}
              {version.isShort && <Badge label="Short version" tone="workout" size="small" />}
              {version.isNoEquipment && <Badge label="No equipment" tone="workout" size="small" />}
            </View>
          )}
        </WorkoutHeader>
      </Touchable>
      <View style={styles.actions}>
        <Button
          label="Start"
          icon={Play}
          variant={isDueLater ? 'outline' : 'workout'}
          size="small"
          onPress={() => startSession(nextSession)}
          style={styles.start}
        />
        <View style={styles.otherActions}>
          <Button
            label="Done"
            variant="outline"
            size="small"
            onPress={() => markDone(nextSession)}
            style={styles.action}
          />
          <Button
            label="Swap"
            variant="outline"
            size="small"
            onPress={() => onSwap(nextSession)}
            style={styles.action}
          />
          <Button label="Skip" variant="plain" size="small" onPress={() => markSkipped(nextSession)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Start takes the spare width. On a narrow phone the other actions wrap together and fill their own row.
  start: { flexGrow: 100 },
  otherActions: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
