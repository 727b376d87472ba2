import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/screens/tab-screen';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { Text } from '@/components/text';
import { formatDate } from '@/domain/date-format';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { ReminderBanner } from '@/features/reminders/reminder-banner';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useToday } from '@/hooks/use-today';
import { MakeItEasierChip } from './make-it-easier-chip';
import { TodayCards } from './today-cards';
import { TodaySkeleton } from './today-skeleton';
import { useAdaptToday } from './use-adapt-today';

export function TodayScreen() {
  const isNarrow = useIsNarrowWindow();
  const today = useToday();
  const meals = useMeals({ startDate: today, endDate: today });
  const nextSessions = useNextSessions();
  const adaptToday = useAdaptToday(meals ?? [], nextSessions ?? []);

  return (
    <TabScreen title="Today" icon={Sun}>
      <TabScrollView contentContainerStyle={styles.content}>
        <View style={styles.dateRow}>
          <Text role="heading" weight="bold" style={styles.date}>
            {formatDate(today, isNarrow ? 'weekdayDayMonth' : 'full')}
          </Text>
          <MakeItEasierChip onSwap={adaptToday} />
        </View>
        <ReminderBanner />
        {meals && nextSessions ? (
          <TodayCards meals={meals} nextSessions={nextSessions} onAdaptDay={adaptToday} />
        ) : (
          <TodaySkeleton />
        )}
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -4 },
  date: { flex: 1 },
});
