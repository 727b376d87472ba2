import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { partition, sortBy } from 'remeda';
import { EmptyState } from '@/components/empty-state';
import { GUTTER } from '@/constants/layout';
import { groupByAisle } from '@/domain/ingredients/aisles';
import { isCoveredByPantry, type ShoppingLine } from '@/domain/shopping/shopping-list';
import { AisleSection } from '@/features/ingredients/aisle-section';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { HaveSection } from './have-section';
import { ShoppingRow } from './shopping-row';
import { useRegroupedKeys } from './use-regrouped-keys';
import type { ShoppingActions } from './use-shopping-actions';

// The first aisles fill the screen, and the others follow in batches that leave time for taps.
const AISLES_PER_BATCH = 2;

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
      renderItem={({ item: { aisle, items } }) => (
        <AisleSection aisle={aisle}>
          {sortBy(items, ({ key }) => regroupedKeys.has(key)).map((line) => (
            <ShoppingRow key={line.key} line={line} isRegrouped={regroupedKeys.has(line.key)} actions={actions} />
          ))}
        </AisleSection>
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

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER },
});
