import { DatePicker } from '@/components/date-picker';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { SelectButton } from './select-button';

type Props = { label: string; value: LocalDate; maxDate: LocalDate; onChange: (date: LocalDate) => void };

/** Shows a date, and opens a sheet with a calendar. */
export function DateSelect({ label, value, maxDate, onChange }: Props) {
  const openSheet = useSheet();

  function openCalendar(): void {
    void openSheet((close) => (
      <Sheet title={label}>
        <DatePicker
          value={value}
          maxDate={maxDate}
          onChange={(date) => {
            onChange(date);
            close();
          }}
        />
      </Sheet>
    ));
  }

  return <SelectButton label={label} valueText={formatDate(value, 'dayMonthYear')} onPress={openCalendar} />;
}
