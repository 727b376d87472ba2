import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { unique } from 'remeda';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { formatDate } from '@/domain/date-format';
import { formatCount, formatNumber } from '@/domain/numbers';
import { findExercise } from '@/domain/training/exercise-library';
import { listExerciseNames, type ImportedSession } from '@/domain/workout-import/imported-sessions';
import { createThemedStyles } from '@/hooks/use-colors';
import type { ImportPreview } from './import-preview';

function formatSessionDates(sessions: ImportedSession[]): string {
  const boundaryDates = [...sessions.slice(0, 1), ...sessions.slice(-1)].map(({ date }) =>
    formatDate(date, 'dayMonthYear')
  );
  return unique(boundaryDates).join(' – ');
}

function listNotes({ sessions, newSessions, rejectedRows }: ImportPreview, exerciseNames: string[]): string[] {
  const knownCount = sessions.length - newSessions.length;
  const unmatchedCount = exerciseNames.filter((name) => !findExercise(name)).length;
  const notes = [];
  if (knownCount > 0) notes.push(`Skips ${formatCount(knownCount, 'workout')} that you imported before.`);
  if (unmatchedCount === 0) notes.push('Every exercise matches one in the library.');
  else notes.push(`Keeps your own name for ${formatCount(unmatchedCount, 'exercise')} outside the library.`);
  if (rejectedRows.length > 0) notes.push(`Leaves out ${formatCount(rejectedRows.length, 'row')}, listed below.`);
  return notes;
}

export function ImportSummary({ preview }: { preview: ImportPreview }) {
  const styles = useStyles();
  const sets = preview.newSessions.flatMap((session) => session.sets);
  const exerciseNames = listExerciseNames(sets);
  const counts = { Workouts: preview.newSessions.length, Sets: sets.length, Exercises: exerciseNames.length };

  return (
    <Card style={styles.card}>
      <ListRow
        icon={FileSpreadsheet}
        area="workout"
        title={preview.source.fileName}
        subtitle={formatSessionDates(preview.sessions)}
      />
      {sets.length > 0 && (
        <View style={styles.body}>
          <View style={styles.counts}>
            {Object.entries(counts).map(([label, count]) => (
              <View key={label} accessible style={styles.count}>
                <Text variant="headingSmall" isTabular>
                  {formatNumber(count)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
              </View>
            ))}
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {listNotes(preview, exerciseNames).join(' ')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 4 },
  body: { gap: 10, paddingHorizontal: 14, paddingTop: 4, paddingBottom: 10 },
  counts: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  count: { flex: 1, alignItems: 'center' },
}));
