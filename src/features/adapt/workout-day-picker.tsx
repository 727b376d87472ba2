import { View } from 'react-native';
import { LabelledField } from '@/components/form/labelled-field';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import type { NextSession } from '@/domain/programs/next-session';
import { listMoveDates } from '@/domain/programs/schedule';
import { createThemedStyles } from '@/hooks/use-colors';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

type Props = { nextSession: NextSession; onSelect: (date: LocalDate) => unknown };

/** Renders nothing when the week has no other day left. */
export function WorkoutDayPicker({ nextSession, onSelect }: Props) {
  const styles = useStyles();
  const today = useToday();
  const { weekStart } = useProfile();
  const dates = listMoveDates(nextSession.schedule, today, weekStart);
  if (dates.length === 0) return null;

  return (
    <LabelledField label="Another day this week">
      <View style={styles.days}>
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={`Move to ${formatDate(date, 'weekday')}`}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <Text
              variant="caption"
              weight="bold"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}
            >
              {date === today ? 'Today' : formatDate(date, 'shortWeekday')}
            </Text>
            <Text variant="headingSmall" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}>
              {formatDate(date, 'day')}
            </Text>
          </Touchable>
        ))}
      </View>
    </LabelledField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  day: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
