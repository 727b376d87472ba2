import ListPlus from 'lucide-react-native/icons/list-plus';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useSheet } from '@/components/sheets/use-sheet';
import { moveUncheckedManualItems } from '@/database/repositories/shopping-items';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { joinNames } from '@/domain/names';
import { formatCount } from '@/domain/numbers';
import type { ShoppingItem } from '@/domain/records';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { useWrite } from '@/hooks/use-write';
import { StaplesSheet } from './staples-sheet';

type Props = { weekStart: LocalDate; staples: ShoppingLine[]; previousWeekItems: ShoppingItem[] };

/** What to settle before leaving for the shop. */
export function ListSuggestions({ weekStart, staples, previousWeekItems }: Props) {
  const write = useWrite();
  const openSheet = useSheet();
  const itemCountText = formatCount(previousWeekItems.length, 'item');

  function openStaplesSheet(): void {
    void openSheet((close) => <StaplesSheet weekStart={weekStart} staples={staples} onClose={close} />);
  }

  function movePreviousWeekItems(): void {
    void write((writer) => moveUncheckedManualItems(writer, shiftDate(weekStart, -7), weekStart), {
      undoMessage: `${itemCountText} moved to this list`,
    });
  }

  return (
    <ListCard>
      {staples.length > 0 && (
        <ListRow
          icon={PackageSearch}
          title="Already have these?"
          subtitle={joinNames(staples)}
          maxSubtitleLines={1}
          onPress={openStaplesSheet}
        />
      )}
      {previousWeekItems.length > 0 && (
        <ListRow
          icon={ListPlus}
          title={`Carry over ${itemCountText}`}
          subtitle={joinNames(previousWeekItems)}
          maxSubtitleLines={1}
          onPress={movePreviousWeekItems}
        />
      )}
    </ListCard>
  );
}
