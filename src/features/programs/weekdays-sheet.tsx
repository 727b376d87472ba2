import { useState } from 'react';
import { Button } from '@/components/button';
import { ChipMultiSelect } from '@/components/chip-select';
import { ErrorMessage } from '@/components/form/error-message';
import { Sheet } from '@/components/sheets/sheet';
import { Text } from '@/components/text';
import { formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useProfile } from '@/hooks/use-profile';

type Props = {
  initialWeekdays: number[];
  remainingDayCount: number;
  submitLabel: string;
  onSubmit: (weekdays: number[]) => unknown;
};

export function WeekdaysSheet({ initialWeekdays, remainingDayCount, submitLabel, onSubmit }: Props) {
  const { weekStart } = useProfile();
  const [weekdays, setWeekdays] = useState(initialWeekdays);
  const options = listWeekdays(weekStart).map((value) => ({ value, label: formatWeekday(value, 'shortWeekday') }));
  const isEmpty = weekdays.length === 0;

  return (
    <Sheet
      title="Which days suit you?"
      subtitle="You can move or skip any session, and change these days later."
      footer={<Button label={submitLabel} variant="workout" disabled={isEmpty} onPress={() => onSubmit(weekdays)} />}
    >
      <ChipMultiSelect label="Training days" options={options} value={weekdays} onChange={setWeekdays} isSingleRow />
      {isEmpty ? (
        <ErrorMessage message="Choose at least one day" />
      ) : (
        <Text variant="bodySmall" weight="bold" aria-live="polite">
          {formatCount(weekdays.length, 'day')} a week, for about{' '}
          {formatCount(Math.ceil(remainingDayCount / weekdays.length), 'week')}
        </Text>
      )}
    </Sheet>
  );
}
