import { useState, type ReactElement } from 'react';
import { Button } from './button';
import { ListCard } from './card';

const PAGE_SIZE = 30;

type Props<Item> = { items: Item[]; initialCount: number; renderItem: (item: Item) => ReactElement };

/** A `ListCard` for a long list inside another scroll view, where rows cannot be virtualised. */
export function PagedListCard<Item>({ items, initialCount, renderItem }: Props<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      <ListCard>{items.slice(0, visibleCount).map(renderItem)}</ListCard>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="outline"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
