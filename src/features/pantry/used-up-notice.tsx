import PackageOpen from 'lucide-react-native/icons/package-open';
import { NoticeCard } from '@/components/notice-card';
import { joinNames } from '@/domain/names';
import { formatCount } from '@/domain/numbers';
import type { PantryItem } from '@/domain/records';
import { useWrite } from '@/hooks/use-write';

/** A week of cooking leaves dozens of `items` at 0, which would bury what is still in stock. */
export function UsedUpNotice({ items }: { items: PantryItem[] }) {
  const write = useWrite();

  function deleteItems(): Promise<boolean> {
    const ids = items.map(({ id }) => id);
    return write((writer) => writer.deleteRecords('pantryItem', ids), {
      undoMessage: `${formatCount(ids.length, 'item')} cleared`,
    });
  }

  return (
    <NoticeCard
      icon={PackageOpen}
      title="Used up"
      message={joinNames(items)}
      action={{ label: 'Clear', onPress: deleteItems }}
    />
  );
}
