import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { countDaysBetween } from '@/domain/dates';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useToday } from '@/hooks/use-today';

const OFFER_DAY_COUNT = 2;

/** Renders only on the last days of the selected week, when most members plan the next one. */
export function NextWeekOffer() {
  const today = useToday();
  const { week, shiftWeek } = useSelectedWeek();
  if (countDaysBetween(today, week.endDate) >= OFFER_DAY_COUNT) return null;

  return (
    <Card>
      <ListRow
        icon={CalendarDays}
        title="Plan next week instead"
        subtitle="This one is nearly over"
        onPress={() => shiftWeek(1)}
      />
    </Card>
  );
}
