import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { chunk } from 'remeda';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatDate, formatWeekday } from '@/domain/date-format';
import {
  getWeekRange,
  listDates,
  listWeekdays,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type LocalDate,
} from '@/domain/dates';
import { createThemedStyles } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

// Every month takes six rows, so the arrows stay under the finger.
const GRID_DAY_COUNT = 42;

type Props = { value: LocalDate; maxDate: LocalDate; onChange: (date: LocalDate) => void };

function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthOffset).setDate(1));
}

export function DatePicker({ value, maxDate, onChange }: Props) {
  const styles = useStyles();
  const { weekStart } = useProfile();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const { startDate } = getWeekRange(monthStart, weekStart);
  const weeks = chunk(listDates({ startDate, endDate: shiftDate(startDate, GRID_DAY_COUNT - 1) }), 7);

  function renderDay(date: LocalDate) {
    if (date < monthStart || date >= nextMonthStart) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={isSelected}
        disabled={date > maxDate}
        onPress={() => onChange(date)}
        style={[styles.day, isSelected && styles.selected, date > maxDate && styles.disabled]}
      >
        <Text weight="bold" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALES.table}>
          {formatDate(date, 'day')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text role="heading" variant="bodyLarge" weight="black" align="center" style={styles.fill}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="bold"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALES.table}
            style={styles.fill}
          >
            {formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.row}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -14 },
  fill: { flex: 1 },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selected: { borderRadius: RADIUS.full, backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));
