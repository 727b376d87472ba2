import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Button } from '@/components/button';
import { formatCount } from '@/domain/numbers';
import type { PlanEntry } from '@/domain/records';
import type { PreviewItem } from './preview-tile';

export type AcceptEntries = (entries: PlanEntry[]) => Promise<void>;

export function AcceptButton({ items, onAccept }: { items: PreviewItem[]; onAccept: AcceptEntries }) {
  return (
    <Button
      label={`Add ${formatCount(items.length, 'meal')} to plan`}
      icon={CalendarCheck}
      onPress={() => onAccept(items.map(({ entry }) => entry))}
    />
  );
}
