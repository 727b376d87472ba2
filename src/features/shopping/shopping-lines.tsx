import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { partition, sortBy } from 'remeda';
import type { Aisle } from '@/api/generated/schema';
import { EmptyState } from '@/components/empty-state';
import { GUTTER } from '@/constants/layout';
import { groupByAisle } from '@/domain/ingredients/aisles';
import { isCoveredByPantry, type ShoppingLine } from '@/domain/shopping/shopping-list';
import { AisleSection } from '@/features/ingredients/aisle-section';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { HaveSection } from './have-section';
import { ShoppingRow } from './shopping-row';
import { useRegroupedKeys } from './use-regrouped-keys';
import type { ShoppingActions } from './use-shopping-actions';

// The first aisles fill the screen, and the others follow in batches that leave time for taps.
const AISLES_PER_BATCH = 2;
const INITIAL_LINES_PER_AISLE = 10;

type Props = { lines: ShoppingLine[]; header: ReactElement | null; actions: ShoppingActions };

/** Uses FlatList, because rows that FlashList recycles cannot animate to their new position. */
export function ShoppingLines({ lines, header, actions }: Props) {
  const offsets = useBottomOffsets();
  const regroupedKeys = useRegroupedKeys(lines);
  const [coveredLines, listedLines] = partition(lines, isCoveredByPantry);

  return (
    <FlatList
      data={groupByAisle(listedLines)}
      keyExtractor={({ aisle }) => aisle}
      initialNumToRender={AISLES_PER_BATCH}
      maxToRenderPerBatch={AISLES_PER_BATCH}
      renderItem={({ item }) => (
        <AisleLines aisle={item.aisle} lines={item.items} regroupedKeys={regroupedKeys} actions={actions} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState illustration="pantry" title="Nothing to buy" message="Your pantry covers every planned meal." />
      }
      ListFooterComponent={coveredLines.length > 0 ? <HaveSection lines={coveredLines} /> : null}
      contentContainerStyle={[styles.content, { paddingBottom: offsets.content }]}
    />
  );
}

type AisleLinesProps = {
  aisle: Aisle;
  lines: ShoppingLine[];
  regroupedKeys: ReadonlySet<string>;
  actions: ShoppingActions;
};

function AisleLines({ aisle, lines, regroupedKeys, actions }: AisleLinesProps) {
  const sortedLines = sortBy(lines, ({ key }) => regroupedKeys.has(key));
  const shownLines = useDeferredItems(sortedLines, INITIAL_LINES_PER_AISLE);
  return (
    <AisleSection aisle={aisle}>
      {shownLines.map((line) => (
        <ShoppingRow key={line.key} line={line} isRegrouped={regroupedKeys.has(line.key)} actions={actions} />
      ))}
    </AisleSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER },
});
