import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { calculateDailyTotals, isCounted } from '@/domain/meal-plan/daily-totals';
import type { Meal } from '@/domain/meal-plan/meals';
import { formatMacros, type Macros } from '@/domain/recipes/macro-format';

export function DayHeading({ date, isToday, meals }: { date: LocalDate; isToday: boolean; meals: Meal[] }) {
  const { total, portion } = calculateDailyTotals(meals);
  return (
    <View style={styles.heading}>
      <View style={styles.firstLine}>
        <Text role="heading" aria-label={formatDate(date, 'full')} weight="bold">
          {`${formatDate(date, 'shortWeekday')} ${formatDate(date, 'day')}`}
        </Text>
        {isToday && <Badge label="Today" tone="primary" size="small" />}
        {meals.some(isCounted) && <MacrosLine prefix={portion ? 'Total ' : ''} macros={total} />}
      </View>
      {portion && <MacrosLine prefix="Your portion " macros={portion} />}
    </View>
  );
}

function MacrosLine({ prefix, macros }: { prefix: string; macros: Macros }) {
  const { kcal, protein, carbs, fat } = formatMacros(macros);
  return (
    <Text
      aria-label={`${prefix}${kcal} kcal, protein ${protein} g, carbs ${carbs} g, fat ${fat} g`}
      variant="caption"
      color="textSecondary"
      align="right"
      style={styles.macros}
    >
      {prefix}
      <Text variant="caption" weight="bold" color="textSecondary">{`${kcal} kcal`}</Text>
      {` · P ${protein} · C ${carbs} · F ${fat}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 4 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  macros: { flexGrow: 1 },
});
