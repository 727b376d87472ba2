import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { partition } from 'remeda';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { FloatingBar } from '@/components/screens/floating-bar';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { ListSkeleton } from '@/components/skeleton';
import { groupByAisle } from '@/domain/ingredients/aisles';
import { formatAmount } from '@/domain/ingredients/amount-format';
import { capitaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';
import { AisleSection } from '@/features/ingredients/aisle-section';
import { useProfile } from '@/hooks/use-profile';
import { usePantryItems } from './use-pantry-items';
import { usePantrySheets } from './use-pantry-sheets';
import { UsedUpNotice } from './used-up-notice';

export function PantryView() {
  const pantryItems = usePantryItems();
  const { openAddSheet, openEditSheet } = usePantrySheets();
  const addButton = <Button label="Add item" icon={Plus} onPress={openAddSheet} />;

  if (!pantryItems) {
    return (
      <TabScrollView>
        <ListSkeleton rowCount={5} />
      </TabScrollView>
    );
  }

  if (pantryItems.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="pantry"
          title="Your pantry is empty"
          message="Add what you have to shorten your list."
        >
          {addButton}
        </EmptyState>
      </TabScrollView>
    );
  }

  const [usedUpItems, stockedItems] = partition(pantryItems, ({ qty }) => qty === 0);
  return (
    <>
      <TabScrollView style={styles.list}>
        {groupByAisle(stockedItems).map(({ aisle, items }) => (
          <AisleSection key={aisle} aisle={aisle}>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={capitaliseName(item.name)}
                trailing={<PantryAmount item={item} />}
                onPress={() => openEditSheet(item)}
              />
            ))}
          </AisleSection>
        ))}
        {usedUpItems.length > 0 && <UsedUpNotice items={usedUpItems} />}
      </TabScrollView>
      <FloatingBar>{addButton}</FloatingBar>
    </>
  );
}

function PantryAmount({ item: { qty, unit } }: { item: PantryItem }) {
  const { units } = useProfile();
  if (qty === null) return <Badge label="enough" tone="workout" />;
  return <Badge label={formatAmount({ qty, unit: unit ?? 'piece' }, units)} />;
}

const styles = StyleSheet.create({
  list: { marginTop: 8 },
});
