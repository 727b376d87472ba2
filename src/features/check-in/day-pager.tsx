import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/layout';
import { formatRelativeDate } from '@/domain/date-format';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/use-colors';
import { useToday } from '@/hooks/use-today';

type Props = { date: LocalDate; onChange: (date: LocalDate) => void };

export function DayPager({ date, onChange }: Props) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.pager}>
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChange(shiftDate(date, -1))} />
      <Text weight="bold" align="center" aria-live="polite" style={styles.date}>
        {formatRelativeDate(date, today, 'full')}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        disabled={date >= today}
        onPress={() => onChange(shiftDate(date, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  date: { flex: 1 },
}));
