/** An item of an editable list. `key` identifies it while the list is reordered. */
export type DraftRow<Item> = { key: string; item: Item };

let lastKey = 0;

export function createRows<Item>(items: Item[]): DraftRow<Item>[] {
  return items.map((item) => {
    lastKey += 1;
    return { key: `row-${lastKey}`, item };
  });
}

export function listItems<Item>(rows: DraftRow<Item>[]): Item[] {
  return rows.map((row) => row.item);
}

export function replaceItem<Item>(rows: DraftRow<Item>[], key: string, item: Item): DraftRow<Item>[] {
  return rows.map((row) => (row.key === key ? { key, item } : row));
}

export function removeRow<Item>(rows: DraftRow<Item>[], key: string): DraftRow<Item>[] {
  return rows.filter((row) => row.key !== key);
}

/** Puts `row` at `index`, whether or not it is in `rows` already. */
export function moveRow<Item>(rows: DraftRow<Item>[], row: DraftRow<Item>, index: number): DraftRow<Item>[] {
  const otherRows = removeRow(rows, row.key);
  return [...otherRows.slice(0, index), row, ...otherRows.slice(index)];
}
