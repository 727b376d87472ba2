import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatDateRange } from '@/domain/date-format';
import { useSelectedWeek, type SelectedWeek } from '@/hooks/use-selected-week';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

/** Pages the week that the plan and the shopping list share. */
export function WeekPager() {
  const selectedWeek = useSelectedWeek();
  return <ControlledWeekPager {...selectedWeek} />;
}

export function ControlledWeekPager({ week, isCurrentWeek, shiftWeek, selectDate }: SelectedWeek) {
  const title = (
    <Text
      role="heading"
      variant="bodyLarge"
      weight="black"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
    >
      {formatDateRange(week)}
    </Text>
  );

  return (
    <View style={styles.pager}>
      <IconButton icon={ChevronLeft} label="Previous week" onPress={() => shiftWeek(-1)} />
      {isCurrentWeek ? (
        <View style={styles.title}>{title}</View>
      ) : (
        <Touchable onPress={() => selectDate(null)} style={styles.title}>
          {title}
          <Text
            variant="caption"
            weight="bold"
            color="mealAccent"
            align="center"
            style={styles.link}
            maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          >
            Back to this week
          </Text>
        </Touchable>
      )}
      <IconButton icon={ChevronRight} label="Next week" onPress={() => shiftWeek(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', paddingHorizontal: 10 },
  link: { textDecorationLine: 'underline' },
  title: { flex: 1, justifyContent: 'center' },
});
