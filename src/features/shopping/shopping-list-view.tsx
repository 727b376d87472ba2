import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FloatingBar } from '@/components/screens/floating-bar';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { ListSkeleton } from '@/components/skeleton';
import { WeekPager } from '@/components/week-pager';
import { listMissingStaples } from '@/domain/shopping/staples';
import { ListSuggestions } from './list-suggestions';
import { ShoppingLines } from './shopping-lines';
import { useShoppingActions } from './use-shopping-actions';
import { useShoppingList, type ShoppingList } from './use-shopping-list';

export function ShoppingListView() {
  const list = useShoppingList();
  return (
    <>
      <WeekPager />
      {list ? (
        <WeekList key={list.week.startDate} {...list} />
      ) : (
        <TabScrollView>
          <ListSkeleton rowCount={5} />
        </TabScrollView>
      )}
    </>
  );
}

function WeekList({ week, lines, previousWeekItems }: ShoppingList) {
  const actions = useShoppingActions(week.startDate);
  const checkedLines = lines.filter(({ checked }) => checked);
  const staples = listMissingStaples(lines);
  const suggestions =
    staples.length > 0 || previousWeekItems.length > 0 ? (
      <ListSuggestions weekStart={week.startDate} staples={staples} previousWeekItems={previousWeekItems} />
    ) : null;

  if (lines.length === 0) {
    return (
      <TabScrollView>
        {suggestions}
        <EmptyState
          illustration="shopping"
          isCompact
          title="Your list is empty"
          message="Plan a meal and its ingredients appear here."
        >
          <Button label="Plan meals" onPress={() => router.navigate('/meals?view=plan')} />
          <Button label="Add item" icon={Plus} variant="outline" onPress={actions.openAddSheet} />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <>
      <ShoppingLines lines={lines} header={suggestions} actions={actions} />
      <FloatingBar>
        {checkedLines.length > 0 && (
          <Button
            label={`Move ${checkedLines.length} to pantry`}
            icon={PackagePlus}
            variant="outline"
            onPress={() => actions.moveToPantry(checkedLines)}
            style={styles.moveButton}
          />
        )}
        <Button label="Add item" icon={Plus} isIconOnly onPress={actions.openAddSheet} />
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  moveButton: { flex: 1 },
});
