import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/sheet';
import { ControlledWeekPager } from '@/components/week-pager';
import { GUTTER } from '@/constants/layout';
import { getWeekRange, isInRange, shiftDate } from '@/domain/dates';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { PlanCellPicker } from './plan-cell-picker';

type Props = {
  title: string;
  subtitle?: string;
  /** Is marked, and decides the week that the sheet opens on. */
  selectedCell: PlanCell;
  onSelect: (cell: PlanCell) => unknown;
};

/** Chooses a day and a slot in any week, with one tap. */
export function PlanCellSheet({ title, subtitle, selectedCell, onSelect }: Props) {
  const today = useToday();
  const { weekStart } = useProfile();
  const [shownDate, setShownDate] = useState(selectedCell.date);
  const week = getWeekRange(shownDate, weekStart);

  const pager = (
    <View style={styles.pager}>
      <ControlledWeekPager
        week={week}
        isCurrentWeek={isInRange(today, week)}
        shiftWeek={(weekCount) => setShownDate(shiftDate(shownDate, weekCount * 7))}
        selectDate={(date) => setShownDate(date ?? today)}
      />
    </View>
  );

  return (
    <Sheet title={title} subtitle={subtitle} header={pager}>
      <PlanCellPicker range={week} selectedCell={selectedCell} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -GUTTER, marginVertical: -8 },
});
