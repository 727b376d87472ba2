import { range } from 'remeda';
import { formatHour } from '@/domain/date-format';
import { GridSelect } from './grid-select';

type Props = { label: string; value: number; onChange: (hour: number) => unknown };

/** Shows all 24 hours, so that any of them takes one tap. */
export function HourSelect(props: Props) {
  const options = range(0, 24).map((hour) => ({ value: hour, label: formatHour(hour) }));
  return <GridSelect {...props} options={options} columnCount={6} />;
}
