import { StyleSheet, View } from 'react-native';
import { mapValues } from 'remeda';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { calculateDailyTotals, isCounted, type Macros } from '@/domain/meal-plan/daily-totals';
import type { Meal } from '@/domain/meal-plan/meals';
import { formatNumber } from '@/domain/numbers';

export function DayHeading({ date, isToday, meals }: { date: LocalDate; isToday: boolean; meals: Meal[] }) {
  const { total, portion } = calculateDailyTotals(meals);
  return (
    <View style={styles.heading}>
      <View style={styles.day}>
        <Text role="heading" aria-label={formatDate(date, 'full')} weight="bold">
          {`${formatDate(date, 'shortWeekday')} ${formatDate(date, 'day')}`}
        </Text>
        {isToday && <Badge label="Today" tone="primary" size="small" />}
      </View>
      {meals.some(isCounted) && (
        <View style={styles.totals}>
          <MacrosLine macros={total} />
          {portion && <MacrosLine prefix="Your portion " macros={portion} />}
        </View>
      )}
    </View>
  );
}

function MacrosLine({ prefix = '', macros }: { prefix?: string; macros: Macros }) {
  const { kcal, protein, carbs, fat } = mapValues(macros, (value) => formatNumber(Math.round(value)));
  return (
    <Text
      aria-label={`${prefix}${kcal} kcal, protein ${protein} g, carbs ${carbs} g, fat ${fat} g`}
      variant="caption"
      color="textSecondary"
      align="right"
    >
      {prefix}
      <Text variant="caption" weight="bold" color="textSecondary">{`${kcal} kcal`}</Text>
      {` · P ${protein} · C ${carbs} · F ${fat}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, paddingBottom: 2 },
  day: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  totals: { flexGrow: 1, flexShrink: 1 },
});
